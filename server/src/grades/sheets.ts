import { reachOf } from '@talaan/core/accounts/permissions';
import type { ClassProgress, GradeCell } from '@talaan/core/grades/api';
import { sql } from 'kysely';

import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { nameColumns, rosterOrder } from '../students/queries';

function classHeadings(db: Db) {
  return db
    .selectFrom('classes')
    .innerJoin('sections', 'sections.id', 'classes.sectionId')
    .innerJoin('schoolYears', 'schoolYears.id', 'sections.yearId')
    .innerJoin('subjects', 'subjects.id', 'classes.subjectId')
    .leftJoin('users as teacher', 'teacher.id', 'classes.teacherId')
    .select(['classes.id as classId', 'classes.subjectId', 'classes.sectionId', 'teacherId', 'adviserId'])
    .select(['subjects.name as subjectName', 'sections.name as sectionName', 'teacher.name as teacherName'])
    .select(['quarters', 'gradeLevel', 'label as yearLabel', 'quarterCount', 'finalDecimals']);
}

const gradesOfTaken = sql<GradeCell[]>`(
  select coalesce(json_agg(json_build_object('quarter', quarter, 'score', score, 'locked', locked) order by quarter), '[]')
  from grades where grades.enrollment_id = taken.enrollment_id and grades.subject_id = taken.subject_id)`.as(
  'grades',
);

function withMayWrite<Heading extends { teacherId: string | null }>({ caller }: Call, heading: Heading) {
  const reach = reachOf(caller.roles, 'grades.write');
  return {
    ...heading,
    mayWrite: reach === 'school' || (reach === 'taught' && heading.teacherId === caller.id),
  };
}

const findHeading = prepared<{ classId: string }>()((db, arg) =>
  classHeadings(db).where('classes.id', '=', arg('classId')),
);

const findRows = prepared<{ classId: string }>()((db, arg) =>
  db
    .selectFrom('enrollmentClasses as taken')
    .innerJoin('enrollments', 'enrollments.id', 'taken.enrollmentId')
    .innerJoin('students', 'students.id', 'taken.studentId')
    .select(['taken.studentId', 'taken.enrollmentId', 'sectionId', 'studentNo', 'lrn', ...nameColumns])
    .select([sql<boolean>`left_on is not null`.as('hasLeft'), gradesOfTaken])
    .where('classId', '=', arg('classId'))
    .orderBy(rosterOrder),
);

export async function readSheet(call: Call, classId: string) {
  const [[heading], rows] = await Promise.all([
    findHeading(call.db, { classId }),
    findRows(call.db, { classId }),
  ]);
  if (!heading) throw new Refusal(404, 'notFound');
  const sheet = { ...withMayWrite(call, heading), rows };
  if (call.reach === 'school' || heading.teacherId === call.caller.id) return sheet;
  if (heading.adviserId !== call.caller.id) throw new Refusal(403, 'forbidden');
  // An elective can have students from sections that this adviser doesn't advise.
  return { ...sheet, rows: rows.filter(({ sectionId }) => sectionId === heading.sectionId) };
}

export async function readStudentScores(call: Call, studentId: string) {
  const { db, caller, reach, yearId } = call;
  const classes = await classHeadings(db)
    .innerJoin('enrollmentClasses as taken', 'taken.classId', 'classes.id')
    .innerJoin('enrollments', 'enrollments.id', 'taken.enrollmentId')
    .select(gradesOfTaken)
    .where('enrollments.studentId', '=', studentId)
    .where('enrollments.yearId', '=', yearId)
    .$if(reach !== 'school', (query) =>
      query.where(sql<boolean>`(teacher_id = ${caller.id}
        or enrollments.section_id in (select id from sections where adviser_id = ${caller.id}))`),
    )
    .orderBy('subjects.name')
    .execute();
  return classes.map((heading) => withMayWrite(call, heading));
}

export async function readProgress(call: Call): Promise<ClassProgress[]> {
  const { db, caller, reach, yearId } = call;
  const hasLeft = sql`enrollment_id in (select id from enrollments where left_on is not null)`;
  const classes = await classHeadings(db)
    // A student who has left is waited for only where they have a score.
    .select(
      sql<ClassProgress['progress']>`(
        select coalesce(json_agg(json_build_object('quarter', quarter, 'entered', coalesce(entered, 0),
          'locked', coalesce(locked, 0), 'expected', staying + coalesce(of_leavers, 0)) order by quarter), '[]')
        from (select count(*) filter (where not ${hasLeft}) as staying
          from enrollment_classes where class_id = classes.id having count(*) > 0) as members
        cross join unnest(classes.quarters) as run (quarter)
        left join (
          select quarter, count(*) as entered, count(*) filter (where locked) as locked,
            count(*) filter (where ${hasLeft}) as of_leavers
          from enrollment_classes join grades using (enrollment_id, subject_id)
          where class_id = classes.id group by quarter) as scored using (quarter))`.as('progress'),
    )
    .where('sections.yearId', '=', yearId)
    .$if(reach !== 'school', (query) => query.where(sql<boolean>`${caller.id} in (teacher_id, adviser_id)`))
    .orderBy('gradeLevel')
    .orderBy('sections.name')
    .orderBy('subjects.name')
    .execute();
  return classes.map((heading) => withMayWrite(call, heading));
}
