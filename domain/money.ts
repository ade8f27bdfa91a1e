/** "21,550". Not `Intl.NumberFormat`, which is slow on Hermes and slow to start in a browser. */
export const formatCount = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "£1,299.00". */
export function formatPence(pence: number): string {
  const size = Math.abs(pence);
  return `${pence < 0 ? '−' : ''}£${formatCount(Math.floor(size / 100))}.${String(size % 100).padStart(2, '0')}`;
}
