import type { List } from '@/domain/wire/common';
import type { Favourite, FavouriteEdit, FavouritesReply } from '@/domain/wire/favourites';
import type { Http } from './client';

export const getFavourites = async (http: Http) =>
  (await http.get<List<Favourite>>('/favourites')).data.items;

export const patchFavourites = async (http: Http, edits: FavouriteEdit[]) =>
  (await http.patch<FavouritesReply>('/favourites', { edits })).data;
