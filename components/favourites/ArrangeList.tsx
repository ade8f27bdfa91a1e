import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useAppDispatch } from '@/hooks/useStore';
import { announce } from '@/services/device/announce';
import { moveFavourite, type FavouriteLine } from '@/store/favourites';
import { ArrangeRow } from './ArrangeRow';
import { SectionedList } from './SectionedList';
import { sectionItems, type Section } from './sectionItems';

interface Props {
  sections: readonly Section<FavouriteLine>[];
  onRemove: (productId: string) => void;
}

/** Picking up and putting down takes two taps however far the move, and needs no dragging. */
export function ArrangeList({ sections, onRemove }: Props) {
  const dispatch = useAppDispatch();
  const [picked, setPicked] = useState<FavouriteLine>();
  const shelfOf = (line: FavouriteLine) =>
    sections.find(({ rows }) => rows[0]?.group === line.group)?.rows ?? [];

  function move(line: FavouriteLine, target: FavouriteLine) {
    dispatch(moveFavourite(line.productId, target.productId));
    const place = shelfOf(target).indexOf(target) + 1;
    announce(t('favourites.arrange.moved', { name: line.name, place }));
  }

  function press(line: FavouriteLine) {
    if (picked?.group !== line.group) return setPicked(line);
    if (picked.productId !== line.productId) move(picked, line);
    setPicked(undefined);
  }

  const items = sectionItems(sections);
  if (items.length === 0) return null;
  return (
    <>
      <Banner
        icon="swap-vertical"
        message={picked ? t('favourites.arrange.picked') : t('favourites.arrange.hint')}
        style={styles.hint}
      />
      <SectionedList
        items={items}
        renderRow={(line) => {
          const shelf = shelfOf(line);
          const at = shelf.indexOf(line);
          const [above, below] = [shelf[at - 1], shelf[at + 1]];
          return (
            <ArrangeRow
              line={line}
              picked={picked}
              onPress={() => press(line)}
              onUp={above && (() => move(line, above))}
              onDown={below && (() => move(line, below))}
              onRemove={() => {
                setPicked(undefined);
                onRemove(line.productId);
              }}
            />
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
