import { readdir } from 'node:fs/promises';

import { changed, oddChanges } from './support/oddValues';
import { expect, test } from './support/test';

/** The access test's table, which has a valid request and its sender for every route that needs a token. */
async function readAccessTable() {
  const folder = new URL('../../server/test/access/', import.meta.url);
  const files = await Promise.all((await readdir(folder)).map((file) => import(folder + file)));
  return Object.assign({}, ...files.map((file) => file.default));
}

const publicRule = {
  may: ['outsider'],
  sends: ({ outsider }) => ({ ...outsider.credentials, code: 'AAAAA-AAAAA' }),
};

function inputSchemaOf({ parameters = [], requestBody }) {
  const [body] = Object.values(requestBody?.content ?? {});
  const named = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
  return { properties: { ...named, ...body?.schema.properties } };
}

test('no request made from the OpenAPI document gives a 500', async ({ site, mail }) => {
  test.slow();
  const server = await site.start({ SMTP_URL: mail.url });
  const access = await readAccessTable();
  const { paths } = await (await fetch(`${server.origin}/api/v1/openapi.json`)).json();
  // Reads go last, to meet the odd records that the writes leave.
  const operations = Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        ...operation,
        path,
        method: method.toUpperCase(),
      })),
    )
    .sort((one, other) => (one.method === 'GET') - (other.method === 'GET'));

  let school = await site.addSchool(server);
  const faults = [];

  for (const { method, path, ...operation } of operations) {
    const route = `${method} ${path}`;
    const rule = access[route] === 'public' ? publicRule : access[route];
    const endpoint = { method, path: path.replace(/{(\w+)}/g, ':$1') };

    async function validRequest() {
      const sender = school[rule.may[0]];
      const who = rule.endsSession ? await school.signIn(sender.credentials) : sender;
      return { who, sent: (await rule.sends?.(school, who)) ?? {} };
    }
    // An odd record, such as a year that runs until 2199, can leave no room for a valid one.
    const nextRequest = () =>
      validRequest().catch(async () => {
        school = await site.addSchool(server);
        return validRequest();
      });

    let { who, sent } = await nextRequest();
    const statuses = new Set();
    const ids = [school.outsider.id, school.lastYear.id, school.molave.id];
    const unchanged = { path: ['unknownField'], value: 1 };
    for (const change of [unchanged, ...oddChanges(inputSchemaOf(operation), sent, ids)]) {
      const inAddress = operation.parameters?.some(({ name }) => name === change.path[0]);
      if (inAddress && !String(change.value).isWellFormed()) continue;
      const { status } = await who.send(endpoint, changed(sent, change));
      statuses.add(status);
      if (status >= 500) faults.push(`${route} gave ${status} for ${JSON.stringify(change).slice(0, 100)}`);
      if (status === 200 && method !== 'GET') ({ who, sent } = await nextRequest());
    }
    if (rule !== publicRule && !statuses.has(200)) faults.push(`${route} gave only ${[...statuses]}`);
  }

  expect([...faults, ...new Set(server.log.filter((line) => line.includes('failed')))]).toEqual([]);
});
