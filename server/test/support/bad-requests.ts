import * as fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const SAMPLES_PER_INPUT = 4;
const NESTING_DEPTH = 20_000;

const badText = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      '',
      ' ',
      'a\0b',
      '\ud800',
      "'; drop table leads; --",
      '../../crm.sqlite',
      '__proto__',
      'constructor',
      'a\r\nSet-Cookie: b',
      '-1',
      '1e999',
      '2031-02-30',
      '0000-01-01',
      '9999-12-31T23:59:59-23:59',
      '25:61',
      'x'.repeat(3000),
      UNKNOWN_ID,
    ),
  },
  fc.string({ unit: 'binary' }),
);

const badValue = fc.oneof(
  badText,
  fc.constantFrom(null, true, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], [null], {}, { toString: 1 }),
  fc.jsonValue({ maxDepth: 2 }),
);

const badCursor = fc
  .record({
    position: fc.oneof(fc.constant(0), badValue),
    commit: fc.record({
      changeNumber: fc.maxSafeNat(),
      nonce: fc.oneof(fc.constant('ab'), badValue),
    }),
    backfill: fc.oneof(fc.constant(null), badValue),
  })
  .map((cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url'));

export const MALFORMED_BODIES = ['{"title":', 'null', '[]', Buffer.from([0xff, 0xfe])];

const TEXT_BY_FORMAT = { uuid: UNKNOWN_ID, email: 'asha@example.com', date: '2031-05-01' };

/** A value of the right type, so that a request gets past validation of its other fields. */
function buildPlausibleValue(schema) {
  const { type, format, properties = {}, required = [], ...rest } = schema.anyOf?.[0] ?? schema;
  if (rest.enum) return rest.enum[0];
  if (type === 'array') return [buildPlausibleValue(rest.items ?? {})];
  if (type === 'object') {
    return Object.fromEntries(
      required.map((name) => [name, buildPlausibleValue(properties[name])]),
    );
  }
  return (
    { number: 1, integer: 1, boolean: true }[type] ?? TEXT_BY_FORMAT[format] ?? 'plausible text'
  );
}

/** `values`, with one of `names` set to a value of `valueArbitrary`. */
function corruptOneField(values, names, valueArbitrary) {
  return fc
    .tuple(fc.constantFrom('unknownField', ...names), valueArbitrary)
    .map(([name, value]) => ({ ...values, [name]: value }));
}

function buildBodyArbitrary(values, names) {
  const deepValue = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
  return corruptOneField(values, names, fc.option(badValue, { nil: 'DEEP', freq: 20 })).map(
    (body) => JSON.stringify(body).replace('"DEEP"', deepValue),
  );
}

/** Seeded requests for one OpenAPI `operation`, each with one bad id, query parameter or field. */
export async function generateBadRequests({ path, operation, validId = UNKNOWN_ID, validValues }) {
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const fieldNames = Object.keys(bodySchema?.properties ?? {});
  const values = validValues ?? (bodySchema ? buildPlausibleValue(bodySchema) : {});
  const parameters = operation.parameters.filter((parameter) => parameter.in === 'query');
  const parameterNames = parameters.map(({ name }) => name);
  const query = Object.fromEntries(
    parameters
      .filter(({ required }) => required)
      .map(({ name, schema }) => [name, buildPlausibleValue(schema)]),
  );

  const sampleParts = (arbitraries, numRuns) =>
    fc.sample(fc.noBias(fc.record(arbitraries)), { numRuns, seed: path.length });
  const badSegment = badText.map((text) => encodeURIComponent(text.toWellFormed()));
  const badParts = [
    ...(await sampleParts(
      { id: fc.option(badSegment, { nil: '%E0%A4%A' }) },
      path.includes(':') ? SAMPLES_PER_INPUT : 0,
    )),
    ...(await sampleParts(
      { query: corruptOneField(query, parameterNames, fc.oneof(badText, badCursor)) },
      parameters.length * SAMPLES_PER_INPUT,
    )),
    ...(await sampleParts(
      { body: buildBodyArbitrary(values, fieldNames) },
      1 + fieldNames.length * SAMPLES_PER_INPUT,
    )),
    ...MALFORMED_BODIES.map((body) => ({ body })),
  ];
  return badParts.map((badPart) => {
    const request = { id: validId, query, body: JSON.stringify(values), ...badPart };
    const url = `${path.replaceAll(/:[^/]+/g, () => request.id)}?${new URLSearchParams(request.query)}`;
    return { url, body: request.body };
  });
}
