import type { Attendance } from '@talaan/core/attendance/rules';
import type { GradeReport } from '@talaan/core/grades/api';
import { gradeReportOf } from '@talaan/core/grades/rules';
import { placementName } from '@talaan/core/school/levels';
import { listName } from '@talaan/core/students/names';

import { readAttendanceOfStudents } from '../attendance/readers';
import { readGradeReport, readSectionReports } from '../grades/report';
import type { PlannedFile } from '../http/fileRoute';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { inWorker } from '../workers';
import { learners, type Learner } from './learners';
import { reportCardForm } from './reportCardForm';
import { sectionInReach } from './sections';
import { wordsIn } from './words';

function cardsOf(
  { language }: Call,
  students: Learner[],
  reports: Map<string, GradeReport>,
  attendance: Map<string, Attendance>,
): PlannedFile {
  const [first] = students;
  if (!first) throw new Refusal(404, 'nobodyToPrint');
  const whose = students.length === 1 ? listName(first) : placementName(first, language);
  const title = [wordsIn(language)('reportCard'), whose, first.yearLabel].join(' · ');

  function formOf(student: Learner) {
    const report = reports.get(student.studentId);
    const grades = report?.subjects.length ? report : gradeReportOf([], student);
    return reportCardForm(student, grades, attendance.get(student.studentId)!, language);
  }
  return {
    name: title,
    write: () => inWorker('writeForms', { title, language, forms: students.map(formOf) }),
  };
}

export async function planStudentCard(call: Call, studentId: string): Promise<PlannedFile> {
  const { db, yearId } = call;
  if (!yearId) throw new Refusal(404, 'nobodyToPrint');
  const [students, report, attendance] = await Promise.all([
    learners(db).where('students.id', '=', studentId).where('enrollments.yearId', '=', yearId).execute(),
    readGradeReport(db, studentId, yearId),
    readAttendanceOfStudents(db, [studentId], yearId),
  ]);
  return cardsOf(call, students, new Map([[studentId, report]]), attendance);
}

/** Those who dropped out or transferred are left out. Their cards can be printed one by one. */
export async function planSectionCards(call: Call, sectionId: string): Promise<PlannedFile> {
  const { db } = call;
  const [{ yearId }, students] = await Promise.all([
    sectionInReach(call, sectionId),
    learners(db).where('section.id', '=', sectionId).where('leftOn', 'is', null).execute(),
  ]);
  const studentIds = students.map(({ studentId }) => studentId);
  const [reports, attendance] = await Promise.all([
    readSectionReports(db, sectionId),
    readAttendanceOfStudents(db, studentIds, yearId),
  ]);
  return cardsOf(call, students, reports, attendance);
}
