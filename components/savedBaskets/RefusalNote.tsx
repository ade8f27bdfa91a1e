import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import type { SavedBasket } from '@/domain/wire/savedBaskets';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnsentChange } from '@/store/savedBaskets';
import { RenameSheet } from './RenameSheet';
import { SaveBasketSheet } from './SaveBasketSheet';

interface Props {
  basket: SavedBasket;
}

/** Why the server would not take a basket, and the way out. */
export function RefusalNote({ basket }: Props) {
  const change = useAppSelector((state) => selectUnsentChange(state, basket.id));
  const [resolving, setResolving] = useState(false);
  if (!change?.refusal) return null;
  const close = () => setResolving(false);
  return (
    <>
      <Banner
        tone="warning"
        title={t('savedBaskets.refused.title')}
        message={change.refusal.message}
        action={{ label: t('savedBaskets.refused.resolve'), onPress: () => setResolving(true) }}
      />
      {resolving &&
        (change.kind === 'create' ? (
          <SaveBasketSheet
            open
            lines={basket.lines}
            name={basket.name}
            refusedId={basket.id}
            onClose={close}
          />
        ) : (
          <RenameSheet basket={basket} onClose={close} />
        ))}
    </>
  );
}
