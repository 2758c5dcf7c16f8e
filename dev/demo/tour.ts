import { staffRoles } from '@talaan/core/accounts/permissions';
import { roundKey } from '@talaan/core/health/rules';
import type { Db, Row, Tables } from '@talaan/server/db/tables';
import { sql } from 'kysely';

/** Gives the admin every role, and the school a year to move up to. */
async function openAllDoors(db: Db) {
  await db
    .updateTable('users')
    .set({ roles: [...staffRoles] })
    .where('login', '=', 'admin')
    .execute();
  const coming = { label: '2098-2099', startsOn: '2098-06-09', endsOn: '2099-03-31', active: false };
  await db
    .insertInto('schoolYears')
    .values({ ...coming, quarterCount: 4, finalDecimals: 2 })
    .execute();
}

/** Readies a demo school for a visit to every screen. Gives the address of each, by who opens it. */
export async function prepareTour(db: Db, studentId: string) {
  async function first<Name extends keyof Tables>(table: Name, filter: object = { studentId }) {
    const conditions = Object.entries(filter).map(
      ([name, value]) => sql`${sql.ref(name)} is not distinct from ${value}`,
    );
    const order = ['guidanceSessions', 'healthVisits'].includes(table) ? sql`order by date desc` : sql``;
    const { rows } = await sql<Row<Name> & { id: string }>`
      select * from ${sql.table(table)} where ${sql.join(conditions, sql` and `)} ${order} limit 1`.execute(
      db,
    );
    if (!rows[0]) throw new Error(`The demo student has no ${table}`);
    return rows[0];
  }
  const idOf = async (table: keyof Tables, filter?: object) => (await first(table, filter)).id;

  await openAllDoors(db);
  const yearId = await idOf('schoolYears', { active: true });
  const ofYear = { studentId, yearId };
  const { id: enrollmentId, sectionId } = await first('enrollments', ofYear);
  const { id: classId, subjectId } = await first('classes', { sectionId });
  const invoiceId = await idOf('invoices', ofYear);
  const sessionId = await idOf('guidanceSessions', { studentId, sharedWithStudent: true });
  const postId = await idOf('announcements', { yearId, gradeLevel: null });
  const round = roundKey(await first('immunizations', { studentId, status: 'complete' }));
  const student = `/students/${studentId}`;
  const fees = `${student}/fees/${yearId}`;

  return {
    visitor: { SignIn: '/sign-in', ForgotPassword: '/forgot-password' },
    student: {
      Dashboard: '/',
      Grades: '/grades',
      Attendance: '/attendance',
      Fees: '/fees',
      More: '/more',
      FeeDetail: `/fees/${invoiceId}`,
      Health: '/health',
      Library: '/library',
      Guidance: '/guidance',
      GuidanceSession: `/guidance/sessions/${sessionId}`,
      AppointmentRequest: '/guidance/request',
      Announcements: '/announcements',
      Announcement: `/announcements/${postId}`,
      Profile: '/profile',
      Settings: '/settings',
      ChangePassword: '/settings/password',
    },
    office: {
      StaffHome: '/',
      StudentList: '/students',
      StudentEditor: `/student/${studentId}`,
      StudentProfile: student,
      GuardianForm: `${student}/guardian/${await idOf('guardians')}`,
      EnrollmentForm: `${student}/enrollment/${enrollmentId}`,
      StudentClasses: `/enrollments/${enrollmentId}/classes`,
      ClassList: '/grades',
      ClassSheet: `/grades/classes/${classId}/4`,
      GradeSearch: '/grades/students',
      StudentGrades: `${student}/grades`,
      GradeForm: `${student}/grades/${classId}/1`,
      RollCallList: '/attendance',
      RollCall: `/attendance/sections/${sectionId}`,
      FollowUps: '/attendance/follow-ups',
      MonthForm: '/attendance/monthly',
      AttendanceSearch: '/attendance/students',
      StudentAttendance: `${student}/attendance`,
      AttendanceForm: `${student}/attendance/day`,
      NoClassDayList: '/attendance/no-class-days',
      NoClassDayForm: '/attendance/no-class-day',
      SchoolHub: '/school',
      SchoolSettings: '/school/settings',
      YearList: '/school/years',
      YearForm: `/school/year/${yearId}`,
      NextYear: '/school/next-year',
      SubjectList: '/school/subjects',
      SubjectForm: `/school/subject/${subjectId}`,
      SectionList: '/school/sections',
      SectionForm: `/school/years/${yearId}/section/${sectionId}`,
      SectionClasses: `/school/sections/${sectionId}/classes`,
      AccountList: '/accounts',
      AccountForm: `/account/${await idOf('users', { login: 'teacher' })}`,
      AuditLog: '/audit-log',
      ImportStudents: '/import/students',
      ImportStaff: '/import/staff',
      SignInSlips: '/sign-in-slips',
    },
    desks: {
      Gate: '/gate',
      FeesHub: '/fees',
      Collections: '/fees/collections',
      Arrears: '/fees/arrears',
      OpenNotes: '/fees/promissory-notes',
      Receipt: `/fees/receipts/${await idOf('payments')}`,
      StudentFees: `${student}/fees`,
      StudentFeeDetail: `${student}/fees/${invoiceId}`,
      BulkBilling: '/fees/billing',
      BulkGrant: '/fees/granting',
      ImportBalances: '/import/balances',
      InvoiceForm: `${fees}/invoice/${invoiceId}`,
      PaymentForm: `${fees}/payment`,
      AdjustmentForm: `${fees}/adjustment`,
      PromissoryNoteForm: `${fees}/promissory-note`,
      CreditMoveForm: `${fees}/credit-move`,
      Clinic: '/health',
      ClinicSections: '/health/sections',
      ClinicSection: `/health/sections/${sectionId}`,
      MeasureSheet: `/health/sections/${sectionId}/measures`,
      VaccineSheet: `/health/sections/${sectionId}/vaccine`,
      RoundForm: `/health/sections/${sectionId}/given?round=${encodeURIComponent(round)}`,
      StudentHealth: `${student}/health`,
      VisitForm: `${student}/visit/${await idOf('healthVisits')}`,
      BloodTypeForm: `${student}/blood-type`,
      ImmunizationForm: `${student}/immunization`,
      BorrowerSearch: '/library',
      LibraryDesk: '/library/desk',
      OverdueBooks: '/library/overdue',
      StudentLoans: `${student}/library`,
      LoanForm: `${student}/loan`,
      GuidanceSearch: '/guidance',
      Agenda: '/guidance/agenda',
      StudentGuidance: `${student}/guidance`,
      SessionForm: `${student}/session/${sessionId}`,
      Posts: '/announcements',
      Post: `/announcements/${postId}`,
      AnnouncementForm: `/announcement/${postId}`,
    },
  };
}

export type Tour = Awaited<ReturnType<typeof prepareTour>>;
