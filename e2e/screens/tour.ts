import { readdir, readFile } from 'node:fs/promises';

import { staffRoles } from '@talaan/core/accounts/permissions';
import { roundKey } from '@talaan/core/health/rules';

const LONG_NAME = {
  firstName: 'Maria Inmaculada Concepcion Guadalupe',
  middleName: 'Buenaventura',
  lastName: 'Dimagmaliw-Pinagbuhatanan de los Santos',
};

/** The name of every screen that the app's source declares. */
export async function declaredScreens() {
  const files = (await readdir('app/src', { recursive: true })).filter((file) =>
    /^(screens.\w+.area\.ts|navigation.\w+\.tsx?)$/.test(file),
  );
  const sources = await Promise.all(files.map((file) => readFile(`app/src/${file}`, 'utf8')));
  const entries = sources.join('').matchAll(/(\w+): {\s+component:|name: '(\w+)',\s+path:/g);
  return [...new Set([...entries].map(([, screen, tab]) => screen ?? tab))].filter((name) => name !== 'Tabs');
}

/** Gives a demo school very long names, a year to move up to, and an admin who holds every role. */
export async function stretch(db, studentId) {
  const name = Object.values(LONG_NAME).join(' ');
  await db.updateTable('students').set(LONG_NAME).where('id', '=', studentId).execute();
  await db.updateTable('users').set({ name }).execute();
  await db.updateTable('users').set({ roles: staffRoles }).where('login', '=', 'admin').execute();
  await db
    .updateTable('guardians')
    .set({ name, email: 'mariainmaculada.dimagmaliwpinagbuhatanan@example.com' })
    .execute();
  await db
    .updateTable('sections')
    .set({ name: 'Our Lady of Perpetual Help' })
    .where('name', '=', 'Narra')
    .execute();
  const coming = { label: '2098-2099', startsOn: '2098-06-09', endsOn: '2099-03-31', active: false };
  await db
    .insertInto('schoolYears')
    .values({ ...coming, quarterCount: 4, finalDecimals: 2 })
    .execute();
}

/** The address of each screen, by who opens it. */
export async function addressesIn(db, studentId) {
  const { id: yearId } = await db
    .selectFrom('schoolYears')
    .select('id')
    .where('active', '=', true)
    .executeTakeFirst();
  const first = (table, filter = { studentId }) =>
    db
      .selectFrom(table)
      .selectAll()
      .where((where) => where.and(filter))
      .$if(['guidanceSessions', 'healthVisits'].includes(table), (dated) => dated.orderBy('date', 'desc'))
      .executeTakeFirstOrThrow(() => new Error(`The demo student has no ${table}`));
  const idOf = async (table, filter) => (await first(table, filter)).id;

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
