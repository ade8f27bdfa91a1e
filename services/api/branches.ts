import type { Branch } from '@/domain/wire/branches';
import type { List } from '@/domain/wire/common';
import type { Http } from './client';

export const getBranches = async (http: Http) => (await http.get<List<Branch>>('/branches')).data.items;
