import { buildRecord } from '@/test/support/recordFactories';

import { answerFromRecords, findMissingFixtureKind } from './answerFromRecords';
import { buildHomeSummary } from './homeSummary';
import { listSuggestions } from './suggestions';

/** Wednesday. */
const now = new Date('2027-01-13T12:00:00.000Z');

function buildRoom(name: string, windowCount: number, fields = {}, doors = []) {
  const windows = Array.from({ length: windowCount }, () => ({ kind: 'window', x: 1, y: 0 }));
  return buildRecord('room', {
    name,
    openings: [...windows, ...doors.map((door) => ({ kind: 'door', ...door }))],
    ...fields,
  });
}

// The door at x = 4 joins the kitchen and the utility room, and both record it.
const kitchen = buildRoom('Kitchen', 2, {}, [
  { x: 4, y: 1 },
  { x: 0, y: 1 },
]);
const utility = buildRoom('Utility', 0, { x: 4, widthM: 2, lengthM: 3, areaM2: 6 }, [{ x: 0, y: 1 }]);
const bedroom = buildRoom("Zoë's bedroom", 3, { floor: 1, widthM: 5, lengthM: 4, areaM2: 20 }, [{ x: 4, y: 1 }]);
const waterMain = buildRecord('fixture', { kind: 'waterMain', roomId: utility.id, note: 'Blue tap' });
const dueAt = '2027-01-15T07:00:00.000Z';

const records = {
  home: buildRecord('home'),
  rooms: [kitchen, utility, bedroom],
  fixtures: [
    waterMain,
    buildRecord('fixture', { kind: 'fuseBox', roomId: kitchen.id }),
    buildRecord('fixture', { kind: 'meter', roomId: kitchen.id, note: 'Electricity, not gas' }),
  ],
  appliances: [
    buildRecord('appliance', { name: 'Dishwasher', warrantyEnd: '2027-01-13', serialNumber: 'SN-1234' }),
    buildRecord('appliance', { name: 'TV', warrantyEnd: '2027-01-12' }),
  ],
  reminders: [buildRecord('reminder', { title: 'Recycling', dueAt, seriesStartAt: dueAt })],
};

const ask = (question: string, overrides = {}) => answerFromRecords(question, { ...records, ...overrides }, now);

test.each([
  ['How many windows?', 'Your home has 5 windows'],
  ['How many windows do I have?', 'Your home has 5 windows'],
  ['  HOW MANY   WINDOWS ARE THERE IN MY HOUSE', 'Your home has 5 windows'],
  ['how many windows does my flat have in total', 'Your home has 5 windows'],
  ['Can you tell me how many windows we have, please?', 'Your home has 5 windows'],
  ["What's the number of windows?", 'Your home has 5 windows'],
  ['How many windows are in the kitchen?', 'Kitchen has 2 windows'],
  ['how many windows in Zoë’s bedroom', "Zoë's bedroom has 3 windows"],
  ['How many windows does the utility have?', 'Utility has no windows'],
  ['How many windows are on the first floor?', 'The first floor has 3 windows'],
  ['how many windows downstairs', 'The ground floor has 2 windows'],
  ['How many doors have we got?', 'Your home has 3 doors'],
  ['How many doors in the kitchen?', 'Kitchen has 2 doors'],
  ['How many rooms are there?', 'Your home has 3 rooms'],
  ['How many rooms on the ground floor?', 'The ground floor has 2 rooms'],
  ['How big is the kitchen?', 'Kitchen is 14.0 m²'],
  ['How big is my home?', 'Your home has 40.0 m²'],
  ['What is the total floor area?', 'Your home has 40.0 m²'],
  ["what's the area of the ground floor", 'The ground floor has 20.0 m²'],
  ['Which room is the biggest?', "Zoë's bedroom, at 20.0 m²"],
  ['Where is the water main?', 'The water main is in the Utility, on the ground floor. Your note: “Blue tap”'],
  ['wheres my stopcock', 'water main is in the Utility'],
  ['Where can I find the stop-tap?', 'water main is in the Utility'],
  ['Do you know where the water main is?', 'water main is in the Utility'],
  ['Where do I turn off the water?', 'water main is in the Utility'],
  ['Where’s the FUSEBOX?', 'fuse box is in the Kitchen'],
  ['Which room is the consumer unit in?', 'fuse box is in the Kitchen'],
  ['Where is the electric meter?', 'meter is in the Kitchen'],
  ['Where is the boiler?', 'You have not recorded the boiler yet'],
  ['Show me the kitchen', 'Kitchen is on the ground floor'],
  ['Is the dishwasher still under warranty?', 'under warranty until 13 January 2027'],
  ['When does the warranty on the tv expire?', 'ended on 12 January 2027'],
  ['When is the next bin day?', 'Friday 15 January: Recycling at 07:00'],
  ["What's coming up?", 'Recycling: Fri 15 Jan, 07:00'],
])('records answer "%s"', (question, expected) => {
  expect(ask(question)?.text).toContain(expected);
});

test.each([
  'How many windows should I replace?',
  'How many windows face south?',
  'How many windows are double glazed?',
  'How many windows are in the garage?',
  'How many windows are in need of cleaning?',
  'How many windows and doors do I have?',
  'How many windows does a typical house have?',
  'How many windows are on the third floor?',
  'How many rooms have windows?',
  'How many bedrooms do I have?',
  'How many doors lead outside?',
  'How big is the kitchen window?',
  'How big should a kitchen be?',
  'What is the area of the kitchen walls?',
  'Where is the gas meter?',
  'Where is the boiler manual?',
  'Where should I put a new boiler?',
  'Where is the outside stopcock?',
  'Why is the water main leaking?',
  'How do I turn off the water main?',
  'Where is the water main? And how do I close it?',
  'Is the fridge under warranty?',
  'When is the next glass bin day?',
  'How many windows 朝南?',
])('the model answers "%s"', (question) => {
  expect(ask(question)).toBeUndefined();
});

test('a room name that two rooms share goes to the model', () => {
  expect(ask('How big is the kitchen?', { rooms: [kitchen, buildRoom('kitchen', 1)] })).toBeUndefined();
});

test("a fixture's answer names its room and itself", () => {
  expect(ask('Where is the water main?')).toMatchObject({ roomId: utility.id, fixtureId: waterMain.id });
});

test('a fixture whose room was deleted names no room', () => {
  expect(ask('Where is the water main?', { rooms: [kitchen] }).roomId).toBeUndefined();
});

test('a home without rooms is not said to have no windows', () => {
  expect(ask('How many windows?', { rooms: [] }).text).toContain('no rooms yet');
});

test('a bin whose time has passed today is not the next bin day', () => {
  const answer = answerFromRecords('next bin day', records, new Date('2027-01-15T15:00:00.000Z'));
  expect(answer.text).toContain('earlier today. The next bin day is Friday 22 January');
});

test('only a fixture that the home lacks is offered for adding', () => {
  expect(findMissingFixtureKind('Where is the boiler?', records)).toBe('boiler');
  expect(findMissingFixtureKind('Where is the water main?', records)).toBeUndefined();
});

test("the chips come from this home's records", () => {
  expect(listSuggestions(records, now)).toEqual([
    'How many windows?',
    'Where is the water main?',
    'When is the next bin day?',
    'How big is my home?',
    'Is the dishwasher under warranty?',
    'Where is the fuse box?',
    'Where is the meter?',
    'Which room is the biggest?',
    "What's coming up?",
  ]);
});

describe('buildHomeSummary', () => {
  const summary = buildHomeSummary(records, now);

  test('carries the computed counts, warranty dates and upcoming reminders', () => {
    expect(summary).toMatchObject({
      totals: { roomCount: 3, windowCount: 5, doorCount: 3, areaM2: 40 },
      appliances: [{ warrantyEnd: '2027-01-13' }, { warrantyEnd: '2027-01-12' }],
      upcomingReminders: [{ date: '2027-01-15', time: '07:00' }, { date: '2027-01-22' }, { date: '2027-01-29' }],
    });
  });

  test('omits the name and address of the home, and serial numbers', () => {
    expect(JSON.stringify(summary)).not.toMatch(/Elm Road|SN-1234/);
  });
});
