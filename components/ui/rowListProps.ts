import type { ReactElement, Ref } from 'react';
import type { FlatListProps } from 'react-native';

export interface RowListHandle {
  scrollToTop: () => void;
  /** Scrolls until the row rests this far down the list, from 0 at the top to 1 at the bottom. */
  reveal: (index: number, place: number) => void;
}

export interface RowListProps<Item> extends Pick<
  FlatListProps<Item>,
  'contentContainerStyle' | 'keyboardDismissMode' | 'refreshing' | 'onRefresh' | 'tabIndex'
> {
  data: readonly Item[];
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  /** Without it a row belongs to its place, which suits results that change with every keystroke. */
  keyExtractor?: (item: Item) => string;
  /** Rows are reused only for others of their type. */
  getItemType?: (item: Item) => string;
  /** The usual height of a row, which decides how many are drawn at first. */
  rowHeight: number;
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  onEndReached?: () => void;
  onFirstInViewChange?: (index: number) => void;
  ref?: Ref<RowListHandle>;
}
