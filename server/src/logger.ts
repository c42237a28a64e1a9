import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Level, type Logger, pino } from 'pino';

/** Keeps only the fields that cannot hold residents' data: Drizzle and pg attach query parameters and row values. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
