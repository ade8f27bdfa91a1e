export { UsualOrderScreen as default } from '@/components/usualOrder/UsualOrderScreen';
