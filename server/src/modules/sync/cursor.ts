/** A position in a home's sequence of changes. Clients treat its text, `<epoch>.<version>`, as opaque. */
interface Cursor {
  epoch: string;
  /** A bigint, as node-postgres returns it. */
  version: string;
}

export const CURSOR_PATTERN = /^[0-9a-f-]{36}\.\d{1,15}$/;

export function formatCursor({ epoch, version }: Cursor): string {
  return `${epoch}.${version}`;
}

/** Without `text`, returns a cursor of no epoch. */
export function parseCursor(text = ''): Cursor {
  const [epoch = '', version = '0'] = text.split('.');
  return { epoch, version };
}
