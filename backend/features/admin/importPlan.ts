import type { ImportSummary, ListedField, RowProblem } from '@/domain/wire/adminPriceList';
import { LARGE_MOVE_PERCENT } from '@/domain/wire/adminPriceList';
import { statement } from '../../db/database';

// An import is worked out in `planned`, a temporary table that holds each listed product as it will be.
// The rows never come into the server's memory, and no product is locked until the last statement.

/** A field, its column, its type, and what a new product gets when the list does not say. */
const FIELDS: [ListedField, string, string, string][] = [
  ['name', 'name', 'text', 'null'],
  ['packSize', 'pack_size', 'text', `''`],
  ['unitPricePence', 'unit_price_pence', 'int', 'null'],
  ['vatRate', 'vat_rate', 'float8', '$3'],
  ['stockState', 'stock_state', 'text', `'in_stock'`],
  ['storage', 'storage', 'text', `''`],
  ['gtin', 'gtin', 'text', 'null'],
  ['ingredients', 'ingredients', 'text', `''`],
  ['allergens', 'allergens', 'text[]', 'null'],
  ['imageUrls', 'image_urls', 'text[]', `'{}'`],
  ['active', 'active', 'boolean', 'true'],
  ['nutrientRef', 'nutrient_ref', 'int', 'null'],
];
const forFields = (write: (field: (typeof FIELDS)[number]) => string) => FIELDS.map(write).join(', ');
const COLUMNS = `category_id, ${forFields(([, column]) => column)}`;

const LISTED = 'import_batches b cross join jsonb_array_elements(b.rows) as listed';

/** How many rows name each category path. The path is JSON, or 'null' for the rows that name none. */
export const listedCategories = statement<{ path: string; rows: number }>(
  'import_categories',
  `select coalesce(listed ->> 'category', 'null') as path, count(*)::int as rows
   from ${LISTED} where b.import_id = $1 group by 1 order by min((listed ->> 'row')::int)`,
);

/** Takes the import's id, a JSON object of category ids by path, and the VAT rate for new products. */
export const makePlan = statement(
  'import_plan',
  `create temporary table planned on commit drop as
   select r."row" as line, r.sku, p.id, p.unit_price_pence as was_pence, c.category_id,
     ${forFields(([field, column, type, fallback]) => `case when listed ? '${field}' then r."${field}" else coalesce(p.${column}, case when p.id is null then ${fallback}::${type} end) end as ${column}`)},
     array_remove(array[
       case when c.category_id <> p.category_id then 'category' end,
       ${forFields(([field, column]) => `case when p.id is not null and listed ? '${field}' and r."${field}" is distinct from p.${column} then '${field}' end`)}
     ], null) as changes
   from ${LISTED}
   cross join jsonb_to_record(listed) as r("row" int, sku text, category text, ${forFields(([field, , type]) => `"${field}" ${type}`)})
   left join products p on p.sku = r.sku
   cross join lateral (
     select case when r.category is null and p.id is not null then p.category_id
       else ((select $2::text::jsonb) ->> coalesce(r.category, 'null'))::uuid end as category_id
   ) c
   where b.import_id = $1`,
);

/** Takes the rows that cannot be applied out of the plan, and says why. */
export const removeProblems = statement<RowProblem>(
  'import_problems',
  `with unlisted as (
     select sku from products p where not exists (select from planned where id = p.id)
   ), twins as (
     select line, n.sku, u.sku as known
     from planned n join unlisted u on lower(ltrim(n.sku, '0')) = lower(ltrim(u.sku, '0'))
     where n.id is null and (n.sku not like '0%' or lower(n.sku) = lower(u.sku))
   ), problems as (
     select distinct on (line) line, field, cause from (
       select line, 1 as rank, 'sku' as field, format('SKU "%s" is on more than one row', sku) as cause
       from planned where sku in (select sku from planned group by sku having count(*) > 1)
       union all
       select line, 2, 'sku', format('"%s" looks like the known SKU "%s" with its zeros or capitals changed. '
         'Correct it, or list both if they are different products', sku, known)
       from twins
       union all
       select line, 3, 'sku', format('"%s" is not in the range yet, and a new product needs: %s', sku, concat_ws(', ',
         case when name is null then 'name' end,
         case when unit_price_pence is null then 'price' end,
         case when vat_rate is null then 'vat (a column, or --vat RATE)' end))
       from planned where name is null or unit_price_pence is null or vat_rate is null
       union all
       select line, 4, 'nutrientRef', format('there is no nutrient panel %s', nutrient_ref)
       from planned n
       where nutrient_ref is not null and not exists (select from nutrient_panels where id = n.nutrient_ref)
     ) found order by line, rank
   ), removed as (
     delete from planned where line in (select line from problems)
   )
   select line as row, field, cause from problems order by line`,
);

export const summarisePlan = statement<
  Omit<ImportSummary, 'applied' | 'problems' | 'newCategories'> & { categoryIds: string[] }
>(
  'import_summary',
  `select count(*) filter (where id is null)::int as added,
     count(*) filter (where changes <> '{}')::int as changed,
     count(*) filter (where id is not null and changes = '{}')::int as unchanged,
     coalesce(jsonb_agg(distinct category_id), '[]') as "categoryIds",
     (select coalesce(json_object_agg(field, count order by count desc), '{}')
      from (select field, count(*) from planned, unnest(changes) as field group by field) counts) as "changesByField",
     (select coalesce(json_agg(
        json_build_object('sku', sku, 'name', name, 'wasPence', was_pence, 'nowPence', unit_price_pence)
        order by abs(unit_price_pence - was_pence)::float8 / was_pence desc, line), '[]')
      from planned where abs(unit_price_pence - was_pence) * 100 > was_pence * ${LARGE_MOVE_PERCENT}) as "largeMoves"
   from planned`,
);

/** Takes the catalogue version. It sets no key column, so baskets and favourites can still refer to these rows. */
export const applyPlan = statement(
  'import_apply',
  `with added as (
     insert into products (sku, version, ${COLUMNS}) select sku, $1, ${COLUMNS} from planned where id is null
   )
   update products p set (version, ${COLUMNS}) = ($1, ${COLUMNS.replace(/\w+/g, 'n.$&')})
   from planned n where n.id = p.id and n.changes <> '{}'`,
);
