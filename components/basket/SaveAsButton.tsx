import { use } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'react-redux';
import { SaveAsContext } from '@/components/SaveAsLayer';
import { Button } from '@/components/ui/Button';
import { t } from '@/constants/translations';
import { selectBasketLines } from '@/store/basket';
import type { RootState } from '@/store/types';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Saves the basket as it stands when pressed, so it need not redraw with every change before that. */
export function SaveAsButton({ style }: Props) {
  const store = useStore<RootState>();
  const saveAs = use(SaveAsContext);
  return (
    <Button
      compact
      variant="secondary"
      title={t('savedBaskets.saveAs')}
      onPress={() => saveAs?.(selectBasketLines(store.getState()))}
      style={style}
    />
  );
}
