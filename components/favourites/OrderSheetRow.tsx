import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, type TextInput, type TextInputKeyPressEvent, type View } from 'react-native';
import { unbroken } from '@/components/orders/describe';
import { describeOfferEnd } from '@/components/product/describeOfferEnd';
import { ProductRow } from '@/components/product/ProductRow';
import { Box } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { areas, sizes, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import type { QuantityWalk } from '@/hooks/useQuantityWalk';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectBasketQuantity } from '@/store/basket';
import { selectPrice, selectProduct } from '@/store/catalogue';
import { selectSheetQuantity, setSheetQuantity, type SheetLine, type SheetName } from '@/store/favourites';
import { selectLastQuantity } from '@/store/prediction';

interface Props {
  sheet: SheetName;
  line: SheetLine;
  query?: string;
  now: number;
  walk: QuantityWalk;
  onRemove?: (productId: string) => void;
  onSeeAlternatives: (line: SheetLine) => void;
}

const DOT = '\u00A0· ';

export function OrderSheetRow({ sheet, line, query, now, walk, onRemove, onSeeAlternatives }: Props) {
  const { productId, orderable } = line;
  const dispatch = useAppDispatch();
  const { tablet } = useLayout();
  const field = useRef<Pick<TextInput, 'focus'>>(null);
  const link = useRef<View>(null);
  const name = useAppSelector((state) => selectProduct(state, productId)?.name) ?? '';
  const qty = useAppSelector((state) => selectSheetQuantity(state, sheet, productId)) ?? line.qty;
  const lastQty = useAppSelector((state) => selectLastQuantity(state, productId));
  const offerEndsAt = useAppSelector((state) => selectPrice(state, productId)?.endsAt);
  const inBasket = useAppSelector((state) => selectBasketQuantity(state, productId));

  useEffect(
    () => walk.attach(productId, { focus: () => (field.current ?? link.current)?.focus() }),
    [walk, productId],
  );

  const history = lastQty && t('favourites.sheet.lastTime', { qty: lastQty });
  const quantities = [
    qty === 0 ? t('favourites.sheet.skipped') : history,
    inBasket && unbroken(t('favourites.sheet.inBasket', { qty: inBasket })),
  ];
  const note = [
    quantities.filter(Boolean).join(DOT),
    orderable && offerEndsAt && describeOfferEnd(offerEndsAt, now),
  ];
  const onKeyPress = (event: TextInputKeyPressEvent) => walk.onKeyPress(productId, event);
  const control = orderable ? (
    <QuantityStepper
      ref={field}
      id={productId}
      name={name}
      value={qty}
      onChange={(value) => dispatch(setSheetQuantity(sheet, [productId], value))}
      onNext={() => walk.next(productId)}
      onKeyPress={onKeyPress}
    />
  ) : (
    <LinkButton
      ref={link}
      {...Platform.select({ web: { onKeyDown: onKeyPress } })}
      title={t('favourites.sheet.alternatives')}
      label={t('favourites.sheet.alternativesTo', { name })}
      onPress={() => onSeeAlternatives(line)}
      style={styles.alternatives}
    />
  );
  const row = (
    <ProductRow
      productId={productId}
      highlight={query}
      note={note.filter(Boolean).join(tablet ? DOT : '\n')}
      trailing={
        name !== '' && (
          <Box style={styles.controls}>
            {onRemove && tablet && (
              <IconButton
                icon="heart"
                color={areas.favourites.solid}
                label={t('favourites.remove', { name })}
                onPress={() => onRemove(productId)}
              />
            )}
            {control}
          </Box>
        )
      }
    />
  );
  if (!onRemove) return row;
  return <SwipeToRemove onRemove={() => onRemove(productId)}>{row}</SwipeToRemove>;
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  alternatives: { minWidth: sizes.stepper },
});
