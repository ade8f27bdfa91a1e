export { Checkout as default } from '@/components/checkout/Checkout';
