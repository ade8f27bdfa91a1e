import type { IconName } from '@/components/ui/Icon';

export interface Section<Row> {
  title: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  rows: readonly Row[];
}

export type SectionItem<Row> = { key: string } & (
  { kind: 'heading'; section: Section<Row> } | { kind: 'row'; row: Row; first: boolean; last: boolean }
);

/** Sections as the one flat array that a recycled list takes. An empty section is left out. */
export function sectionItems<Row extends { productId: string }>(sections: readonly Section<Row>[]) {
  const items: SectionItem<Row>[] = [];
  for (const section of sections) {
    const { title, rows } = section;
    if (rows.length > 0) items.push({ kind: 'heading', key: title, section });
    rows.forEach((row, at) =>
      items.push({ kind: 'row', key: row.productId, row, first: at === 0, last: at === rows.length - 1 }),
    );
  }
  return items;
}
