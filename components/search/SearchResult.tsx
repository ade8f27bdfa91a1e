import type { ReactNode } from 'react';
import { ProductRow } from '@/components/product/ProductRow';
import { CardRow } from '@/components/ui/CardRow';
import { Box } from '@/components/ui/elements';
import type { BoxProps } from '@/components/ui/elements/props';
import { t } from '@/constants/translations';
import { skuStartsWith } from '@/domain/search';

export interface Result {
  id: string;
  sku: string;
  query: string;
  first: boolean;
  last: boolean;
}

interface Props extends Result {
  renderTrailing: (productId: string) => ReactNode;
  aroundTrailing: BoxProps;
}

export function SearchResult({ id, sku, query, first, last, renderTrailing, aroundTrailing }: Props) {
  return (
    <CardRow first={first} last={last}>
      <ProductRow
        productId={id}
        highlight={query}
        note={query && skuStartsWith(sku, query) ? t('catalogue.search.sku', { sku }) : undefined}
        trailing={<Box {...aroundTrailing}>{renderTrailing(id)}</Box>}
      />
    </CardRow>
  );
}
