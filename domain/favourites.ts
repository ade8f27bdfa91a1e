import { MAX_FAVOURITES } from './limits';
import type { Favourite, FavouriteEdit } from './wire/favourites';

/**
 * Plays edits over a list in shelf order. The server stores the result, and a device shows it while its own
 * edits wait. A removal or a quantity yields to anything set later, whichever arrives first.
 */
export function applyFavouriteEdits(
  favourites: readonly Favourite[],
  edits: readonly FavouriteEdit[],
): { items: Favourite[]; overLimit: string[] } {
  const byId = new Map(favourites.map((favourite) => [favourite.productId, favourite]));
  const order = [...byId.keys()];
  const overLimit: string[] = [];
  const takeOut = (productId: string) => order.splice(order.indexOf(productId), 1);
  const putBefore = (productId: string, before: string | null | undefined) =>
    order.splice(before && byId.has(before) ? order.indexOf(before) : order.length, 0, productId);

  for (const edit of edits) {
    const { productId } = edit;
    const current = byId.get(productId);
    if (!current) {
      if (edit.kind !== 'add') continue;
      if (byId.size >= MAX_FAVOURITES) {
        overLimit.push(productId);
        continue;
      }
      putBefore(productId, edit.before);
      byId.set(productId, { productId, defaultQty: edit.defaultQty, addedAt: edit.at, updatedAt: edit.at });
    } else if (edit.kind === 'move') {
      if (edit.before === productId || (edit.before && !byId.has(edit.before))) continue;
      takeOut(productId);
      putBefore(productId, edit.before);
    } else if (Date.parse(edit.at) >= Date.parse(current.updatedAt)) {
      if (edit.kind === 'remove') {
        takeOut(productId);
        byId.delete(productId);
      } else {
        // Adding what is already there outlives an older removal, and keeps the quantity that was chosen.
        const defaultQty = edit.kind === 'quantity' ? edit.defaultQty : current.defaultQty;
        byId.set(productId, { ...current, defaultQty, updatedAt: edit.at });
      }
    }
  }
  return { items: order.flatMap((productId) => byId.get(productId) ?? []), overLimit };
}
