import { schoolApi, sectionsApi, subjectsApi } from '@talaan/core/school/api';
import { sql } from 'kysely';

import { lockRecord, updateRecord } from '../db/records';
import { coversSection } from '../http/reach';
import { recordRoutes } from '../http/recordRoutes';
import { route, type Area } from '../http/route';
import { classRoutes } from './classes';
import { studentCount } from './sections';
import { listTeachers, teacherCheck } from './teachers';
import { yearRoutes } from './years';

export const schoolArea: Area = {
  routes: [
    route(schoolApi.update, async ({ db, caller }, { version, ...fields }) => {
      await lockRecord(db, 'schools', caller.schoolId, version);
      return updateRecord(db, 'schools', caller.schoolId, fields);
    }),
    route(schoolApi.teachers, ({ db }) => listTeachers(db)),

    route(subjectsApi.list, ({ db }) =>
      db.selectFrom('subjects').selectAll().orderBy('name').orderBy('code').execute(),
    ),
    ...recordRoutes(subjectsApi, 'subjects'),

    route(sectionsApi.list, (call) =>
      call.db
        .selectFrom('sections')
        .leftJoin('users', 'users.id', 'sections.adviserId')
        .selectAll('sections')
        .select([
          'users.name as adviserName',
          studentCount,
          sql<number>`(select count(*) from classes where section_id = sections.id)`.as('classCount'),
          coversSection({ ...call, reach: 'sections' }, sql.ref('sections.id')).as('own'),
        ])
        .where('yearId', '=', call.yearId)
        .orderBy('gradeLevel')
        .orderBy('sections.name')
        .execute(),
    ),
    ...recordRoutes(sectionsApi, 'sections', {
      fixed: ['yearId'],
      async prepare({ db }, fields, current) {
        const checkTeacher = await teacherCheck(db);
        checkTeacher('adviserId', fields.adviserId, current?.adviserId);
        return fields;
      },
    }),

    ...yearRoutes,
    ...classRoutes,
  ],
  unique: {
    school_years_label_key: ['label', 'yearLabelTaken'],
    sections_name_key: ['name', 'sectionTaken'],
    subjects_code_key: ['code', 'subjectCodeTaken'],
  },
};
