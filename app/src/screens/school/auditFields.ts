import { formatTime } from '@talaan/core/common/formats';
import { formatShort } from '@talaan/core/common/numbers';
import { t } from 'i18next';

import type { AuditFields } from '../audit/auditFields';

export const schoolAuditFields: AuditFields = {
  schools: {
    name: 'common.name',
    code: 'accounts.schoolCode',
    startTime: ['school.startTime', formatTime],
    timeZone: 'school.timeZone',
    partner: 'school.active',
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
};
