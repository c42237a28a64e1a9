import { getNewReminderValues, getValuesForType } from './reminderForm';

const TODAY = '2027-01-12';

test('a new bin reminder repeats weekly', () => {
  expect(getNewReminderValues({}, TODAY)).toMatchObject({ type: 'bin', repeat: 'weekly', repeatInterval: 1 });
});

test.each(['maintenance', 'appointment', 'other'] as const)(
  'changing the type to %s ends the default repeat',
  (type) => {
    expect(getValuesForType(getNewReminderValues({}, TODAY), type)).toMatchObject({ type, repeat: 'none' });
  },
);

test('changing the type to bin applies its defaults', () => {
  const values = getNewReminderValues({ roomId: '3f2b8c1e-5a4d-4e6f-8a7b-9c0d1e2f3a4b' }, TODAY);
  expect(getValuesForType(values, 'bin')).toMatchObject({ time: '07:00', leadMinutes: 720, repeat: 'weekly' });
});

test.each([{ repeat: 'monthly' }, { repeat: 'weekly', repeatInterval: 3 }, { time: '18:30' }] as const)(
  'changing the type keeps the chosen %o',
  (choice) => {
    expect(getValuesForType({ ...getNewReminderValues({}, TODAY), ...choice }, 'other')).toMatchObject(choice);
  },
);

test('a chosen time does not keep the default repeat of the previous type', () => {
  const values = { ...getNewReminderValues({}, TODAY), time: '18:30' };
  expect(getValuesForType(values, 'appointment').repeat).toBe('none');
});
