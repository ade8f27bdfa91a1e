import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { spacing } from '@/constants/theme';
import { childrenOf, pathTo } from '@/domain/categoryTree';
import type { Category } from '@/domain/wire/catalogue';

interface Props {
  categories: Category[];
  parentId: string | null;
  chosenId: string | null;
  onChoose: (id: string) => void;
}

/** One level of the tree, opened along the way to the chosen category. */
export function CategoryChoices({ parentId, ...tree }: Props) {
  const { categories, chosenId, onChoose } = tree;
  const level = childrenOf(categories, parentId);
  const path = pathTo(categories, chosenId);
  if (level.length === 0) return null;
  return (
    <View style={[styles.level, parentId !== null && styles.nested]}>
      {level.map((category) => (
        <Fragment key={category.id}>
          <ChoiceRow
            title={category.name}
            selected={category.id === chosenId}
            onPress={() => onChoose(category.id)}
          />
          {path.includes(category) && <CategoryChoices parentId={category.id} {...tree} />}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  level: { gap: spacing.sm },
  nested: { paddingLeft: spacing.xl },
});
