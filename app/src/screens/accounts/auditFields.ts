import type { Role } from '@talaan/core/accounts/permissions';
import { formatTime } from '@talaan/core/common/formats';
import { formatShort } from '@talaan/core/common/numbers';
import type { Enrollment, Student } from '@talaan/core/students/api';
import { t, type ParseKeys } from 'i18next';

import { announcementAuditFields } from '../announcements/auditFields';
import { attendanceAuditFields } from '../attendance/auditFields';
import { feeAuditFields } from '../fees/auditFields';
import { guidanceAuditFields } from '../guidance/auditFields';
import { healthAuditFields } from '../health/auditFields';
import { libraryAuditFields } from '../library/auditFields';
import { roleNames } from './roleNames';

/** A field's label, and how to put its value into words where it isn't text, a date, an id or a yes or no. */
type AuditField = ParseKeys | [label: ParseKeys, describe: (value: never) => string];

/** The fields that the audit log shows, by table. The first two say which record it is. */
export type AuditFields = Record<string, Record<string, AuditField>>;

export const auditFields: AuditFields = {
  ...announcementAuditFields,
  ...attendanceAuditFields,
  ...feeAuditFields,
  ...guidanceAuditFields,
  ...healthAuditFields,
  ...libraryAuditFields,
  schools: {
    name: 'common.name',
    code: 'accounts.schoolCode',
    startTime: ['school.startTime', formatTime],
    timeZone: 'school.timeZone',
    partner: 'school.active',
  },
  users: {
    name: 'common.name',
    login: 'accounts.username',
    email: 'students.email',
    roles: ['accounts.roles', (roles: Role[]) => roleNames(roles)],
    active: 'school.active',
  },
  school_years: {
    label: 'common.name',
    active: 'school.active',
    startsOn: 'school.startsOn',
    endsOn: 'school.endsOn',
    rolledOver: 'nextYear.rolledOver',
    quarterCount: 'school.periods',
    finalDecimals: [
      'school.rounding',
      (decimals) => t(decimals ? 'school.twoDecimals' : 'school.wholeNumbers'),
    ],
  },
  subjects: { name: 'common.name', code: 'school.code', units: ['school.units', formatShort] },
  sections: {
    gradeLevel: 'school.gradeLevel',
    name: 'common.name',
    yearId: 'common.schoolYear',
    adviserId: 'school.adviser',
    startTime: ['school.startTime', formatTime],
  },
  classes: {
    subjectId: 'school.subject',
    sectionId: 'school.section',
    teacherId: 'school.teacher',
    units: ['school.units', formatShort],
    quarters: 'school.runsIn',
  },
  students: {
    studentNo: 'students.studentNo',
    lastName: 'students.lastName',
    firstName: 'students.firstName',
    middleName: 'students.middleName',
    suffix: 'students.suffix',
    lrn: 'students.lrn',
    birthDate: 'students.birthDate',
    sex: ['students.sex', (sex: NonNullable<Student['sex']>) => t(`students.${sex}`)],
    address: 'students.address',
    phone: 'students.phone',
    email: 'students.email',
  },
  guardians: {
    name: 'common.name',
    relation: 'students.relation',
    phone: 'students.phone',
    email: 'students.email',
    isPrimary: 'students.primary',
  },
  enrollments: {
    yearId: 'common.schoolYear',
    sectionId: 'school.section',
    status: ['common.status', (status: Enrollment['status']) => t(`students.status_${status}`)],
    enteredOn: 'students.enteredOn',
    leftOn: 'students.leftOn',
    movedOn: 'students.movedOn',
  },
  enrollment_classes: { subjectId: 'school.subject' },
  past_sections: { sectionId: 'school.section' },
  grades: {
    subjectId: 'school.subject',
    quarter: 'grades.quarter',
    score: ['grades.score', formatShort],
    locked: 'grades.state_locked',
  },
};
