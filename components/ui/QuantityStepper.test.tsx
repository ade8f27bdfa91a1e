import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { QuantityStepper } from './QuantityStepper';

function Counter({ start, onChange = (_value) => undefined, ...props }) {
  const [value, setValue] = useState(start);
  const change = (next) => {
    setValue(next);
    onChange(next);
  };
  return <QuantityStepper name="Chips" value={value} onChange={change} {...props} />;
}

const field = () => screen.getByLabelText('Quantity of Chips');
const button = (name) => screen.getByRole('button', { name });

test('steps up to 999 and no further', () => {
  render(<Counter start={998} />);
  fireEvent.press(button('Increase Chips'));
  expect(button('Increase Chips')).toBeDisabled();
  fireEvent(field(), 'keyPress', { nativeEvent: { key: 'ArrowUp' } });
  expect(field()).toHaveDisplayValue('999');
});

test('stops at its minimum, whether stepped or typed', () => {
  render(<Counter start={2} min={1} />);
  fireEvent.press(button('Decrease Chips'));
  expect(button('Decrease Chips')).toBeDisabled();
  fireEvent.changeText(field(), '0');
  fireEvent(field(), 'blur');
  expect(field()).toHaveDisplayValue('1');
});

test('reports a typed quantity at once, so that a button pressed next sees it', () => {
  const onChange = jest.fn();
  render(<Counter start={4} onChange={onChange} />);
  fireEvent.changeText(field(), '12');
  fireEvent.changeText(field(), '0');
  expect(onChange.mock.calls).toEqual([[12], [0]]);
});

test.each(['', '2.5', '-3', '1e2', 'six'])('keeps the quantity when left holding %j', (text) => {
  const onChange = jest.fn();
  render(<Counter start={4} onChange={onChange} removable />);
  fireEvent.changeText(field(), text);
  fireEvent(field(), 'blur');
  expect(onChange).not.toHaveBeenCalled();
  expect(field()).toHaveDisplayValue('4');
});

test('offers a bin at 1', () => {
  const onChange = jest.fn();
  render(<Counter start={1} onChange={onChange} removable />);
  fireEvent.press(button('Remove Chips'));
  expect(onChange).toHaveBeenCalledWith(0);
});

test('removes on a typed 0 only when typing ends', () => {
  const onChange = jest.fn();
  render(<Counter start={4} onChange={onChange} removable />);
  fireEvent.changeText(field(), '0');
  expect(onChange).not.toHaveBeenCalled();
  fireEvent(field(), 'blur');
  expect(onChange).toHaveBeenCalledWith(0);
});

test('never applies half-typed text to the product that a recycled row shows next', () => {
  const onChange = jest.fn();
  render(<QuantityStepper id="chips" name="Chips" value={4} onChange={onChange} removable />);
  fireEvent.changeText(field(), '0');
  screen.rerender(<QuantityStepper id="oil" name="Oil" value={7} onChange={onChange} removable />);
  const recycled = screen.getByLabelText('Quantity of Oil');
  expect(recycled).toHaveDisplayValue('7');
  fireEvent(recycled, 'blur');
  expect(onChange).not.toHaveBeenCalled();
});

test('folds to its plus at 0, where it has a name for adding', () => {
  render(<Counter start={0} addLabel="Add Chips" removable />);
  fireEvent.press(button('Add Chips'));
  expect(field()).toHaveDisplayValue('1');
  fireEvent.press(button('Remove Chips'));
  expect(screen.getAllByRole('button')).toEqual([button('Add Chips')]);
  expect(screen.queryByLabelText('Quantity of Chips')).toBeNull();
});
