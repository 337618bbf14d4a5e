import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, CodeInput, Keypad, PinPad, Text, WeekdayPicker } from '..';
import { renderOnPhone } from '../../../../test/renderOnPhone';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const settle = () => act(() => Promise.resolve());

test('a button ignores taps while its work is under way', async () => {
  const save = jest.fn(() => Promise.resolve());
  renderOnPhone(<Button label="Save" onPress={save} />);
  press('Save');
  press('Save');
  expect(save).toHaveBeenCalledTimes(1);
  await settle();
  press('Save');
  await settle();
  expect(save).toHaveBeenCalledTimes(2);
});

test('a button whose work fails says so', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  renderOnPhone(<Button label="Save" onPress={() => Promise.reject(new Error('disk full'))} />);
  press('Save');
  expect(await screen.findByText("That didn't work. Please try again.")).toBeOnTheScreen();
  logged.mockRestore();
});

function Amount() {
  const [text, setText] = useState('');
  return (
    <>
      <Text testID="amount">{text}</Text>
      <Keypad value={text} onChange={setText} decimals={2} />
    </>
  );
}

test.each([
  ['.5', '0.5'],
  ['007', '7'],
  ['1..259', '1.25'],
  ['12<3', '13'],
])('the keys %s make the amount %s', (keys, amount) => {
  renderOnPhone(<Amount />);
  for (const key of keys) press({ '.': 'Decimal point', '<': 'Delete last digit' }[key] ?? key);
  expect(screen.getByTestId('amount')).toHaveTextContent(amount);
});

test('the PIN pad takes Arabic digits and its own keys, then empties', async () => {
  const onComplete = jest.fn(() => false);
  renderOnPhone(<PinPad onComplete={onComplete} />);
  fireEvent.changeText(screen.getByLabelText('PIN'), '١٢٣');
  press('4');
  await settle();
  expect(onComplete.mock.calls).toEqual([['1234']]);
  expect(screen.getByLabelText('PIN')).toHaveDisplayValue('');
});

test.each([
  ['', ' 123 456 '],
  ['', '١٢٣٤٥٦'],
  ['99', '99123456'],
])('a code field holding "%s" reads "%s" as the whole code', (value, text) => {
  const onComplete = jest.fn();
  renderOnPhone(<CodeInput label="Code" value={value} onChange={jest.fn()} onComplete={onComplete} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  expect(onComplete.mock.calls).toEqual([['123456']]);
});

test('weekdays count from Monday and stay in order', () => {
  const onChange = jest.fn();
  renderOnPhone(<WeekdayPicker multiple label="Days" value={[7]} onChange={onChange} />);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));
  expect(onChange).toHaveBeenCalledWith([1, 7]);
});
