import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import type { ApiFailure } from '@/services/api/errors';

interface Props {
  failure?: ApiFailure;
  onRetry?: () => void;
}

/** Says why a request failed, and offers to repeat it unless the server has refused it. */
export function FailureBanner({ failure, onRetry }: Props) {
  if (!failure) return null;
  const action = onRetry && !failure.refused ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Banner tone="error" message={failure.message} action={action} />;
}
