export const staffRoles = [
  'admin',
  'registrar',
  'teacher',
  'cashier',
  'nurse',
  'librarian',
  'counselor',
  'gate',
] as const;
export const roles = ['student', ...staffRoles] as const;
export type Role = (typeof roles)[number];

/**
 * Whose records a grant covers.
 * - `own`: the student's own.
 * - `advised`: sections that the teacher advises.
 * - `taught`: classes that the teacher teaches.
 * - `sections`: sections that the teacher advises or teaches in.
 * - `school`: everyone's in the school.
 */
export type Reach = 'own' | 'advised' | 'taught' | 'sections' | 'school';
type Grants = Partial<Record<Role, Reach>>;

const office = { registrar: 'school', admin: 'school' } as const;
const desks = {
  ...office,
  teacher: 'school',
  cashier: 'school',
  nurse: 'school',
  librarian: 'school',
  counselor: 'school',
} as const;

/** The one table of who may do what. What it doesn't grant is refused. */
const permissions = {
  'self.manage': { ...desks, student: 'own', gate: 'school' },

  'students.search': desks,
  'students.read': {
    ...office,
    student: 'own',
    teacher: 'sections',
    cashier: 'school',
    nurse: 'school',
    counselor: 'school',
  },
  'students.write': office,
  'dashboard.read': { student: 'own' },

  'grades.read': { ...office, student: 'own', teacher: 'advised' },
  'grades.readDrafts': { ...office, teacher: 'sections' },
  'grades.write': { teacher: 'taught', registrar: 'school' },
  'grades.unlock': office,

  'attendance.read': { ...office, student: 'own', teacher: 'sections', counselor: 'school' },
  'attendance.readSections': { ...office, teacher: 'sections', counselor: 'school' },
  'attendance.write': { teacher: 'sections', registrar: 'school' },
  'attendance.scan': { gate: 'school' },

  'fees.read': { student: 'own', cashier: 'school', admin: 'school' },
  'fees.readReports': { cashier: 'school', admin: 'school' },
  'fees.write': { cashier: 'school' },

  'health.read': { student: 'own', nurse: 'school' },
  'health.write': { nurse: 'school' },

  'library.read': { student: 'own', librarian: 'school', admin: 'school' },
  'library.readReports': { librarian: 'school', admin: 'school' },
  'library.write': { librarian: 'school' },

  'guidance.read': { student: 'own', counselor: 'school' },
  'guidance.request': { student: 'own' },
  'guidance.write': { counselor: 'school' },

  'announcements.read': { ...desks, student: 'own' },
  'announcements.receive': { student: 'own' },
  'announcements.post': desks,
  'announcements.editAny': { admin: 'school' },

  'years.read': { ...desks, student: 'own' },
  'school.read': desks,
  'school.write': office,

  'studentAccounts.write': office,
  'accounts.write': { admin: 'school' },
  'settings.write': { admin: 'school' },
  'audit.read': { admin: 'school' },
} satisfies Record<string, Grants>;

export type Permission = keyof typeof permissions;

/** The widest reach that any of the roles has, or undefined if none has the permission. */
export function reachOf(held: readonly Role[], permission: Permission): Reach | undefined {
  const grants: Grants = permissions[permission];
  const reaches = held.map((role) => grants[role]);
  return reaches.includes('school') ? 'school' : reaches.find(Boolean);
}

export function may(held: readonly Role[], permission: Permission): boolean {
  return reachOf(held, permission) !== undefined;
}
