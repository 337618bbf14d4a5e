import { createNavigationContainerRef, NavigationContainer, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { Sheet, Text, TextField, toast } from '..';
import { renderOnPhone } from '../../../../test/renderOnPhone';

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => Promise.resolve());
}

test('a sheet with typed text closes only after a question', async () => {
  const onClose = jest.fn();
  renderOnPhone(<Sheet dirty title="Log cash" onClose={onClose} />);
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet hides the screen from a screen reader, and Back closes it', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderOnPhone(
    <>
      <Text>Home</Text>
      <Sheet title="Log cash" onClose={onClose} />
    </>,
  );
  expect(screen.queryByText('Home')).toBeNull();
  const back = listen.mock.lastCall![1] as () => boolean;
  expect(back()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a toast's action works over a sheet", async () => {
  const undo = jest.fn();
  renderOnPhone(<Sheet title="Log cash" onClose={jest.fn()} />);
  act(() => toast({ message: 'Logged', action: { label: 'Undo', onPress: undo } }));
  await press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Logged')).toBeNull();
});

test('a sheet steps aside for another screen and comes back with its text', () => {
  type Routes = { Home: undefined; Paywall: undefined };
  const Stack = createNativeStackNavigator<Routes>();
  const navigation = createNavigationContainerRef<Routes>();
  function Note() {
    const [note, setNote] = useState('');
    return <TextField label={`${useRoute().name} note`} value={note} onChangeText={setNote} />;
  }
  renderOnPhone(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Home">
          {() => (
            <Sheet title="Log cash" onClose={jest.fn()}>
              <Note />
            </Sheet>
          )}
        </Stack.Screen>
        <Stack.Screen name="Paywall">{() => <Text>Plans</Text>}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.changeText(screen.getByLabelText('Home note'), 'From Gran');
  act(() => navigation.navigate('Paywall'));
  expect(screen.queryByLabelText('Home note')).toBeNull();
  expect(screen.getByText('Plans')).toBeOnTheScreen();
  act(() => navigation.goBack());
  expect(screen.getByLabelText('Home note')).toHaveDisplayValue('From Gran');
});
