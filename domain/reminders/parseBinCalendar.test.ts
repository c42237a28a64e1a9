import { groupCollectionsByBin } from './binGroups';
import { parseBinCalendar } from './parseBinCalendar';

const OPTIONS = { timeZone: 'Europe/Berlin', startDate: '2027-01-01', endDate: '2027-12-31' };

function buildCalendar(...events: string[][]) {
  const lines = events.flatMap((properties) => ['BEGIN:VEVENT', ...properties, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR'].join('\r\n');
}

function listDates(properties: string[], options = {}) {
  const text = buildCalendar(['SUMMARY:Paper', ...properties]);
  return parseBinCalendar(text, { ...OPTIONS, ...options }).map(({ date }) => date.slice(5));
}

function getErrorCode(text: string) {
  try {
    return parseBinCalendar(text, OPTIONS);
  } catch (error) {
    return error.code;
  }
}

describe('start dates', () => {
  test.each([
    ['an all-day date', 'DTSTART;VALUE=DATE:20270105'],
    ['a date without VALUE=DATE', 'DTSTART:20270105'],
    ['a time despite VALUE=DATE', 'DTSTART;VALUE=DATE:20270105T060000'],
    ['a floating time', 'DTSTART:20270105T233000'],
    ['local midnight written in UTC', 'DTSTART:20270104T230000Z'],
    ['a time in another zone', 'DTSTART;TZID=America/New_York:20270104T200000'],
    ['a Windows zone name', 'DTSTART;TZID="W. Europe Standard Time":20270105T000000'],
    ['an all-day date with a zone', 'DTSTART;TZID=Asia/Tokyo;VALUE=DATE:20270105'],
    ['ISO punctuation', 'DTSTART:2027-01-05T06:00'],
    ['lower case and spaces', 'dtstart;value=date: 20270105 '],
  ])('%s gives the local date', (_name, line) => {
    expect(listDates([line])).toEqual(['01-05']);
  });

  test('both ends of the range are inclusive', () => {
    const range = { startDate: '2027-01-12', endDate: '2027-01-19' };
    expect(listDates(['DTSTART:20270105', 'RRULE:FREQ=WEEKLY'], range)).toEqual(['01-12', '01-19']);
  });
});

describe('rules', () => {
  test.each([
    ['two weekdays', 'FREQ=WEEKLY;BYDAY=TU,FR;COUNT=3', ['01-05', '01-08', '01-12']],
    ['an interval', 'FREQ=WEEKLY;INTERVAL=3;UNTIL=20270216', ['01-05', '01-26', '02-16']],
    ['the first Tuesday', 'FREQ=MONTHLY;BYDAY=1TU;COUNT=3', ['01-05', '02-02', '03-02']],
    ['BYSETPOS', 'FREQ=MONTHLY;BYDAY=TU;BYSETPOS=1;COUNT=2', ['01-05', '02-02']],
    ['a season', 'FREQ=WEEKLY;INTERVAL=2;BYMONTH=4', ['04-13', '04-27']],
    ['a monthly interval within a season', 'FREQ=MONTHLY;INTERVAL=2;BYMONTH=4,5,6,7', ['05-05', '07-05']],
    ['the last day of two months', 'FREQ=YEARLY;BYMONTH=2,3;BYMONTHDAY=-1', ['02-28', '03-31']],
    ['every 14 days', 'FREQ=DAILY;INTERVAL=14;COUNT=2', ['01-05', '01-19']],
    ['lower case and a trailing semicolon', 'freq=weekly;count=2;', ['01-05', '01-12']],
    ['a filter that matches no date', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', []],
  ])('expands %s', (_name, rule, expected) => {
    expect(listDates(['DTSTART;VALUE=DATE:20270105', `RRULE:${rule}`])).toEqual(expected);
  });

  test('UNTIL as a date includes a timed collection on that date', () => {
    expect(listDates(['DTSTART:20270105T070000', 'RRULE:FREQ=WEEKLY;UNTIL=20270112'])).toEqual(['01-05', '01-12']);
  });

  test('UNTIL in UTC excludes a collection later on that date', () => {
    const lines = ['DTSTART;TZID=America/Chicago:20270105T070000', 'RRULE:FREQ=WEEKLY;UNTIL=20270112T055959Z'];
    expect(listDates(lines, { timeZone: 'America/Chicago' })).toEqual(['01-05']);
  });

  test('EXDATE removes dates in any notation, the first one included', () => {
    const exclusions = ['EXDATE:20270105,20270112', 'EXDATE:20270119T060000Z', 'EXDATE:'];
    expect(listDates(['DTSTART:20270105T070000', 'RRULE:FREQ=WEEKLY;COUNT=4', ...exclusions])).toEqual(['01-26']);
  });

  test('RDATE adds dates to the start', () => {
    const additions = ['RDATE;VALUE=DATE:20270301', 'RDATE;VALUE=PERIOD:20270201T060000Z/PT1H'];
    expect(listDates(['DTSTART:20270105', ...additions])).toEqual(['01-05', '02-01', '03-01']);
  });

  test('an override moves or cancels a date of its own event only', () => {
    const text = buildCalendar(
      ['UID:a', 'SUMMARY:Paper', 'RECURRENCE-ID:20270105', 'DTSTART:20270106'],
      ['UID:a', 'SUMMARY:Paper', 'RECURRENCE-ID:20270112', 'DTSTART:20270112', 'STATUS:CANCELLED'],
      ['UID:a', 'SUMMARY:Paper', 'DTSTART:20270105', 'RRULE:FREQ=WEEKLY;COUNT=2'],
      ['UID:b', 'SUMMARY:Glass', 'DTSTART:20270105'],
    );
    expect(parseBinCalendar(text, OPTIONS)).toEqual([
      { date: '2027-01-05', title: 'Glass' },
      { date: '2027-01-06', title: 'Paper' },
    ]);
  });
});

describe('file forms', () => {
  const text = buildCalendar(['SUMMARY;LANGUAGE=de:Papier\\, Pap', ' pe', 'DTSTART:20270105']);

  test.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['LF line endings', text.replaceAll('\r\n', '\n')],
    ['CR line endings', text.replaceAll('\r\n', '\r')],
    ['empty lines', text.replaceAll('\r\n', '\r\n\r\n')],
    ['a line without a property name', text.replace('DTSTART', 'LOCATION:Main\r\nStreet 4\r\nDTSTART')],
    ['an alarm with its own summary', text.replace('SUMMARY', 'BEGIN:VALARM\r\nSUMMARY:x\r\nEND:VALARM\r\nSUMMARY')],
    ['two concatenated copies', `${text}\r\n${text}`],
  ])('reads a file with %s', (_name, variant) => {
    expect(parseBinCalendar(variant, OPTIONS)).toEqual([{ date: '2027-01-05', title: 'Papier, Pappe' }]);
  });

  test.each([
    ['notCalendar', '<html>Not found</html>'],
    ['malformed', text.slice(0, -25)],
    ['invalidDate', buildCalendar(['DTSTART:20270231'])],
    ['unsupportedRule', buildCalendar(['DTSTART:20270105', 'RRULE:FREQ=SECONDLY'])],
    ['tooLarge', text.padEnd(2 * 1024 * 1024 + 1)],
    [
      'tooManyOccurrences',
      buildCalendar(...[...'abcdef'].map((name) => [`SUMMARY:${name}`, 'DTSTART:20270101', 'RRULE:FREQ=DAILY'])),
    ],
  ])('rejects a file with code %s', (code, variant) => {
    expect(getErrorCode(variant)).toBe(code);
  });
});

test('titles that differ only by their date form one bin', () => {
  const collections = [
    { date: '2027-01-05', title: 'Biotonne am 05.01.2027' },
    { date: '2027-01-06', title: 'Bin 240 l' },
    { date: '2027-01-19', title: 'Biotonne (2027-01-19)' },
    { date: '2027-01-20', title: '' },
  ];
  expect(groupCollectionsByBin(collections, 'Unnamed')).toEqual([
    { name: 'Biotonne', dates: ['2027-01-05', '2027-01-19'] },
    { name: 'Bin 240 l', dates: ['2027-01-06'] },
    { name: 'Unnamed', dates: ['2027-01-20'] },
  ]);
});
