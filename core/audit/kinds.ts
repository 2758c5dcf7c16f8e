import type { Permission } from '../accounts/permissions';
import type { Phrase } from '../common/phrases';

interface RecordKind {
  name: Phrase;
  /** Who may see an entry's values. */
  readWith: Permission;
  /** Others aren't even told which student it was, or what a student did. */
  confidential?: true;
}

/** What each audited table holds, by its name in the database. The log shows no table that is missing here. */
export const recordKinds: Record<string, RecordKind> = {
  announcements: { name: ['Announcements', 'Mga anunsyo'], readWith: 'announcements.read' },
  adjustments: { name: ['Subsidies and discounts', 'Mga subsidiya at diskuwento'], readWith: 'fees.read' },
  attendance_days: { name: ['Attendance', 'Pagpasok'], readWith: 'attendance.readSections' },
  classes: { name: ['Classes', 'Mga klase'], readWith: 'school.read' },
  credit_moves: { name: ['Credit moves', 'Mga paglipat ng sobrang bayad'], readWith: 'fees.read' },
  enrollment_classes: { name: ['Students’ classes', 'Mga klase ng mag-aaral'], readWith: 'students.read' },
  enrollments: { name: ['Enrollments', 'Mga enrollment'], readWith: 'students.read' },
  grades: { name: ['Grades', 'Mga marka'], readWith: 'grades.readDrafts' },
  guardians: { name: ['Guardians', 'Mga tagapag-alaga'], readWith: 'students.read' },
  invoices: { name: ['Invoices', 'Mga singil'], readWith: 'fees.read' },
  no_class_days: { name: ['No-class days', 'Mga araw na walang pasok'], readWith: 'school.read' },
  guidance_sessions: {
    name: ['Guidance sessions', 'Mga sesyon sa guidance'],
    readWith: 'guidance.write',
    confidential: true,
  },
  health_profiles: { name: ['Blood types', 'Mga uri ng dugo'], readWith: 'health.read', confidential: true },
  health_visits: {
    name: ['Clinic records', 'Mga rekord sa klinika'],
    readWith: 'health.read',
    confidential: true,
  },
  immunizations: { name: ['Immunizations', 'Mga bakuna'], readWith: 'health.read', confidential: true },
  loans: { name: ['Library loans', 'Mga hiniram na aklat'], readWith: 'library.read' },
  past_sections: { name: ['Section changes', 'Mga paglipat ng seksyon'], readWith: 'students.read' },
  payment_shares: { name: ['Payments by year', 'Mga bayad ayon sa taon'], readWith: 'fees.read' },
  payments: { name: ['Payments', 'Mga bayad'], readWith: 'fees.read' },
  promissory_notes: { name: ['Promissory notes', 'Mga promissory note'], readWith: 'fees.read' },
  school_years: { name: ['School years', 'Mga taong panuruan'], readWith: 'school.read' },
  schools: { name: ['School settings', 'Mga setting ng paaralan'], readWith: 'school.read' },
  sections: { name: ['Sections', 'Mga seksyon'], readWith: 'school.read' },
  students: { name: ['Students', 'Mga mag-aaral'], readWith: 'students.read' },
  subjects: { name: ['Subjects', 'Mga asignatura'], readWith: 'school.read' },
  users: { name: ['Accounts', 'Mga account'], readWith: 'accounts.write' },
};
