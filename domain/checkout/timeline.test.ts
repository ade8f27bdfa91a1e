import { expect, it } from 'vitest';
import { orderTimeline } from './timeline';

/** Milestones still to come are in brackets. */
function timeline(fulfilment, history) {
  const events = history.split(' ').map((status) => ({ status, at: '2027-01-06T10:00:00Z' }));
  return orderTimeline({ fulfilment, events, status: events.at(-1).status })
    .map(({ status, at }) => (at ? status : `(${status})`))
    .join(' ');
}

it.each([
  ['collect', 'placed paid', 'placed paid (picking) (ready) (completed)'],
  ['deliver', 'placed paid out_for_delivery', 'placed paid out_for_delivery (completed)'],
  ['collect', 'placed payment_failed', 'placed payment_failed (paid) (picking) (ready) (completed)'],
  ['collect', 'placed payment_failed placed paid ready completed', 'placed paid ready completed'],
  ['deliver', 'placed paid picking cancelled', 'placed paid picking cancelled'],
])('%s after "%s" reads "%s"', (fulfilment, history, expected) => {
  expect(timeline(fulfilment, history)).toBe(expected);
});
