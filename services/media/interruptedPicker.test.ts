import { createTestDatabase } from '@/test/support/testDatabase';

import { runRecoverablePicker, takeInterruptedOrigin } from './interruptedPicker';

const ORIGIN = { pathname: '/documents/new', params: {}, draft: { title: 'Sofa' } };

it('recovers the draft of a picker that never returned, once', async () => {
  const { keyValues } = await createTestDatabase();
  await new Promise<void>((reportOpened) => {
    void runRecoverablePicker(keyValues, ORIGIN, () => new Promise(() => reportOpened()));
  });
  expect([await takeInterruptedOrigin(keyValues), await takeInterruptedOrigin(keyValues)]).toEqual([ORIGIN, null]);
});

it('keeps no draft after the picker has returned', async () => {
  const { keyValues } = await createTestDatabase();
  await runRecoverablePicker(keyValues, ORIGIN, async () => []);
  expect(await takeInterruptedOrigin(keyValues)).toBeNull();
});
