import { formatLondon } from './londonTime';
import { basketNameKey, MAX_BASKET_NAME } from './wire/savedBaskets';

export const findByName = <Named extends { name: string }>(baskets: readonly Named[], name: string) =>
  baskets.find((basket) => basketNameKey(basket.name) === basketNameKey(name));

/** The name itself if it is free, or else with the first number that makes it so. */
export function freeName(baskets: readonly { name: string }[], name: string): string {
  for (let copy = 1; ; copy++) {
    const ending = copy === 1 ? '' : ` ${copy}`;
    const candidate =
      [...name]
        .slice(0, MAX_BASKET_NAME - ending.length)
        .join('')
        .trimEnd() + ending;
    if (!findByName(baskets, candidate)) return candidate;
  }
}

/** Kitchens name baskets after days: "Friday", or "Friday 8 Jan" when that is taken. */
export function suggestName(baskets: readonly { name: string }[], now: number): string {
  const weekday = formatLondon(now, 'EEEE');
  return findByName(baskets, weekday) ? freeName(baskets, formatLondon(now, 'EEEE d MMM')) : weekday;
}
