import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/components/testing/renderScreen';
import { sampleSlot } from '@/domain/checkout/testing/samples';
import { londonInstant } from '@/domain/londonTime';
import { SlotStep } from './SlotStep';

const slots = ['2027-07-07', '2027-07-08'].flatMap((day) => [
  sampleSlot(day, '06:00'),
  sampleSlot(day, '08:00'),
]);

async function openAt(time, plan = { slots, slot: slots[1], usualTime: '08:00' }) {
  const onChoose = jest.fn();
  await renderScreen(<SlotStep plan={plan} now={londonInstant('2027-07-06', time)} onChoose={onChoose} />);
  return onChoose;
}

it("says late at night how long tomorrow's slots stay open", async () => {
  await openAt('22:35');
  expect(screen.getByText("Tomorrow's slots close at midnight, in 1 h 25 min.")).toBeTruthy();
});

it('says nothing of midnight when tomorrow is already full', async () => {
  await openAt('22:35', { slots: slots.slice(2), slot: slots[3] });
  expect(screen.queryByText(/midnight/)).toBeNull();
});

it('carries the time over to another day', async () => {
  const onChoose = await openAt('12:00');
  expect(screen.getByRole('radio', { name: /08:00–10:00/, checked: true })).toHaveTextContent(
    /Your usual time/,
  );
  fireEvent.press(screen.getByRole('radio', { name: 'Thursday 8 Jul' }));
  expect(onChoose).toHaveBeenCalledWith(slots[3]);
});
