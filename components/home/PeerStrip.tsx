import { shallowEqual } from 'react-redux';
import { t } from '@/constants/translations';
import { useAppSelector } from '@/hooks/useStore';
import { selectProduct } from '@/store/catalogue';
import { selectPeerProductIds } from '@/store/prediction';
import { TitledStrip } from './TitledStrip';

export function PeerStrip() {
  const productIds = useAppSelector(
    (state) => selectPeerProductIds(state).filter((id) => selectProduct(state, id)?.active),
    shallowEqual,
  );
  return productIds.length > 0 && <TitledStrip title={t('home.peers')} productIds={productIds} />;
}
