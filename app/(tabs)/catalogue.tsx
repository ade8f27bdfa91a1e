export { CatalogueScreen as default } from '@/components/catalogue/CatalogueScreen';
