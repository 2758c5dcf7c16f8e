import { requestOf } from '@talaan/core/api/endpoint';
import { yearsApi } from '@talaan/core/school/api';

import { access, endpointOf } from '../../server/test/support/access';
import { changed, oddChanges, oddFiles } from './support/oddValues';
import { expect, test } from './support/test';

const EVENT_STREAM = 'text/event-stream';

/** Every other route takes a valid request, and who may send it, from the access table. */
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

  async function subscribe({ token }, endpoint, sent) {
    const headers = { accept: EVENT_STREAM, authorization: `Bearer ${token}` };
    const response = await fetch(server.origin + requestOf(endpoint, sent).url, { headers });
    await response.body.cancel();
    return response;
  }

  let school = await site.addSchool(server);
  const faults = [];

  for (const { method, path, ...operation } of operations) {
    const route = `${method} ${path}`;
    const rule = access[route] === 'public' ? publicRule : access[route];
    const endpoint = endpointOf(route);
    const send = JSON.stringify(operation).includes(EVENT_STREAM)
      ? subscribe
      : (who, ...call) => who.send(...call);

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

    await school.admin.call(yearsApi.activate, { id: school.year.id });
    let { who, sent } = await nextRequest();
    const statuses = new Set();
    const ids = [school.outsider.id, school.lastYear.id, school.molave.id];
    const unchanged = { path: ['unknownField'], value: 1 };
    const files = sent.file ? await oddFiles(sent.file) : [];
    const changes = [
      unchanged,
      ...oddChanges(inputSchemaOf(operation), sent, ids),
      ...files.map((value) => ({ path: ['file'], value })),
    ];
    const preview = access[`${route}/preview`] && endpointOf(`${route}/preview`);

    for (const change of changes) {
      const inAddress = operation.parameters?.some(({ name }) => name === change.path[0]);
      if (inAddress && !String(change.value).isWellFormed()) continue;
      const request = changed(sent, change);
      // A file is imported only as it was previewed.
      if (preview && files.includes(change.value))
        request.revision = (await who.send(preview, request)).body.revision;
      const { status } = await send(who, endpoint, request);
      statuses.add(status);
      if (status >= 500) faults.push(`${route} gave ${status} for ${JSON.stringify(change).slice(0, 100)}`);
      if (status === 200 && method !== 'GET') ({ who, sent } = await nextRequest());
    }
    if (rule !== publicRule && !statuses.has(200)) faults.push(`${route} gave only ${[...statuses]}`);
  }

  expect([...faults, ...new Set(server.log.filter((line) => line.includes('failed')))]).toEqual([]);
});
