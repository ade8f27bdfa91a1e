/** The file as a whole cannot be used. */
export class PriceListError extends Error {}

/** Why a cell cannot be used. It is returned, since throwing is slow when a whole column is bad. */
export class Unreadable {
  constructor(readonly cause: string) {}
}

export const quoted = (text: string) => JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);
