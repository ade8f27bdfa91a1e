import { openAuthSessionAsync } from 'expo-web-browser';
import { useEffect, useEffectEvent } from 'react';
import { t } from '@/constants/translations';
import { showNotice } from '@/services/device/notices';
import { PROCESSOR_RETURN_URL } from '@/services/device/processorReturn';

export interface ProcessorPageProps {
  url: string;
  title: string;
  /** Finished or given up: only our server can say which. */
  onReturn: () => void;
}

/** Opens the processor's page in the system browser, where the app cannot read what is typed. */
export function ProcessorPage({ url, onReturn }: ProcessorPageProps) {
  const returned = useEffectEvent(onReturn);

  useEffect(() => {
    // An ephemeral session spares the customer iOS's "wants to sign in" prompt.
    void openAuthSessionAsync(url, PROCESSOR_RETURN_URL, { preferEphemeralSession: true })
      .catch(() => showNotice({ title: t('checkout.card.pageFailed'), tone: 'error' }))
      .then(() => returned());
  }, [url]);

  return null;
}
