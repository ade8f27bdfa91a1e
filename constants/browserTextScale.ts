/** Phones enlarge text themselves. */
export const browserTextScale: number = 1;
