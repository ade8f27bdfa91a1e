import { useOrderAlerts } from '@/hooks/useOrderAlerts';
import { useResumePayment } from '@/hooks/useResumePayment';

/** Follows orders whichever screen is open. It draws nothing, so its hooks redraw nothing either. */
export function OrderWatch() {
  useOrderAlerts();
  useResumePayment();
  return null;
}
