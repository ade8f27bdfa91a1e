/** "£1,299.00". Built from integers because `Intl.NumberFormat` is slow on Hermes. */
export function formatPence(pence: number): string {
  const size = Math.abs(pence);
  const pounds = String(Math.floor(size / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${pence < 0 ? '−' : ''}£${pounds}.${String(size % 100).padStart(2, '0')}`;
}
