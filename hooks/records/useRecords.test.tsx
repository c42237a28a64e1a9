import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { HomeDatabaseContext, usePendingRecordIds, useRecordInvalidation, useRecords } from '.';

const WAIT_OPTIONS = { timeout: 30_000 };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function DatabaseProvider({ children }) {
  useRecordInvalidation(database);
  return <HomeDatabaseContext value={database}>{children}</HomeDatabaseContext>;
}

function renderRecordHook(useHook) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <DatabaseProvider>{children}</DatabaseProvider>
    </QueryClientProvider>
  );
  return renderHook(useHook, { wrapper }).result;
}

test('a list shows a record that is written during its first fetch', async () => {
  const result = renderRecordHook(() => useRecords('appliance').data);
  await act(() => database.repositories.appliance.create(buildFields('appliance')));
  await waitFor(() => expect(result.current).toHaveLength(1), WAIT_OPTIONS);
});

test('deleting a room updates the lists of "Whole home"', async () => {
  const room = await database.repositories.room.create(buildFields('room'));
  await database.repositories.appliance.create(buildFields('appliance', { roomId: room.id }));
  const result = renderRecordHook(() => useRecords('appliance', { roomId: null }).data);
  await waitFor(() => expect(result.current).toEqual([]), WAIT_OPTIONS);
  await act(() => database.repositories.room.remove(room.id));
  await waitFor(() => expect(result.current).toHaveLength(1), WAIT_OPTIONS);
});

test('a written record becomes pending', async () => {
  const result = renderRecordHook(usePendingRecordIds);
  const room = await act(() => database.repositories.room.create(buildFields('room')));
  await waitFor(() => expect(result.current.has(room.id)).toBe(true), WAIT_OPTIONS);
});
