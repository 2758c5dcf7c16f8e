import { sectionsApi } from '@talaan/core/school/api';

import { emptySchool } from '../server/test/support/school';
import { button, fill, openModule, openStudent, press, shown } from './support/actions';
import { expect, test } from './support/test';

test('a teacher is offered only their own rosters, and is told why another student is closed', async ({
  school,
  open,
}) => {
  const page = await open(school.teacher);
  await openModule(page, 'Students');
  await fill(page, { Section: 'Grade 10, Narra' });
  await expect(button(page, 'Save roster')).toBeVisible();
  await fill(page, { Section: 'Grade 9, Molave' });
  await expect(button(page, 'Save roster')).toBeHidden();
  await press(page, /^Ocampo, Rey/);
  await expect(shown(page, /^This student is not in a section that you advise or teach/)).toBeVisible();
});

test('in a school with no year, the cashier is told whom to ask', async ({ talaan, open }) => {
  const school = await emptySchool(talaan);
  await school.addStudent('Ana', 'Reyes', { issueAccount: false });
  const page = await open(await school.addStaff('cashier', ['cashier']));
  await openStudent(page, 'reyes');
  await expect(
    shown(page, 'There is no school year yet. Ask the registrar or an admin to add one.'),
  ).toBeVisible();
});

test('one of many sections is found by typing, with the keyboard alone', async ({ school, open }) => {
  await Promise.all(
    Array.from({ length: 45 }, (_, index) =>
      school.admin.call(sectionsApi.create, {
        yearId: school.year.id,
        gradeLevel: 'Grade 7',
        name: `Room ${index}`,
      }),
    ),
  );
  const page = await open(school.registrar);
  await openModule(page, 'Students');
  await button(page, 'Section, All sections').press('Enter');
  await expect(page.getByRole('searchbox', { name: 'Type to find' })).toBeFocused();
  await page.keyboard.type('molave\n');
  await expect(page.getByRole('listitem')).toHaveText([/Ocampo, Rey/]);
  await expect(button(page, 'Section, Grade 9, Molave')).toBeFocused();
});
