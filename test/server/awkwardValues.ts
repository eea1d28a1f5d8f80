import fc from 'fast-check';

/** The part of JSON Schema that /openapi.json uses. */
export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  oneOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

/** Values that work, by the name of their field, so that a request gets past the first check. */
export type SoundValues = Record<string, unknown>;

const TEXTS = [
  ...['', ' ', 'a\0b', 'half \ud83c', '🚌\u202e\r\n', "'; --", '%_\\', '%E0%A4%A', '__proto__'],
  ...['0', '-1', '1e308', '2147483648', '90,180', '-90,-180;stop;\0', '-180,-90,180,90'],
];

const TEXTS_BY_FORMAT: Record<string, string[] | undefined> = {
  'date-time': [
    '0000-01-01T00:00:00+23:59',
    '0099-12-31T23:45:00Z',
    '1969-12-31T23:59:59.999999999Z',
    '2027-03-28T02:30:00+01:00',
    '9999-12-31T23:59:59-23:59',
  ],
  date: ['0000-01-01', '9999-12-01'],
  uuid: ['00000000-0000-0000-0000-000000000000', 'ABCDEF01-2345-4678-9ABC-DEF012345678'],
  uri: ['a:', 'https://localhost/linked-accounts/callback?state=%00&code=%ED%A0%BC'],
};

function ofType(type: string, schema: JsonSchema, sound: SoundValues): fc.Arbitrary<unknown> {
  const { minimum = -Number.MAX_VALUE, maximum = Number.MAX_VALUE, maxLength = 3000 } = schema;

  switch (type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field], _, all) => {
        const awkward = awkwardValues(field, sound);
        // About one field at a time is awkward, so that the others let it through.
        const working = { arbitrary: fc.constant(sound[name]), weight: all.length };
        return [name, name in sound ? fc.oneof(working, awkward) : awkward] as const;
      });
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(awkwardValues(schema.items ?? {}, sound), { maxLength: 2 });
    case 'string':
      return fc.constantFrom(
        ...(TEXTS_BY_FORMAT[schema.format ?? ''] ?? [...TEXTS, 'x'.repeat(maxLength)]),
      );
    case 'integer':
    case 'number':
      return fc.constantFrom(minimum, maximum, 1, Math.min(maximum, 2 ** 31));
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Values of the right type, at the edges of what a database or a date library takes. */
export function awkwardValues(schema: JsonSchema, sound: SoundValues): fc.Arbitrary<unknown> {
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const choices =
    (schema.oneOf ?? schema.anyOf)?.map(choice => awkwardValues(choice, sound)) ??
    [schema.type ?? 'string'].flat().map(type => ofType(type, schema, sound));
  return fc.oneof(...choices);
}
