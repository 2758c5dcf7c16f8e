import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { attendanceApi } from '@talaan/core/attendance/api';
import { noMark } from '@talaan/core/attendance/marks';
import { gradesApi } from '@talaan/core/grades/api';
import { sectionsApi } from '@talaan/core/school/api';
import { enrollmentsApi } from '@talaan/core/students/api';

import { fixtureId } from '../../dev/fixtures/fixture';
import { studentId, thisYear } from '../../dev/fixtures/student';
import * as inputs from '../src/components/Input';
import { pickDate, press, select, sentTo } from './actions';
import { openAs } from './openAs';

const [sectionId, classId] = [fixtureId(30), fixtureId(31)];
const section = { sectionId, gradeLevel: 'Grade 10', sectionName: 'Narra' };
const students = ['Abad', 'Bautista', 'Cruz'].map((lastName, index) => ({
  studentId: fixtureId(40 + index),
  studentNo: `2026-0${index}`,
  firstName: 'Ana',
  lastName,
}));

test('a registrar enrolls a student with the system’s list and date picker', async () => {
  const send = await openAs('registrar', `students/${studentId}/enrollment`, [
    [sectionsApi.list, [{ id: sectionId, gradeLevel: 'Grade 10', name: 'Narra' }]],
    [enrollmentsApi.create, {}],
  ]);
  await pickDate(/^First day,/, new Date(2026, 7, 3));
  await select('Section', 'Narra');
  await press('Save');
  expect(sentTo(send, enrollmentsApi.create)).toMatchObject([
    { studentId, sectionId, enteredOn: '2026-08-03' },
  ]);
});

test('a large school’s classes are all drawn, and can be narrowed to a section', async () => {
  const classes = Array.from({ length: 7 * 11 }, (_, index) => ({
    ...thisYear,
    classId: fixtureId(100 + index),
    gradeLevel: 'Grade 10',
    sectionName: `Room ${Math.floor(index / 11)}`,
    subjectName: `Subject ${index}`,
    quarters: [1, 2, 3, 4],
    progress: [],
  }));
  await openAs('registrar', 'grades', [
    [gradesApi.progress, classes],
    [sectionsApi.list, []],
  ]);
  await screen.findByText('Subject 76');
  expect(screen.getAllByText(/^Subject /)).toHaveLength(77);
  await select('Section', 'Room 6');
  expect(screen.getAllByText(/^Subject /)).toHaveLength(11);
});

describe('with no classes yet', () => {
  const openGrades = (role) =>
    openAs(role, `students/${studentId}/grades`, [
      [gradesApi.ofStudent, []],
      [sectionsApi.list, []],
    ]);

  test('a teacher is told who adds them', async () => {
    await openGrades('teacher');
    expect(await screen.findByText(/^The registrar gives each section/)).toBeOnTheScreen();
    expect(screen.queryByText('Open Sections')).toBeNull();
  });

  test('a registrar is taken to add them', async () => {
    await openGrades('registrar');
    await press('Open Sections');
    expect(await screen.findByText('No sections for this school year yet')).toBeOnTheScreen();
  });
});

describe('a class sheet', () => {
  const rows = students.map((student) => ({ ...student, grades: [] }));
  const sheet = {
    ...thisYear,
    ...section,
    classId,
    subjectName: 'Science',
    quarters: [1, 2, 3, 4],
    mayWrite: true,
    rows,
  };
  const openSheet = () =>
    openAs('teacher', `grades/classes/${classId}`, [
      [gradesApi.sheet, sheet],
      [gradesApi.save, sheet],
    ]);

  test('takes a pasted column, and leaves its download to a browser', async () => {
    const send = await openSheet();
    await userEvent.paste(await screen.findByLabelText('Bautista, Ana Q1'), '88.5\n91\n');
    await press('Save');
    expect(sentTo(send, gradesApi.save)[0].changes).toMatchObject([
      { studentId: students[1].studentId, score: 8850 },
      { studentId: students[2].studentId, score: 9100 },
    ]);
    await press('Save as Excel');
    expect(await screen.findByText('Open Talaan in a browser')).toBeOnTheScreen();
  });

  test('redraws only the row of a keystroke', async () => {
    const drawn = jest.spyOn(inputs, 'Input');
    await openSheet();
    const cell = await screen.findByLabelText('Bautista, Ana Q1');
    drawn.mockClear();
    const keystrokes = ['8', '85', '855', ''];
    for (const text of keystrokes) fireEvent.changeText(cell, text);
    expect(drawn.mock.calls.map(([{ value }]) => value)).toEqual(keystrokes);
  });
});

test('roll call asks before it leaves a marked day, then saves it', async () => {
  const date = '2026-11-20';
  const rows = students.map((student) => ({ ...student, ...noMark, firstScan: null, lastScan: null }));
  const roll = { ...section, date, ahead: false, mayMark: true, startTime: '07:30', rows };
  const send = await openAs('teacher', `attendance/sections/${sectionId}/${date}`, [
    [attendanceApi.rollCall, roll],
    [attendanceApi.saveRollCall, roll],
  ]);
  await userEvent.press(within(await screen.findByLabelText('Cruz, Ana')).getByLabelText('Absent'));
  await press(/Nov.* 20/);
  await press(/November 19/);
  await press('Keep editing');
  await press(/rest present/);
  await press(/^Save/);
  const [{ marks }] = sentTo(send, attendanceApi.saveRollCall);
  expect(marks.map(({ status }) => status)).toEqual(['present', 'present', 'absent']);
});
