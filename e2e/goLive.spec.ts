import { execFileSync } from 'node:child_process';

import { emptySchool } from '../server/test/support/school';
import {
  button,
  confirm,
  field,
  fill,
  openModule,
  openTab,
  paste,
  press,
  shown,
  swipeLeft,
  title,
} from './support/actions';
import { expect, phone, test } from './support/test';

async function saveAndTakePassword(page) {
  await press(page, 'Save');
  const password = await page.getByTestId('issued-password').textContent();
  await confirm(page, 'Done');
  return password;
}

test('acceptance 1: a new school’s first student is greeted, and every tab shows its empty state', async ({
  talaan,
  open,
}) => {
  const school = await emptySchool(talaan);
  const admin = await open(school.admin);
  await press(admin, 'Add students');
  await press(admin, 'Add student');
  await fill(admin, { 'Student ID': '0001', 'Last name': 'Peña', 'First name': 'Joy' });
  const password = await saveAndTakePassword(admin);

  const page = await open({ credentials: { schoolCode: school.code, login: '0001', password } }, phone);
  await expect(shown(page, 'Joy')).toBeVisible();
  for (const records of ['grades', 'attendance', 'fees']) {
    await swipeLeft(page);
    await expect(shown(page, `No ${records} for this school year yet`)).toBeInViewport();
  }
  await swipeLeft(page);
  for (const area of ['Health', 'Library', 'Guidance', 'Announcements']) {
    await press(page, new RegExp(`^${area}`));
    await expect(title(page)).toHaveText(area);
    await expect(shown(page, /^No .* for this school year yet$/)).toBeVisible();
    await press(page, 'Back');
  }
});

test('a school is set up through the screens, and a student reads the GPA of pasted, locked scores', async ({
  talaan,
  open,
}) => {
  const command = [
    'dist/server/admin.js',
    'create-school',
    '--code',
    'Rizal',
    '--name',
    'Rizal High',
    '--admin',
    'head',
  ];
  const output = execFileSync(process.execPath, command, {
    env: { ...process.env, ...talaan.settings },
    encoding: 'utf8',
  });
  const as = (login, password) => ({ credentials: { schoolCode: 'rizal', login, password } });
  const admin = await open(as('head', output.trim().split('\n').at(-1)));

  async function nextStep(step) {
    await openModule(admin, 'Home');
    await press(admin, `${step} Next`);
  }
  async function add(label, values) {
    await press(admin, label);
    await fill(admin, values);
  }

  await nextStep('Add a school year');
  await add('Add school year', { Name: '2026-2027', 'First day': '2026-06-08', 'Last day': '2027-03-31' });
  await press(admin, 'Save');
  await expect(shown(admin, 'Jun 8, 2026 – Mar 31, 2027')).toBeVisible();

  await nextStep('Add your teachers and staff');
  await add('Add staff', { Name: 'Teresa Villanueva', Username: 'tvillanueva' });
  await admin.getByRole('checkbox', { name: 'Teacher' }).click();
  const teacherPassword = await saveAndTakePassword(admin);

  await nextStep('Add subjects');
  for (const [Name, Units] of [
    ['Mathematics', '3'],
    ['Music', '1'],
  ]) {
    await add('Add subject', { Name, Code: Name.slice(0, 3), Units });
    await press(admin, 'Save');
    await expect(shown(admin, Name)).toBeVisible();
  }

  await nextStep('Add sections');
  await add('Add section', { 'Grade level': 'Grade 10', Name: 'Narra', Adviser: 'Teresa Villanueva' });
  await press(admin, 'Save');
  for (const name of ['Mathematics', 'Music']) {
    await admin.getByRole('checkbox', { name }).click();
    await admin.getByRole('group', { name }).getByLabel('Teacher').selectOption('Teresa Villanueva');
  }
  await press(admin, 'Save');
  await expect(shown(admin, '2 subjects')).toBeVisible();

  await nextStep('Add students');
  const passwords = {};
  for (const [id, last, first] of [
    ['0002', 'Abad', 'Paolo'],
    ['0001', 'Dela Cruz', 'Niña'],
  ]) {
    await add('Add student', {
      'Student ID': id,
      'Last name': last,
      'First name': first,
      Section: 'Grade 10, Narra',
    });
    passwords[id] = await saveAndTakePassword(admin);
  }

  const teacher = await open(as('tvillanueva', teacherPassword));
  for (const [subject, column] of [
    ['Mathematics', '75\r\n80\r\n'],
    ['Music', 'DELA CRUZ, NINA\t90\nABAD, PAOLO\t70'],
  ]) {
    await openModule(teacher, 'Grades');
    await press(teacher, new RegExp(`^${subject}`));
    await field(teacher, 'Abad, Paolo Q1').click();
    await paste(teacher, column);
    await press(teacher, 'Lock Q1');
    await confirm(teacher, 'Lock');
    await expect(field(teacher, 'Abad, Paolo Q1')).toBeHidden();
  }

  const student = await open(as('0001', passwords['0001']), phone);
  await expect(button(student, /^GPA so far 82.50/)).toBeVisible();
  await openTab(student, 'Grades');
  await expect(student.getByTestId('gpa')).toHaveText('82.50');
});
