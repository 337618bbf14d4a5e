import type { Intent } from '@paintjar/core';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { startSyncedApp } from '../../../test/startSyncedApp';
import { closeFamily, newId, submit } from '../../stores/familyStore';
import { signOut } from '../../stores/sessionStore';
import { syncNow } from '../../stores/syncStore';
import { useFamily } from '../useFamily';
import { useHistory } from '../useHistory';
import { useTables } from '../useTables';
import { useToday } from '../useToday';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

async function addChild() {
  const id = newId();
  await submit({ id, kind: 'child.add', data: { name: 'Ada', colour: '#3366ff' } });
  return id;
}

function gift(childId: string, amountMinor: number): Intent {
  return { kind: 'jar.add', data: { childId, jar: 'save', amountMinor, note: 'Gift' } };
}

afterEach(async () => {
  await act(closeFamily);
  jest.useRealTimers();
});

it('renders once for a change to its tables, and not for any other', async () => {
  await startSyncedApp();
  const childId = await addChild();
  const useChildren = jest.fn(useTables);
  const useJars = jest.fn(useTables);
  renderHook(() => useChildren('children'));
  renderHook(() => useJars('jars'));
  await act(() => submit(gift(childId, 5)));
  expect([useChildren.mock.calls.length, useJars.mock.calls.length]).toEqual([1, 2]);
});

it('still gives the family to a screen that is on its way out', async () => {
  await startSyncedApp();
  const { result, rerender } = renderHook(useFamily);
  await act(signOut);
  rerender(undefined);
  expect(result.current.name).toBe('Okafor');
});

it("turns the day at the family's midnight", async () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T14:59:58Z') });
  await startSyncedApp({ timeZone: 'Asia/Tokyo' });
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-03-01');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(result.current).toBe('2027-03-02');
});

it('pages and filters history, and refreshes it without loading again', async () => {
  await startSyncedApp();
  const childId = await addChild();
  await submit(...Array.from({ length: 120 }, (_, at) => gift(childId, at + 1)));
  await syncNow();
  const loading: boolean[] = [];
  const { result } = renderHook(() => {
    const history = useHistory('jarTransactions', [childId], { filter: (row) => row.amountMinor % 2 === 0 });
    loading.push(history.isLoading);
    return history;
  });
  expect(result.current.isLoading).toBe(true);
  await waitFor(() => expect([result.current.rows.length, result.current.hasMore]).toEqual([50, true]));

  loading.length = 0;
  await act(async () => result.current.loadMore());
  await waitFor(() => expect([result.current.rows.length, result.current.hasMore]).toEqual([60, false]));
  const shown = result.current.rows;
  await act(() => submit(gift(childId, 500)));
  await waitFor(() => expect(result.current.rows[0].amountMinor).toBe(500));
  expect(result.current.rows[1]).toBe(shown[0]);
  expect(loading).not.toContain(true);
});

it("never shows one child's history as another's", async () => {
  await startSyncedApp();
  const [ada, ben] = [await addChild(), await addChild()];
  await submit(gift(ada, 1), gift(ben, 2));
  const { result, rerender } = renderHook((id: string) => useHistory('jarTransactions', [id]), { initialProps: ada });
  await waitFor(() => expect(result.current.rows).toHaveLength(1));
  rerender(ben);
  expect(result.current).toMatchObject({ rows: [], isLoading: true });
  await waitFor(() => expect(result.current.rows).toMatchObject([{ amountMinor: 2 }]));
});
