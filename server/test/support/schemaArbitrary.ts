import fc from 'fast-check';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minItems?: number;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  exclusiveMinimum?: number;
  maximum?: number;
}

export interface ArbitraryOptions {
  components: Record<string, JsonSchema>;
  /** Existing ids and file URLs, so that requests reach past their lookups. */
  knownValues: string[];
  /** Replaces about one value in twenty with one that ignores its schema. */
  isCorrupted: boolean;
}

const EDGE_VALUES = [
  '',
  ' ',
  '\0',
  '\ud800',
  "'; --",
  '%',
  '\\',
  '__proto__',
  '0000-01-01T00:00:00Z',
  1e308,
  -1,
  2 ** 53,
];
const corruptValue = fc.oneof(fc.constantFrom<unknown>(...EDGE_VALUES), fc.jsonValue({ maxDepth: 2 }));
const timestamp = fc
  .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createStringArbitrary(schema: JsonSchema, { knownValues }: ArbitraryOptions): fc.Arbitrary<string> {
  const { format, pattern, minLength, maxLength } = schema;
  if (format === 'uuid')
    return fc.oneof(fc.uuid(), fc.constantFrom(...knownValues.filter((value) => value.length === 36)));
  if (format === 'email') return fc.emailAddress();
  if (format === 'date') return timestamp.map((text) => text.slice(0, 10));
  if (format === 'date-time') return timestamp;
  if (format === 'time') return timestamp.map((text) => text.slice(11, 16));
  if (!pattern)
    return fc.oneof(fc.string({ minLength, maxLength }), fc.string({ unit: 'binary', minLength, maxLength }));
  const matchingValues = knownValues.filter((value) => new RegExp(pattern).test(value));
  return fc.oneof(fc.stringMatching(new RegExp(pattern)), ...matchingValues.map((value) => fc.constant(value)));
}

function createValidArbitrary(schema: JsonSchema, options: ArbitraryOptions): fc.Arbitrary<unknown> {
  const createChild = (child: JsonSchema) => createArbitrary(child, options);
  const alternatives = schema.anyOf ?? schema.oneOf;
  const min = schema.minimum ?? schema.exclusiveMinimum;
  if (schema.$ref) return createValidArbitrary(options.components[schema.$ref.split('/').at(-1)!]!, options);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (alternatives) return fc.oneof(...alternatives.map(createChild));
  if (Array.isArray(schema.type)) return fc.oneof(...schema.type.map((type) => createChild({ ...schema, type })));

  switch (schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {}).map(([name, child]) => [name, createChild(child)]);
      return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createChild(schema.items ?? {}), { minLength: schema.minItems, maxLength: 4 });
    case 'string':
      return createStringArbitrary(schema, options);
    case 'integer':
      return fc.integer({ min, max: schema.maximum });
    case 'number':
      return fc.double({ min, max: schema.maximum, noNaN: true, noDefaultInfinity: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`No arbitrary for the schema ${JSON.stringify(schema)}`);
  }
}

/** Generates values for a schema of the OpenAPI document. */
export function createArbitrary(schema: JsonSchema, options: ArbitraryOptions): fc.Arbitrary<unknown> {
  const valid = createValidArbitrary(schema, options);
  return options.isCorrupted ? fc.oneof({ arbitrary: valid, weight: 19 }, corruptValue) : valid;
}
