import { useEffect, useState, type RefObject } from 'react';
import { Keyboard, type TextInputKeyPressEvent } from 'react-native';

interface List {
  reveal: (index: number, place: number) => void;
}

interface Stop {
  id: string;
  /** Its place in the list's data. */
  index: number;
  /** It has a button in place of a quantity. Tab stops there, and "next" keeps the number pad going. */
  tabOnly: boolean;
}

interface Focusable {
  focus: () => void;
}

/** The row being typed in rests this far down the list, clear of the keyboard with the next rows in sight. */
const RESTING_PLACE = 0.25;

function createWalk(list: RefObject<List | null>, after: RefObject<Focusable | null>) {
  const fields = new Map<string, Focusable>();
  let stops: readonly Stop[] = [];
  let awaited: string | undefined;

  function goTo(stop: Stop) {
    const field = fields.get(stop.id);
    awaited = field ? undefined : stop.id;
    field?.focus();
    list.current?.reveal(stop.index, RESTING_PLACE);
  }

  const placeOf = (from: string) => stops.findIndex(({ id }) => id === from);

  function advance(stop: Stop | undefined) {
    if (stop) return goTo(stop);
    Keyboard.dismiss();
    after.current?.focus();
  }

  return {
    setStops(latest: readonly Stop[]) {
      stops = latest;
    },
    /** Call in an effect while the row is drawn, and return the result. */
    attach(id: string, field: Focusable) {
      fields.set(id, field);
      if (awaited === id) {
        awaited = undefined;
        field.focus();
      }
      return () => void fields.delete(id);
    },
    next: (from: string) => advance(stops.slice(placeOf(from) + 1).find(({ tabOnly }) => !tabOnly)),
    onKeyPress(from: string, event: TextInputKeyPressEvent) {
      if (event.nativeEvent.key !== 'Tab') return;
      const backwards = 'shiftKey' in event.nativeEvent && event.nativeEvent.shiftKey;
      const stop = stops[placeOf(from) + (backwards ? -1 : 1)];
      if (backwards && !stop) return;
      event.preventDefault();
      advance(stop);
    },
  };
}

export type QuantityWalk = ReturnType<typeof createWalk>;

/**
 * Lets "next", Enter and Tab walk a list's quantity fields, and then go to `after`. The browser cannot: a
 * recycled list's rows are out of document order, and the next one may not be drawn yet.
 */
export function useQuantityWalk(
  list: RefObject<List | null>,
  stops: readonly Stop[],
  after: RefObject<Focusable | null>,
): QuantityWalk {
  const [walk] = useState(() => createWalk(list, after));
  useEffect(() => walk.setStops(stops), [walk, stops]);
  return walk;
}
