import type { Category } from '@/domain/wire/catalogue';
import type { Database } from '../../db/database';
import { categories } from '../../db/schema/catalogue';

export const listCategories = (db: Database): Promise<Category[]> =>
  db.select().from(categories).orderBy(categories.sort, categories.name);
