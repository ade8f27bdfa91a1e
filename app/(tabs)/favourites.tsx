export { FavouritesScreen as default } from '@/components/favourites/FavouritesScreen';
