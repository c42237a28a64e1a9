import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { type Scheme, schemeSchema } from './schemas.js';

const SCHEME_FILE_URL = new URL('../../../data/schemes.json', import.meta.url);

const schemeListSchema = z
  .array(schemeSchema)
  .refine((schemes) => new Set(schemes.map(({ id }) => id)).size === schemes.length, 'Every id must be unique');

export function parseSchemes(content: Uint8Array): Scheme[] {
  const result = schemeListSchema.safeParse(JSON.parse(new TextDecoder().decode(content)));
  if (!result.success) throw new Error(`data/schemes.json is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Reads the file at every call, so that an operator's edit needs no restart. */
export async function readSchemes(): Promise<Scheme[]> {
  return parseSchemes(await readFile(SCHEME_FILE_URL));
}
