import { readFile } from 'node:fs/promises';

import { pagesOf } from '../server/test/support/files';
import { button, confirm, field, fill, openModule, openTab, press, shown } from './support/actions';
import { seriousViolations } from './support/axe';
import { expect, test } from './support/test';

async function savedPages(page, label) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, label)]);
  return {
    name: download.suggestedFilename(),
    pages: await pagesOf({ content: await readFile(await download.path()) }),
  };
}

test('a year rolls over, and last year’s report card is the same', async ({ school, open }) => {
  const { year, outsider: rey } = school;
  const [math] = await school.setClasses(school.molave, [school.math]);
  await school.enterScores(math, rey, [80, 89, 86, 84]);
  const student = await open(rey);
  await openTab(student, 'Grades');
  const before = await savedPages(student, 'Save report card');
  expect(before).toEqual({
    name: `Report card Ocampo, Rey ${year.label}.pdf`,
    pages: [expect.stringContaining('Mathematics 80 89 86 84 84.75 Passed')],
  });

  const registrar = await open(school.registrar);
  await openModule(registrar, 'School');
  await press(registrar, /^Next school year/);
  await press(registrar, 'Add school year');
  const next = await field(registrar, 'Name').inputValue();
  await press(registrar, 'Save');
  await expect(registrar.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await press(registrar, 'Next');
  await fill(registrar, { Show: 'Grade 10, Narra', 'Next year of Abad, Paolo': 'Staying · Grade 10, Narra' });
  expect(await seriousViolations(registrar)).toEqual([]);
  await press(registrar, 'Next');
  for (const total of ['Moving up: 1', 'Staying: 1', 'Completing or leaving: 1', '2 students']) {
    await expect(shown(registrar, total)).toBeVisible();
  }
  await press(registrar, `Set up ${next}`);
  await confirm(registrar, `Set up ${next}`);
  await expect(shown(registrar, `${next} is set up. There is nothing more to add.`)).toBeVisible();
  await press(registrar, 'Set active');
  await confirm(registrar, 'Set active');
  await expect(button(registrar, /^Next school year/)).toBeVisible();

  await student.reload();
  await expect(shown(student, 'Grade 10, Narra')).toBeVisible();
  await fill(student, { 'School year': year.label });
  expect(await savedPages(student, 'Save report card')).toEqual(before);

  await openModule(registrar, 'Grades');
  await fill(registrar, { 'School year': year.label });
  expect((await savedPages(registrar, 'Report cards · Grade 9, Molave')).pages).toEqual(before.pages);
});
