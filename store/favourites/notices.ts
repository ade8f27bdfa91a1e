import { t } from '@/constants/translations';
import { MAX_FAVOURITES } from '@/domain/limits';
import { showNotice } from '@/services/device/notices';

export const showFavouritesFull = (count: number) =>
  showNotice({
    tone: 'warning',
    title: t('favourites.full.title', { max: MAX_FAVOURITES }),
    detail: t('favourites.full.detail', { count }),
  });
