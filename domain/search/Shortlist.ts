import { addToGroup } from '../addToGroup';

/** Keeps the slots with the lowest ranks, so that thousands of matches need no sorting. */
export class Shortlist {
  /** No rank above this can still make the list. */
  cutoff = 2 ** 29;
  private readonly slotsByRank = new Map<number, number[]>();
  private added = 0;

  constructor(private readonly limit: number) {}

  add(rank: number, slot: number) {
    addToGroup(this.slotsByRank, rank, slot);
    if (++this.added % (4 * this.limit) === 0) this.trim();
  }

  /** The best, with `compare` deciding between equal ranks. */
  take(compare: (a: number, b: number) => number): number[] {
    return this.trim()
      .flatMap((slots) => slots.sort(compare))
      .slice(0, this.limit);
  }

  private trim(): number[][] {
    const kept: number[][] = [];
    let count = 0;
    for (const rank of Int32Array.from(this.slotsByRank.keys()).sort()) {
      if (rank > this.cutoff) {
        this.slotsByRank.delete(rank);
        continue;
      }
      const slots = this.slotsByRank.get(rank) ?? [];
      kept.push(slots);
      count += slots.length;
      if (count >= this.limit) this.cutoff = rank;
    }
    return kept;
  }
}
