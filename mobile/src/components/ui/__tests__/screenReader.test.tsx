import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ErrorState, Notice, Sheet, Stepper, toast } from '..';
import { renderOnPhone } from '../../../../test/renderOnPhone';
import { screenReader } from '../../../device/screenReader';

const announceMessage = jest.spyOn(screenReader, 'announceMessage');
const moveFocus = jest.spyOn(screenReader, 'moveFocus');

beforeEach(() => jest.clearAllMocks());

test('an error notice is announced', () => {
  renderOnPhone(<Notice tone="danger" message="Not saved" />);
  expect(announceMessage.mock.calls).toEqual([['Not saved']]);
});

test('an informational notice is not announced', () => {
  renderOnPhone(<Notice message="Paid on Saturday" />);
  expect(announceMessage).not.toHaveBeenCalled();
});

test('an error toast is announced once', () => {
  renderOnPhone(<></>);
  act(() => toast({ tone: 'danger', message: 'Not saved' }));
  expect(announceMessage.mock.calls).toEqual([['Not saved']]);
});

test('an error state announces its title', () => {
  renderOnPhone(<ErrorState title="History did not load" onRetry={jest.fn()} />);
  expect(announceMessage.mock.calls).toEqual([['History did not load']]);
});

test('a stepper announces its new value', () => {
  renderOnPhone(
    <Stepper
      label="Share"
      value={10}
      min={0}
      max={100}
      step={5}
      format={(value) => `${value}%`}
      onChange={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Increase Share' }));
  expect(announceMessage.mock.calls).toEqual([['15%']]);
});

test("a sheet moves the screen reader's focus to its title", async () => {
  renderOnPhone(<Sheet title="Log cash" onClose={jest.fn()} />);
  await waitFor(() => expect(moveFocus).toHaveBeenCalled(), { timeout: 20_000 });
  expect(moveFocus.mock.calls[0][0]).toHaveProperty('props.children', 'Log cash');
});
