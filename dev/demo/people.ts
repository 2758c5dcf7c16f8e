import { randomUUID } from 'node:crypto';

import type { Role } from '@talaan/core/accounts/permissions';
import { shiftDate } from '@talaan/core/common/calendar';
import { insertMany } from '@talaan/server/db/bulk';
import type { Db } from '@talaan/server/db/tables';
import { saveStudents } from '@talaan/server/students/saveStudents';

import { barangays, firstNames, parentNames, streets, surnames } from './names';
import type { Random } from './random';

export const SECTION_SIZE = 40;

/** Each signs in with the name of their role. */
const staffNames = {
  admin: 'Ramon Salonga',
  registrar: 'Luzviminda Soriano',
  teacher: 'Teresa Villanueva',
  cashier: 'Corazon Yap',
  nurse: 'Imelda Pascual',
  librarian: 'Benjamin Lacson',
  counselor: 'Grace Manalo',
  gate: 'Main Gate',
};
type StaffRole = keyof typeof staffNames;

const mobileNumber = (random: Random) => `0917 555 ${random.between(1000, 9999)}`;

export async function seedStaff(db: Db, random: Random, teacherCount: number) {
  const adults = Object.values(parentNames).flat();
  const account = (login: string, name: string, role: string) => ({
    id: randomUUID(),
    login,
    loginKey: login,
    name,
    email: `${login}@example.com`,
    roles: [role as Role],
  });
  const staff = [
    ...Object.entries(staffNames).map(([role, name]) => account(role, name, role)),
    ...Array.from({ length: teacherCount - 1 }, (_, index) =>
      account(`teacher${index + 2}`, `${random.pick(adults)} ${random.pick(surnames)}`, 'teacher'),
    ),
  ];
  await insertMany(db, 'users', staff).execute();
  return {
    staffIds: Object.fromEntries(staff.map(({ login, id }) => [login, id])) as Record<StaffRole, string>,
    teacherIds: staff.filter(({ roles }) => roles.includes('teacher')).map(({ id }) => id),
  };
}

/** The first is the one in logins.json. */
export async function seedStudents(db: Db, random: Random, count: number, openingYear: number) {
  const students = Array.from({ length: count }, (_, index) => {
    const level = 10 - (Math.floor(index / SECTION_SIZE) % 4);
    const sex = index % 2 ? ('male' as const) : ('female' as const);
    const serial = String(417 + index).padStart(5, '0');
    return {
      id: randomUUID(),
      studentNo: `${openingYear - (level - 7)}-${serial}`,
      lrn: `9999991${serial}`,
      firstName: random.pick(firstNames[sex]),
      middleName: random.chance(0.95) ? random.pick(surnames) : null,
      lastName: random.pick(surnames),
      suffix: sex === 'male' && random.chance(0.06) ? random.pick(['Jr.', 'III']) : null,
      birthDate: shiftDate(`${openingYear - level - 5}-06-01`, -random.between(0, 364)),
      sex,
      address: `${random.between(1, 240)} ${random.pick(streets)}, Brgy. ${random.pick(barangays)}, Antipolo City`,
      phone: random.chance(0.7) ? mobileNumber(random) : null,
      email: random.chance(0.6) ? `student${serial}@example.com` : null,
      ...(index === 0 && {
        studentNo: '2023-00417',
        firstName: 'Niña',
        middleName: 'Pascual',
        lastName: 'Dela Cruz',
        email: 'nina@example.com',
      }),
    };
  });
  await saveStudents(db, students, null);

  const guardians = students.flatMap(({ id: studentId, lastName }) =>
    (['Mother', 'Father'] as const).slice(0, random.between(1, 2)).map((relation) => ({
      studentId,
      relation,
      name: `${random.pick(parentNames[relation])} ${lastName}`,
      phone: mobileNumber(random),
      isPrimary: relation === 'Mother',
    })),
  );
  await insertMany(db, 'guardians', guardians).execute();
  return students;
}
