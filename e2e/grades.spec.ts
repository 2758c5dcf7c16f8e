import { gradesApi } from '@talaan/core/grades/api';

import {
  button,
  confirm,
  field,
  fill,
  openModule,
  openTab,
  paste,
  press,
  pullDown,
  shown,
  title,
} from './support/actions';
import { expect, test } from './support/test';

test('acceptance 3: drafts stay hidden, and locked scores give a GPA of 82.50', async ({ school, open }) => {
  const teacher = await open(school.teacher);
  async function enter(quarters, finish) {
    for (const [subject, score] of [
      ['Mathematics', '80'],
      ['Music', '90'],
    ]) {
      await openModule(teacher, 'Grades');
      await press(teacher, new RegExp(`^${subject}`));
      for (const quarter of quarters) {
        await fill(teacher, { [`Dela Cruz, Niña ${quarter}`]: score });
        await finish(quarter);
      }
    }
  }

  await enter(['Q1'], async () => {
    await press(teacher, 'Save');
    await expect(button(teacher, 'Save')).toBeDisabled();
  });
  const student = await open(school.student);
  await openTab(student, 'Grades');
  await expect(shown(student, 'No grades for this school year yet')).toBeVisible();

  await enter(['Q1', 'Q2', 'Q3', 'Q4'], async (quarter) => {
    await press(teacher, `Lock ${quarter}`);
    await confirm(teacher, 'Lock');
    await expect(field(teacher, `Dela Cruz, Niña ${quarter}`)).toBeHidden();
  });
  await pullDown(student);
  await expect(student.getByTestId('gpa')).toHaveText('82.50');
  await expect(shown(student, 'GPA')).toBeVisible();
  await expect(shown(student, 'Passed')).toHaveCount(2);
});

test('acceptance 4: a locked grade’s form is read-only, until the admin unlocks it with a reason', async ({
  school,
  open,
}) => {
  const teacher = await open(school.teacher);
  await teacher.getByRole('searchbox').fill('nina');
  await teacher.keyboard.press('Enter');
  await press(teacher, 'Mathematics Q1');
  await fill(teacher, { Score: '85,5' });
  await press(teacher, 'Save');
  await expect(shown(teacher, '“85,5” is not a number')).toBeVisible();
  await fill(teacher, { Score: '85.5' });
  await press(teacher, 'Lock');
  await confirm(teacher, 'Lock');
  await expect(field(teacher, 'Score')).not.toBeEditable();
  await expect(field(teacher, 'Score')).toHaveValue('85.5');
  await expect(button(teacher, /^(Save|Delete|Unlock)$/)).toHaveCount(0);

  const admin = await open(school.admin);
  await admin.goto(teacher.url());
  await press(admin, 'Unlock');
  await fill(admin, { Reason: 'Wrong student' });
  await confirm(admin, 'Unlock');
  await openModule(admin, 'Audit log');
  await expect(admin.getByRole('listitem').first()).toContainText(
    /Niña Dela Cruz.*Unlocked.*Mathematics.*Wrong student/,
  );

  await press(teacher, 'Refresh');
  await press(teacher, 'Delete');
  await confirm(teacher, 'Delete');
  await expect(button(teacher, 'Mathematics Q1')).toBeVisible();
});

test('the class sheet keeps a mistyped score, marks unmatched lines, and shows a rival’s score', async ({
  school,
  open,
}) => {
  const classId = school.mathClass.id;
  const page = await open(school.teacher);
  await page.goto(`/grades/classes/${classId}`);
  await field(page, 'Abad, Paolo Q1').click();
  await page.keyboard.type('8o\n91');
  await press(page, 'Save');
  await expect(shown(page, '“8o” is not a number')).toBeVisible();
  await expect(field(page, 'Abad, Paolo Q1')).toBeFocused();

  await paste(page, 'Abad, Paolo\t80\nReyes, Ana\t99');
  await expect(shown(page, '“Reyes, Ana 99” fits no student in this class')).toBeVisible();
  await openModule(page, 'Home');
  await confirm(page, 'Keep editing');
  await expect(title(page)).toHaveText('Mathematics');

  await school.enterScores(school.mathClass, school.student, [88], { lock: false });
  const stored = async () =>
    (await school.teacher.call(gradesApi.sheet, { classId })).rows.map(({ grades }) => grades[0]?.score);
  await press(page, 'Save');
  await expect(shown(page, 'Now saved: 88')).toBeVisible();
  expect(await stored()).toEqual([undefined, 8800]);
  await press(page, 'Save');
  await expect.poll(stored).toEqual([8000, 9100]);
});
