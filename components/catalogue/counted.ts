import { formatCount } from '@/domain/money';

/** The values for a plural message that shows its number as "21,550". */
export const counted = (count: number) => ({ count, shown: formatCount(count) });
