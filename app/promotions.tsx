export { PromotionsScreen as default } from '@/components/promotions/PromotionsScreen';
