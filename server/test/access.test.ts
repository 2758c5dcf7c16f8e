import { beforeAll, expect, test } from 'vitest';

import { apiClient } from '../../dev/server/apiClient';
import { everyone } from './access/people';
import { access, endpointOf } from './support/access';
import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school, otherSchool;
beforeAll(async () => {
  [school, otherSchool] = await Promise.all([workingSchool(talaan), workingSchool(talaan)]);
});

const idsIn = (value) => JSON.stringify(value).match(/[0-9a-f]{8}-[0-9a-f-]{27}/g) ?? [];

test('the table names every route of the OpenAPI document, and no other', async () => {
  const { paths } = await (await fetch(`${talaan.origin}/api/v1/openapi.json`)).json();
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual(Object.keys(access).sort());
});

test.each(Object.entries(access).filter(([, rule]) => rule !== 'public'))('%s', async (route, rule) => {
  const endpoint = endpointOf(route);
  const requestFor = async (who) => (await rule.sends?.(school, who)) ?? {};
  const send = async (home, name, sent) =>
    (rule.endsSession ? await home.signIn(home[name].credentials) : home[name]).send(endpoint, sent);

  for (const token of [
    undefined,
    `${school.id}.${'x'.repeat(43)}`,
    otherSchool.admin.token.replace(otherSchool.id, school.id),
  ]) {
    expect((await apiClient(talaan.origin, token).send(endpoint, { yearId: 'not valid' })).status).toBe(401);
  }

  const statuses = {};
  let refusedRequest;
  for (const name of everyone) {
    const sent = rule.may.includes(name)
      ? await requestFor(school[name])
      : (refusedRequest ??= await requestFor(school[name]));
    statuses[name] = (await send(school, name, sent)).status;
  }
  expect(statuses).toEqual(
    Object.fromEntries(everyone.map((name) => [name, rule.may.includes(name) ? 200 : 403])),
  );

  for (const name of rule.may) {
    const sent = await requestFor(otherSchool[name]);
    const { status, body } = await send(otherSchool, name, sent);
    expect(idsIn(sent).length === 0 || rule.harmless ? [200] : [400, 403, 404], name).toContain(status);
    expect(idsIn(body).filter((id) => idsIn(school).includes(id))).toEqual([]);
  }
});
