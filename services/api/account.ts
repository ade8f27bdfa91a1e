import type { Address, AddressInput, Customer, CustomerChange } from '@/domain/wire/account';
import type { List } from '@/domain/wire/common';
import type { Http } from './client';

export const getCustomer = async (http: Http) => (await http.get<Customer>('/me')).data;

export const patchCustomer = async (http: Http, change: CustomerChange) =>
  (await http.patch<Customer>('/me', change)).data;

export const deleteCustomer = (http: Http) => http.delete('/me');

export const getAddresses = async (http: Http) => (await http.get<List<Address>>('/addresses')).data.items;

export const putAddress = async (http: Http, id: string, input: AddressInput) =>
  (await http.put<Address>(`/addresses/${id}`, input)).data;

export const deleteAddress = (http: Http, id: string) => http.delete(`/addresses/${id}`);
