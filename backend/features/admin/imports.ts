import { eq, sql } from 'drizzle-orm';
import type { ImportOptions, ImportSummary } from '@/domain/wire/adminPriceList';
import { onlyRow, type Database } from '../../db/database';
import { categories } from '../../db/schema/catalogue';
import { importBatches } from '../../db/schema/operators';
import { conflict } from '../../errors';
import { CategoryTree } from './categoryTree';
import { applyPlan, listedCategories, makePlan, removeProblems, summarisePlan } from './importPlan';
import { publish } from './publish';

const PATH_WHEN_NONE = ['Uncategorised'];

/** Without a `version` it only reports. */
async function runImport(
  tx: Database,
  importId: string,
  options: ImportOptions,
  version?: number,
): Promise<ImportSummary> {
  const listed = await listedCategories(tx, importId);
  const received = listed.reduce((sum, { rows }) => sum + rows, 0);
  if (received !== options.rows) {
    throw conflict(
      'import_incomplete',
      `${received} rows have been uploaded, not ${options.rows}. Nothing was changed`,
    );
  }

  const tree = await CategoryTree.load(tx);
  const stored = new Set(tree.all);
  const idsByPath = listed.map(({ path }) => [path, tree.findOrAdd(JSON.parse(path) ?? PATH_WHEN_NONE)]);
  await makePlan(tx, importId, JSON.stringify(Object.fromEntries(idsByPath)), options.vatRate ?? null);
  await tx.delete(importBatches).where(eq(importBatches.importId, importId));
  // The plan has no indexes, so one wrong guess at its size would make a join quadratic.
  await tx.execute(sql`select set_config('enable_nestloop', 'off', true), set_config('jit', 'off', true)`);

  const problems = await removeProblems(tx);
  const { categoryIds, ...counts } = onlyRow(await summarisePlan(tx));
  const needed = [...new Set(categoryIds.flatMap((id) => tree.lineage(id)))].filter(
    (category) => !stored.has(category),
  );
  const applied = version !== undefined && (problems.length === 0 || options.skipInvalid);
  if (applied) {
    if (needed.length > 0) await tx.insert(categories).values(needed);
    await applyPlan(tx, version);
  }
  return {
    applied,
    ...counts,
    newCategories: needed.map(({ id }) => tree.path(id).join(' > ')).sort(),
    problems,
  };
}

export const finishImport = (db: Database, importId: string, options: ImportOptions) =>
  options.dryRun
    ? db.transaction((tx) => runImport(tx, importId, options))
    : publish(db, (tx, version) => runImport(tx, importId, options, version));
