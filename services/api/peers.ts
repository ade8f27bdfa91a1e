import type { ProductRow } from '@/domain/wire/catalogue';
import type { List } from '@/domain/wire/common';
import type { Http } from './client';

export const getPeerProducts = async (http: Http) =>
  (await http.get<List<ProductRow>>('/peer-stats')).data.items;

export const getBestSellerIds = async (http: Http) =>
  (await http.get<List<string>>('/best-sellers')).data.items;
