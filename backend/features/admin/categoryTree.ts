import { randomUUID } from 'node:crypto';
import { MAX_CATEGORY_DEPTH } from '@/domain/wire/adminCatalogue';
import type { Category } from '@/domain/wire/catalogue';
import type { Database } from '../../db/database';
import { categories } from '../../db/schema/catalogue';
import { conflict } from '../../errors';

/** Every device keeps the whole tree. */
const MAX_CATEGORIES = 2000;

const placeOf = (parentId: string | null, name: string) => `${parentId} ${name.toLowerCase()}`;

const tooManyCategories = () =>
  conflict('too_many_categories', `That would make more than ${MAX_CATEGORIES} categories`);

/** The categories in memory, where a change can be tried before it is written. */
export class CategoryTree {
  private readonly byId = new Map<string, Category>();
  private readonly byPlace = new Map<string, Category>();

  constructor(all: readonly Category[]) {
    for (const category of all) this.put(category);
  }

  static async load(db: Database) {
    return new CategoryTree(await db.select().from(categories));
  }

  get all() {
    return [...this.byId.values()];
  }

  get(id: string | null) {
    return id === null ? undefined : this.byId.get(id);
  }

  /** From the top down to the category itself. It stops just past the deepest level allowed, so a loop ends. */
  lineage(id: string): Category[] {
    const line: Category[] = [];
    for (let at = this.get(id); at && line.length <= MAX_CATEGORY_DEPTH; at = this.get(at.parentId))
      line.unshift(at);
    return line;
  }

  path(id: string) {
    return this.lineage(id).map(({ name }) => name);
  }

  /** A new category comes after its siblings. */
  draft(name: string, parentId: string | null): Category {
    if (this.byId.size >= MAX_CATEGORIES) throw tooManyCategories();
    const sorts = this.all.filter((other) => other.parentId === parentId).map(({ sort }) => sort);
    return { id: randomUUID(), name, parentId, sort: Math.max(-1, ...sorts) + 1 };
  }

  /** The id of the category at a path, in any case, adding the levels that are missing. */
  findOrAdd(path: readonly string[]): string | null {
    let id: string | null = null;
    for (const name of path) id = (this.byPlace.get(placeOf(id, name)) ?? this.put(this.draft(name, id))).id;
    return id;
  }

  /** Puts a new or changed category in its place, or refuses if the tree would not stay a tree. */
  place(category: Category): Category {
    const neighbour = this.byPlace.get(placeOf(category.parentId, category.name));
    if (neighbour && neighbour.id !== category.id) {
      throw conflict('name_taken', `There is already a category named "${neighbour.name}" there`);
    }
    this.put(category);
    if (this.all.some(({ id }) => this.lineage(id).length > MAX_CATEGORY_DEPTH)) {
      throw conflict(
        'bad_parent',
        `A category cannot be inside itself, or more than ${MAX_CATEGORY_DEPTH} levels deep`,
      );
    }
    return category;
  }

  private put(category: Category): Category {
    this.byId.set(category.id, category);
    this.byPlace.set(placeOf(category.parentId, category.name), category);
    return category;
  }
}
