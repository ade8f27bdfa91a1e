/** How many slips a typed word may hold. Numbers and short words must be right. */
export function slipsAllowed(typed: string): number {
  if (typed.length < 4 || /^\d/.test(typed)) return 0;
  return typed.length < 8 ? 1 : 2;
}

function beginsWithin(word: string, typed: string, wordAt: number, typedAt: number, slips: number): boolean {
  let w = wordAt;
  let t = typedAt;
  while (t < typed.length && typed[t] === word[w]) {
    w++;
    t++;
  }
  if (typed.length - t <= slips) return true;
  if (slips === 0) return false;
  const swapped = typed[t] === word[w + 1] && typed[t + 1] === word[w];
  return (
    beginsWithin(word, typed, w + 1, t + 1, slips - 1) ||
    beginsWithin(word, typed, w + 1, t, slips - 1) ||
    beginsWithin(word, typed, w, t + 1, slips - 1) ||
    (swapped && beginsWithin(word, typed, w + 2, t + 2, slips - 1))
  );
}

/**
 * The fewest wrong, missing, extra or swapped letters that make `typed` the start of `word`, or
 * undefined past `allowed`. Measuring against the start lets a misspelling match while it is being typed.
 */
export function slipsBetween(typed: string, word: string, allowed: number): number | undefined {
  if (!beginsWithin(word, typed, 0, 0, allowed)) return undefined;
  let slips = 0;
  while (slips < allowed && !beginsWithin(word, typed, 0, 0, slips)) slips++;
  return slips;
}

/** What a plural may be the plural of: "eggs" finds "egg", "tomatoes" "tomato" and "berries" "berry". */
export function singularsOf(typed: string): string[] {
  if (typed.length < 4 || !typed.endsWith('s')) return [];
  const singulars = [typed.slice(0, -1)];
  if (/(o|ch|sh|x)es$/.test(typed)) singulars.push(typed.slice(0, -2));
  if (typed.endsWith('ies')) singulars.push(`${typed.slice(0, -3)}y`);
  return singulars;
}

/** One bit for each letter present. Comparing two of these rules out most words without spelling them. */
export function letterBits(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << (word.charCodeAt(at) % 30);
  return bits;
}
