import { router } from 'expo-router';
import { useState } from 'react';
import { SaveAsButton } from '@/components/basket/SaveAsButton';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/constants/translations';
import { MAX_SAVED_BASKETS } from '@/domain/limits';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectPlacedBaskets, selectSavedBasket } from '@/store/savedBaskets';
import { LoadSheet } from './LoadSheet';
import { SavedBasketList } from './SavedBasketList';

interface Props {
  open: boolean;
  onClose: () => void;
  /** Opened from the basket, so loading one has nowhere to go. */
  overBasket?: boolean;
}

export function SavedBasketsSheet({ open, onClose, overBasket }: Props) {
  const { wide } = useLayout();
  const count = useAppSelector((state) => selectPlacedBaskets(state).length);
  const [loadingId, setLoadingId] = useState<string>();
  const loading = useAppSelector((state) => (loadingId ? selectSavedBasket(state, loadingId) : undefined));

  function showBasket() {
    setLoadingId(undefined);
    onClose();
    // A wide tablet already shows the basket in its pane.
    if (!wide && !overBasket) router.navigate('/basket');
  }

  if (open && loading)
    return <LoadSheet basket={loading} onLoaded={showBasket} onClose={() => setLoadingId(undefined)} />;
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('savedBaskets.title')}
      subtitle={t('savedBaskets.taken', { count, max: MAX_SAVED_BASKETS })}
      footer={<SaveAsButton />}
    >
      <SavedBasketList onLoad={setLoadingId} onLeave={onClose} />
    </Sheet>
  );
}
