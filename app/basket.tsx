export { BasketScreen as default } from '@/components/basket/BasketScreen';
