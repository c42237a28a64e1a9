import { z } from 'zod';

export const errorSchema = z.object({ code: z.string(), message: z.string() }).meta({ id: 'ErrorResponse' });

/** An error that the client receives as `{ code, message }`. `code` is stable; `message` is for developers. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function createBodySizeError(maxBytes: number): HttpError {
  return new HttpError(413, 'payload_too_large', `The request body exceeds the limit of ${maxBytes} bytes`);
}

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map((issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`)
    .join('; ');
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(400, 'invalid_request', describeIssues(result.error));
  return result.data;
}
