import type { Basket, BasketChange, ChangedBasket } from '@/domain/wire/basket';
import type { List } from '@/domain/wire/common';
import type { NewSavedBasket, SavedBasket, SavedBasketChange } from '@/domain/wire/savedBaskets';
import type { Http } from './client';

export const getBasket = async (http: Http) => (await http.get<Basket>('/basket')).data;

export const putBasket = async (http: Http, change: BasketChange) =>
  (await http.put<ChangedBasket>('/basket', change)).data;

export const getSavedBaskets = async (http: Http) =>
  (await http.get<List<SavedBasket>>('/baskets/saved')).data.items;

export const postSavedBasket = async (http: Http, basket: NewSavedBasket) =>
  (await http.post<SavedBasket>('/baskets/saved', basket)).data;

export const patchSavedBasket = async (http: Http, id: string, change: SavedBasketChange) =>
  (await http.patch<SavedBasket>(`/baskets/saved/${id}`, change)).data;

export const removeSavedBasket = async (http: Http, id: string) =>
  void (await http.delete(`/baskets/saved/${id}`));
