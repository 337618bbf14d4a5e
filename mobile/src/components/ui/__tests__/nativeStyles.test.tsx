import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { CodeInput, PinPad, Text } from '..';
import { renderOnPhone } from '../../../../test/renderOnPhone';

const TRANSPARENT_WHITE = 0x00ffffff;

test("classes resolve to native styles in the theme's colours", () => {
  renderOnPhone(<Text>Saved</Text>);
  expect(screen.getByText('Saved')).toHaveStyle({ fontSize: 15, lineHeight: 21, color: 'rgba(28, 25, 23, 1)' });
});

test.each([
  ['PIN', <PinPad key="pin" onComplete={jest.fn()} />],
  ['Code', <CodeInput key="code" label="Code" value="" onChange={jest.fn()} />],
])('the %s input has an invisible text colour other than 0, which Android ignores', (label, element) => {
  renderOnPhone(element);
  expect(processColor(screen.getByLabelText(label).props.style.color)).toBe(TRANSPARENT_WHITE);
});
