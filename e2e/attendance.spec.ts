import { accountsApi } from '@talaan/core/accounts/api';
import { attendanceApi } from '@talaan/core/attendance/api';
import { datesOfMonth, isWeekend } from '@talaan/core/common/calendar';
import { formatTime } from '@talaan/core/common/formats';
import { yearsApi } from '@talaan/core/school/api';

import {
  button,
  field,
  fill,
  openModule,
  openTab,
  press,
  shown,
  signIn,
  swipeLeft,
  title,
} from './support/actions';
import { expect, phone, test } from './support/test';

const choice = (page, name, status) =>
  page.getByRole('radiogroup', { name }).getByRole('radio', { name: status });
const storedRoll = async ({ registrar, narra }, date) =>
  (await registrar.call(attendanceApi.rollCall, { sectionId: narra.id, date })).rows;

function markLastJuly({ registrar, student, lastYear }, marks) {
  const dates = datesOfMonth(`${lastYear.startsOn.slice(0, 4)}-07`);
  return Promise.all(
    marks.map((mark, index) =>
      registrar.call(attendanceApi.mark, { studentId: student.id, date: dates[index], ...mark }),
    ),
  ).then(() => dates[marks.length]);
}

test('acceptance 5: a month of 20 school days shows 89.5% and 1.0 late hours', async ({ school, open }) => {
  // Early in June, this year has had no 20 days yet.
  await school.admin.call(yearsApi.activate, { id: school.lastYear.id });
  const nextDay = await markLastJuly(school, [
    ...Array(15).fill({ timeIn: '07:30' }),
    ...Array(2).fill({ status: 'absent' }),
    { status: 'excused' },
    { status: 'late', lateMinutes: 30 },
  ]);

  const registrar = await open(school.registrar);
  await registrar.goto(`/students/${school.student.id}/attendance`);
  await press(registrar, 'Mark a day');
  await fill(registrar, { Date: nextDay, 'Time in': '08:00', 'Time out': '04:05' });
  await press(registrar, 'Save');
  await expect(shown(registrar, 'The time-out can’t be before the time-in')).toBeVisible();
  await fill(registrar, { 'Time out': '16:05' });
  await press(registrar, 'Save');
  await expect(title(registrar)).toHaveText('Dela Cruz, Niña');

  const student = await open(school.student);
  await press(student, /^Attendance 89.5%/);
  await expect(student.getByTestId('attendance-rate')).toHaveText('89.5%');
  await expect(student.getByTestId('late-hours')).toHaveText('1.0');
  await expect(student.getByTestId('month-counts')).toHaveText(/15Present.*2Late.*2Absent.*1Excused/);
  await expect(student.getByTestId('attendance-day')).toHaveText(/July 20.*Late 30 min.*8:00 AM.*4:05 PM/);
  await press(student, /July 1 · Present/);
  await expect(student.getByTestId('attendance-day')).toHaveText(/July 1\D.*7:30 AM/);

  await openModule(registrar, 'Attendance');
  await press(registrar, 'No-class days');
  await press(registrar, 'Add a no-class day');
  await fill(registrar, { Reason: 'Typhoon', Date: nextDay });
  await press(registrar, 'Save');
  await expect(button(registrar, /^Typhoon/)).toBeVisible();
  await student.reload();
  await expect(student.getByTestId('attendance-rate')).toHaveText('88.9%');
});

test('acceptance 12: the year chosen on Grades is the one shown after a swipe to Attendance', async ({
  school,
  open,
}) => {
  await markLastJuly(school, [{ status: 'present' }, { status: 'absent' }]);
  const page = await open(school.student);
  await openTab(page, 'Grades');
  await expect(title(page)).toHaveText('Grades');
  await fill(page, { 'School year': school.lastYear.label });
  await swipeLeft(page);
  await expect(title(page)).toHaveText('Attendance');
  await expect(field(page, 'School year')).toHaveValue(school.lastYear.id);
  await expect(shown(page, `July ${school.lastYear.startsOn.slice(0, 4)}`)).toBeInViewport();
  await expect(page.getByTestId('attendance-rate')).toHaveText('50.0%');
});

test('from Staff Home, 40 students with two absent are saved in five taps', async ({ school, open }) => {
  await Promise.all(
    Array.from({ length: 38 }, (_, index) =>
      school.addStudent('Ana', `Reyes ${index}`, { sectionId: school.narra.id, issueAccount: false }),
    ),
  );
  const page = await open(school.adviser, phone);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('touchstart', () => (counter.count += 1), true);
    return counter;
  });

  await button(page, /^Roll call: Grade 10, Narra/).tap();
  await choice(page, 'Abad, Paolo', 'Absent').tap();
  await choice(page, 'Reyes 37, Ana', 'Absent').tap();
  await button(page, 'Mark the rest present').tap();
  const saving = page.waitForRequest(
    (request) => request.method() === 'PUT' && request.url().endsWith('/roll-call'),
  );
  await button(page, 'Save 40 students').tap();

  await expect(title(page)).toHaveText(/^Good /);
  expect(await taps.jsonValue()).toEqual({ count: 5 });
  const rows = await storedRoll(school, (await saving).postDataJSON().date);
  expect(rows.filter(({ status }) => status !== 'present')).toMatchObject([
    { lastName: 'Abad', status: 'absent' },
    { lastName: 'Reyes 37', status: 'absent' },
  ]);
});

test('an earlier roll is marked by keyboard, keeps bad minutes, and loses none of a rival’s marks', async ({
  school,
  open,
}) => {
  const date = school.year.startsOn;
  const page = await open(school.teacher);
  await page.goto(`/attendance/sections/${school.narra.id}/${date}`);
  await choice(page, 'Abad, Paolo', 'Present').press('l');
  await expect(choice(page, 'Dela Cruz, Niña', 'Late')).toBeFocused();
  await fill(page, { 'Minutes late: Abad, Paolo': '1o' });
  await expect(shown(page, '“1o” is not a number')).toBeVisible();
  await fill(page, { 'Minutes late: Abad, Paolo': '10' });
  await press(page, 'Mark the rest present');

  const marks = [school.student, school.classmate].map(({ id }) => ({ studentId: id, status: 'absent' }));
  await school.adviser.call(attendanceApi.saveRollCall, { sectionId: school.narra.id, date, marks });
  await press(page, 'Save 2 students');
  await expect(shown(page, 'Now saved: Absent')).toHaveCount(2);
  await press(page, 'Save 1 student');
  await expect(title(page)).toHaveText(/^Good /);
  expect(await storedRoll(school, date)).toMatchObject([
    { status: 'late', lateMinutes: 10 },
    { status: 'absent' },
  ]);
});

test('the gate keeps quick scans apart, says which failed, and sends those again', async ({
  school,
  open,
}) => {
  const { student, classmate, outsider } = school;
  const gate = await open(school.gate);
  await openModule(gate, 'Gate');
  await gate.getByTestId('latest-scan').click();
  await gate.keyboard.type(`${classmate.studentNo}\n404`);
  await gate.keyboard.press('Tab');
  await gate.keyboard.type(`${outsider.studentNo}\n`);
  await expect(gate.getByRole('listitem')).toHaveText([
    /404Not saved · No student/,
    /Rey OcampoTime in/,
    /Paolo AbadTime in/,
  ]);

  await gate.context().setOffline(true);
  await gate.keyboard.type(`${student.studentNo}\n`);
  await expect(gate.getByTestId('latest-scan')).toContainText('Not saved yet');
  const saved = gate.waitForResponse('**/attendance/scans');
  await gate.context().setOffline(false);
  await expect(gate.getByTestId('latest-scan')).toContainText('Niña Dela Cruz');
  const { time } = await (await saved).json();
  await press(gate, 'Back');
  await expect(title(gate)).toHaveText(/^Good /);

  const page = await open(student);
  await openTab(page, 'Attendance');
  await expect(page.getByTestId('attendance-day')).toContainText(`Roll not takenTime in${formatTime(time)}`);
});

test('on a weekend, roll call is offered to the adviser, and the office isn’t told that it is missing', async ({
  school,
  open,
}) => {
  const { adviser, admin, year } = school;
  const weekend = datesOfMonth(year.startsOn.slice(0, 7)).find(isWeekend);
  const json = await admin.call(attendanceApi.progress, { date: weekend });
  const account = (await admin.call(accountsApi.list)).find(({ id }) => id === adviser.user.id);
  await admin.call(accountsApi.update, { ...account, roles: ['teacher', 'registrar'] });

  const page = await open(null);
  await page.route(`**/api/v1${attendanceApi.progress.path}`, (route) => route.fulfill({ json }));
  await signIn(page, adviser.credentials);
  await expect(button(page, /^Roll call/)).toHaveText([/Grade 10, Narra.*If there is class/]);
});
