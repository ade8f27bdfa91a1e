import type { Category, Changes, Promotion, PublishedProduct, PublishedRow } from '@/domain/wire/catalogue';
import type { List } from '@/domain/wire/common';
import type { Http } from './client';

export const getChanges = async (http: Http, cursor: string | undefined) =>
  (await http.get<Changes>('/products/changes', { params: { cursor } })).data;

export const getProduct = async (http: Http, id: string) =>
  (await http.get<PublishedProduct>(`/products/${encodeURIComponent(id)}`)).data;

export const lookUpProducts = async (http: Http, ids: string[]) =>
  (await http.post<List<PublishedProduct>>('/products/lookup', { ids })).data.items;

export const getSuggestions = async (http: Http, q: string) =>
  (await http.get<List<PublishedRow>>('/products/suggest', { params: { q } })).data.items;

export const getCategories = async (http: Http) => (await http.get<List<Category>>('/categories')).data.items;

export const getPromotions = async (http: Http) =>
  (await http.get<List<Promotion>>('/promotions')).data.items;
