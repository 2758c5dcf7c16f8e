import type { Enrollment, Guardian, Student } from '@talaan/core/students/api';

import type { RecordTable } from '../db/tables';

export interface OfEnrollment {
  enrollmentId: string;
  /** Repeated from the enrollment, for the audit log. */
  studentId: string;
}

export interface StudentTables {
  students: RecordTable<Student & { searchText: string }>;
  guardians: RecordTable<Guardian>;
  enrollments: RecordTable<Omit<Enrollment, 'movesOn'>>;
  enrollmentClasses: RecordTable<OfEnrollment & { classId: string; subjectId: string }>;
  pastSections: RecordTable<OfEnrollment & { sectionId: string; joinedOn: string | null; movedOn: string }>;
  sectionStays: { studentId: string; yearId: string; sectionId: string; firstDay: string; lastDay: string };
}
