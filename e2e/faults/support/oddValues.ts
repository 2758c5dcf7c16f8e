const NOBODYS_ID = '7b0f6a52-3c1d-4e8f-9a26-5d4c3b2a1f00';

const textsByFormat = {
  date: ['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31'],
  'date-time': ['2027-02-30T25:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
};

/** Values to try in place of a valid one. Many pass the schema, since only those reach the database. */
function oddValues(schema, valid, ids) {
  const { type, format, pattern, minimum = 0, maximum = 2 ** 31, maxLength = 10_000 } = schema;
  if (schema.enum) return [schema.enum[0], schema.enum.at(-1), 'constructor'];
  if (format === 'uuid') return [1, '\0', NOBODYS_ID, ...ids];
  if (type === 'integer' || type === 'number')
    return ['one', minimum, maximum, -1, 0, 1.5, 2 ** 15, 2 ** 31, 1e308];
  if (type === 'boolean') return ['yes', true, false];
  if (type === 'array') return [{}, [], [null], [valid, valid].flat()];
  if (type === 'object') return [[], {}];
  if (type !== 'string') return [];
  if (format in textsByFormat) return [1, ...textsByFormat[format]];

  // Digits that keep a month's or a time's shape, but not its sense.
  const reshaped = pattern
    ? ['0', '9'].map((digit) =>
        String(valid ?? '00:00').replace(/^\d+/, (digits) => digit.repeat(digits.length)),
      )
    : [];
  const longest = 'İ'.repeat(Math.min(maxLength, 10_000));
  return [1, ' ', 'a\0b', '\ud800', '__proto__', `=😀%_\\'"{$1}`, longest, ...reshaped];
}

/** Each place in a request that a JSON Schema names, with each odd value for it. */
export function oddChanges(schema, valid, ids, path = []) {
  const choices = schema.anyOf ?? schema.oneOf ?? [schema];
  const values = [undefined, null, ...choices.flatMap((choice) => oddValues(choice, valid, ids))];
  const parts = choices.flatMap(({ properties = {}, items }) =>
    items ? [[0, items]] : Object.entries(properties),
  );
  return [
    ...(path.length ? [...new Set(values)].map((value) => ({ path, value })) : []),
    ...parts.flatMap(([key, part]) => oddChanges(part, valid?.[key], ids, [...path, key])),
  ];
}

/** Broken files, and a valid CSV file with each cell of its last row made odd. */
export async function oddFiles(valid) {
  const csv = await valid.text();
  const cells = [...csv.matchAll(/[^,;\n]+(?=[^\n]*$)/g)];
  const withOddCells = cells.flatMap(({ 0: cell, index }) =>
    ['a\0b', '9'.repeat(30), '2/30/2011', 'İ'.repeat(1000)].map(
      (odd) => csv.slice(0, index) + odd + csv.slice(index + cell.length),
    ),
  );
  const falseWorkbooks = ['504b0304', 'd0cf11e0a1b11ae1'].map((start) =>
    Buffer.from(start.padEnd(2000, 'f'), 'hex'),
  );
  return ['', '"', ...falseWorkbooks, ...withOddCells].map((content) => new File([content], valid.name));
}

export function changed(request, { path: [key, ...rest], value }) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(request ?? [])] : { ...request };
  return Object.assign(copy, { [key]: changed(copy[key], { path: rest, value }) });
}
