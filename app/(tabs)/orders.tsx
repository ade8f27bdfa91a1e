export { Orders as default } from '@/components/orders/Orders';
