import { buildRecord } from '@/test/support/recordFactories';

import { listStarterReminders } from './starterReminders';

const boiler = buildRecord('fixture', { kind: 'boiler', roomId: 'utility' });

test("a home with a boiler is offered a yearly service in the boiler's room", () => {
  expect(listStarterReminders([boiler], [])).toMatchObject([
    { title: 'Boiler service', repeat: 'yearly', roomId: 'utility' },
    { title: 'Test smoke alarms' },
  ]);
});

test('a task that is already planned under another title is not offered', () => {
  const reminder = buildRecord('reminder', { title: 'Annual BOILER check', repeat: 'yearly' });
  expect(listStarterReminders([boiler], [reminder])).toMatchObject([{ title: 'Test smoke alarms' }]);
});
