import type { Enrollment, Student } from '@talaan/core/students/api';
import { t } from 'i18next';

import type { AuditFields } from '../audit/auditFields';

export const studentAuditFields: AuditFields = {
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
};
