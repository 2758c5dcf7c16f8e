import { formatShort } from '@talaan/core/common/numbers';

import type { AuditFields } from '../audit/auditFields';
import { listedStudents } from '../audit/listedStudents';
import { bloodTypeName, doseStatusName } from './words';

export const healthAuditFields: AuditFields = {
  health_visits: {
    date: 'common.date',
    studentIds: listedStudents,
    height: ['health.field_height', formatShort],
    weight: ['health.field_weight', formatShort],
    temperature: ['health.field_temperature', formatShort],
    pulse: 'health.field_pulse',
    bpSystolic: 'health.field_bpSystolic',
    bpDiastolic: 'health.field_bpDiastolic',
    findings: 'health.findings',
  },
  health_profiles: { bloodType: ['health.bloodType', bloodTypeName] },
  immunizations: {
    vaccine: 'health.vaccine',
    dose: 'health.dose',
    status: ['common.status', doseStatusName],
    date: 'common.date',
  },
};
