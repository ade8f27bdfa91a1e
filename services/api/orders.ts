import type { List } from '@/domain/wire/common';
import type { NewOrder, Order, OrderSummary } from '@/domain/wire/orders';
import type { Http } from './client';

export const getOrderSummaries = async (http: Http, limit: number) =>
  (await http.get<List<OrderSummary>>('/orders', { params: { limit } })).data.items;

export const getFullOrders = async (http: Http, limit: number) =>
  (await http.get<List<Order>>('/orders', { params: { limit, detail: 'full' } })).data.items;

/** Also makes the server ask the processor about a payment that is still open. */
export const getOrder = async (http: Http, id: string) =>
  (await http.get<Order>(`/orders/${encodeURIComponent(id)}`)).data;

export const postOrder = async (http: Http, order: NewOrder) =>
  (await http.post<Order>('/orders', order)).data;

export const postCancellation = async (http: Http, id: string) =>
  (await http.post<Order>(`/orders/${id}/cancel`, {})).data;
