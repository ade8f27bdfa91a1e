import type { List } from '@/domain/wire/common';
import type { Order } from '@/domain/wire/orders';
import type { CardChoice, CardSetup, CardSetupResult, SavedCard } from '@/domain/wire/payments';
import { PROCESSOR_RETURN_URL as returnUrl } from '../device/processorReturn';
import type { Http } from './client';

// The payment interface. It speaks only to our backend, in ids and tokens: no card number passes through it.

export const createCardSetup = async (http: Http) =>
  (await http.post<CardSetup>('/payments/setup', { returnUrl })).data;

/** Null when the customer left the processor's page without finishing. */
export const readCardSetup = async (http: Http, id: string) =>
  (await http.get<CardSetupResult>(`/payments/setup/${id}`)).data.card;

/** Resolves to the order as it then stands: a decline is an answer, not an error. */
export const charge = async (http: Http, orderId: string, card: CardChoice) =>
  (await http.post<Order>('/payments/charge', { ...card, orderId, returnUrl })).data;

export const retryCharge = async (http: Http, orderId: string, card: CardChoice) =>
  (await http.post<Order>(`/orders/${orderId}/retry`, { ...card, returnUrl })).data;

export const getCards = async (http: Http) => (await http.get<List<SavedCard>>('/payments/cards')).data.items;

export const removeCard = (http: Http, id: string) => http.delete(`/payments/cards/${id}`);
