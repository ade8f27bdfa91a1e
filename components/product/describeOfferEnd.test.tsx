import { describeOfferEnd } from './describeOfferEnd';

const WEDNESDAY = Date.parse('2027-06-02T12:00:00Z');

test.each([
  ['midnight tonight in London', '2027-06-02T23:00:00Z', 'Ends today'],
  ['Monday 00:00 in London', '2027-06-06T23:00:00Z', 'Ends Sunday'],
  ['a moment into Monday in London', '2027-06-06T23:00:00.001Z', 'Ends Monday'],
  ['a week away, when the weekday would mislead', '2027-06-09T12:00:00Z', 'Ends 9 June'],
])('an offer that ends at %s', (_when, endsAt, expected) => {
  expect(describeOfferEnd(endsAt, WEDNESDAY)).toBe(expected);
});
