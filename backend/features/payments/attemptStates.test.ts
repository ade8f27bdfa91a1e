import { expect, it } from 'vitest';
import { stateAfter } from './attemptStates';

it.each([
  ['failed', 'succeeded', 'placed', 'refunding'],
  ['failed', 'succeeded', 'paid', 'refunding'],
  ['refunded', 'succeeded', 'cancelled', 'refunded'],
  ['paid', 'action_required', 'paid', 'paid'],
  ['failed', 'pending', 'payment_failed', 'failed'],
  ['action_required', 'pending', 'placed', 'confirming'],
])('a %s attempt that hears %s on a %s order is %s', (state, answer, order, after) => {
  expect(stateAfter(state, answer, order)).toBe(after);
});
