export const STORAGE_GROUPS = ['frozen', 'chilled', 'ambient', 'other'] as const;
export type StorageGroup = (typeof STORAGE_GROUPS)[number];

const STORAGE_WORDS = /(froz|freezer)|(chill|refrig|fridge)|ambient|dry|cool|room temp/i;

/** Storage is the operator's free text. Its first telling word decides: "Cool and dry, chill once open". */
export function storageGroup(storage: string): StorageGroup {
  const match = STORAGE_WORDS.exec(storage);
  if (!match) return 'other';
  if (match[1]) return 'frozen';
  return match[2] ? 'chilled' : 'ambient';
}
