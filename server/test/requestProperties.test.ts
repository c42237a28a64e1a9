import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import type { RouteContract } from '../src/http/defineRoute.js';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { residentAuthentication } from '../src/modules/auth/sessions.js';
import { rateLimits } from '../src/modules/rateLimits/tables.js';
import { RECORD_SCHEMAS } from '../src/modules/sync/records/index.js';
import { ROUTES } from '../src/routes.js';
import { buildDraft, sendTestRequest } from './support/companies.js';
import { createPng } from './support/factories.js';
import { type ArbitraryOptions, createArbitrary, type JsonSchema } from './support/schemaArbitrary.js';
import { startTestServer } from './support/testServer.js';

interface Operation {
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  responses: Record<string, unknown>;
}

const RUN_OPTIONS = { seed: Number(process.env.PROPERTY_SEED ?? 1), numRuns: Number(process.env.PROPERTY_RUNS ?? 20) };

const server = await startTestServer({ languageModel: { completeJson: async () => '{"text":"Answer"}' } });
afterAll(server.close);

const png = await createPng();
const contracts = ROUTES.map(({ contract }) => contract);
const document = createOpenApiDocument(contracts) as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
};

/** A resident with a file, a sent request and a draft, and the company of both. */
async function createAccount(isCorrupted: boolean) {
  await server.database.delete(rateLimits);
  const { resident, company, draft: sentRequest, receivedId } = await sendTestRequest(server, png);
  const draft = buildDraft(resident.homeId, company.id);
  await resident.push(draft);
  const fileUrl = await resident.upload(png);
  const knownValues = [company.id, sentRequest.record.id, draft.record.id, receivedId, fileUrl, fileUrl.slice(-36)];
  return { resident, company, options: { components: document.components.schemas, knownValues, isCorrupted } };
}

function formatText(value: unknown) {
  // The round trip through UTF-8 replaces unpaired surrogates, which a URL cannot carry.
  return Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString();
}

function createParameterArbitrary({ parameters = [] }: Operation, location: string, options: ArbitraryOptions) {
  const entries = parameters
    .filter((parameter) => parameter.in === location)
    .map(({ name, schema }) => [name, createArbitrary(schema, options).map(formatText)] as const);
  return fc.record(Object.fromEntries(entries));
}

/** Random bytes, and a PNG that is cut short and continued with random bytes. */
const fileArbitrary = fc
  .tuple(fc.nat(png.length), fc.uint8Array())
  .map(([length, tail]) => Buffer.concat([png.subarray(0, length), tail]));

function createRequestArbitrary(operation: Operation, options: ArbitraryOptions) {
  const [content] = Object.values(operation.requestBody?.content ?? {});
  return fc.record({
    params: createParameterArbitrary(operation, 'path', options),
    query: createParameterArbitrary(operation, 'query', options),
    body: content ? createArbitrary(content.schema, options) : fc.constant(undefined),
    file: fileArbitrary,
  });
}

function hasInput({ body, params, query }: RouteContract) {
  return Boolean(body ?? params ?? query);
}

describe.each([
  ['valid', false],
  ['corrupted', true],
])('%s input generated from the OpenAPI document', (_kind, isCorrupted) => {
  it.each(contracts.filter(hasInput))('gets a documented answer, never a 500, from $method $path', async (contract) => {
    const { resident, company, options } = await createAccount(isCorrupted);
    const api = contract.authentication === residentAuthentication ? resident.api : company.api;
    const operation = document.paths[contract.path]![contract.method]!;

    const property = fc.asyncProperty(
      createRequestArbitrary(operation, options),
      async ({ params, query, body, file }) => {
        await server.database.delete(rateLimits);
        const path = contract.path.replaceAll(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(params[name]!));
        const request = api[contract.method](path).query(query);
        if (contract.isMultipart) {
          const fields = Object.entries(Object(body)).filter(([name]) => name !== '' && name !== 'file');
          for (const [name, value] of fields) request.field(name, formatText(value));
          request.attach('file', file, 'upload');
        } else if (body !== undefined) {
          request.type('json').send(JSON.stringify(body));
        }
        const response = await request;
        // A corrupted path parameter can leave the route.
        expect([...Object.keys(operation.responses), '404']).toContain(String(response.status));
        if (response.ok && response.type === 'application/json') contract.response.schema?.parse(response.body);
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  });

  it('is pushed, and comes back from a pull as valid records', async () => {
    const { resident, options } = await createAccount(isCorrupted);
    const changeArbitrary = createArbitrary({ $ref: 'SyncChange' }, options).map((value) => {
      const { type, record } = Object(value);
      const id = type === 'home' ? resident.homeId : formatText(record?.id ?? '').slice(0, 36);
      return { type: formatText(type ?? '').slice(0, 36), record: { ...record, id, homeId: resident.homeId } };
    });
    const statuses = new Set();
    let cursor: string | undefined;

    const property = fc.asyncProperty(fc.array(changeArbitrary, { size: 'medium' }), async (changes) => {
      for (const { status } of await resident.push(...changes)) statuses.add(status);
      const page = await resident.pull(cursor);
      cursor = page.cursor;
      for (const { type, record } of page.changes) {
        expect(RECORD_SCHEMAS[type as keyof typeof RECORD_SCHEMAS].parse(record)).toEqual(record);
      }
    });
    await fc.assert(property, RUN_OPTIONS);
    expect([...statuses]).toEqual(expect.arrayContaining(['applied', 'rejected']));
  });
});
