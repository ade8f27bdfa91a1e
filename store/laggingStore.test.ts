import { configureStore } from '@reduxjs/toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLaggingStore } from './laggingStore';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function watchedCounter() {
  const source = configureStore({ reducer: (count = 0, { type }) => (type === 'add' ? count + 1 : count) });
  const store = createLaggingStore(source);
  const seen = [];
  const stop = store.subscribe(() => seen.push(store.getState()));
  return { store, seen, stop, add: () => source.dispatch({ type: 'add' }) };
}

test('while lagging, reads are fresh and subscribers hear of many changes once', () => {
  const { store, seen, add } = watchedCounter();
  add();
  store.setLagging(true);
  add();
  add();
  expect([store.getState(), seen]).toEqual([3, [1]]);
  vi.runAllTimers();
  expect(seen).toEqual([1, 3]);
});

test('a screen that comes into view catches up at once, and then keeps up', () => {
  const { store, seen, add } = watchedCounter();
  store.setLagging(true);
  add();
  store.setLagging(false);
  add();
  expect(seen).toEqual([1, 2]);
});

test('a screen that expected to be covered, and was not, recovers by itself', () => {
  const { store, seen, add } = watchedCounter();
  store.lagOnce();
  add();
  expect(seen).toEqual([]);
  vi.runAllTimers();
  add();
  expect(seen).toEqual([1, 2]);
});

test('a subscriber that has left is not told late', () => {
  const { store, seen, stop, add } = watchedCounter();
  store.setLagging(true);
  add();
  stop();
  vi.runAllTimers();
  expect(seen).toEqual([]);
});
