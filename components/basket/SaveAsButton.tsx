import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'react-redux';
import { SaveBasketSheet } from '@/components/savedBaskets/SaveBasketSheet';
import { Button } from '@/components/ui/Button';
import { t } from '@/constants/translations';
import type { ProductQuantity } from '@/domain/wire/common';
import { selectBasketLines } from '@/store/basket';
import type { RootState } from '@/store/types';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Saves the basket as it stands when pressed, so it need not redraw with every change before that. */
export function SaveAsButton({ style }: Props) {
  const store = useStore<RootState>();
  const [lines, setLines] = useState<ProductQuantity[]>();
  return (
    <>
      <Button
        compact
        variant="secondary"
        title={t('savedBaskets.saveAs')}
        onPress={() => setLines(selectBasketLines(store.getState()))}
        style={style}
      />
      {lines && <SaveBasketSheet open lines={lines} onClose={() => setLines(undefined)} />}
    </>
  );
}
