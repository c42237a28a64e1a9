export type BinCalendarErrorCode =
  'notCalendar' | 'malformed' | 'invalidDate' | 'unsupportedRule' | 'tooLarge' | 'tooManyOccurrences';

export class BinCalendarError extends Error {
  constructor(
    readonly code: BinCalendarErrorCode,
    /** The title of the offending event, or the parser's message. */
    readonly detail = '',
  ) {
    super(`Bin calendar rejected: code=${code}, detail=${detail}`);
    this.name = 'BinCalendarError';
  }
}
