import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { ProductRow } from '@/components/product/ProductRow';
import { CardRow } from '@/components/ui/CardRow';

export interface Result {
  id: string;
  query: string;
  note?: string;
  first: boolean;
  last: boolean;
}

interface Props extends Result {
  renderTrailing: (productId: string) => ReactNode;
  aroundTrailing: ViewProps;
}

export function SearchResult({ id, query, note, first, last, renderTrailing, aroundTrailing }: Props) {
  return (
    <CardRow first={first} last={last}>
      <ProductRow
        productId={id}
        highlight={query}
        note={note}
        trailing={<View {...aroundTrailing}>{renderTrailing(id)}</View>}
      />
    </CardRow>
  );
}
