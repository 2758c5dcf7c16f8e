import { daysBetween, shiftDate } from '@talaan/core/common/calendar';
import type { Dose } from '@talaan/core/health/api';
import { insertMany } from '@talaan/server/db/bulk';

import { someWeekday } from './days';
import type { Random } from './random';
import type { RecordSeeder } from './records';
import type { DemoSchool } from './school';

const commonBloodTypes = ['O+', 'O+', 'O+', 'O+', 'A+', 'A+', 'B+', 'B+', 'AB+'] as const;

const complaints = [
  [3670, 'Headache after PE. Rested 30 minutes, drank water and went back to class.'],
  [3820, 'Fever and cough since last night. Guardian called; sent home to rest.'],
  [3660, 'Scraped left knee. Cleaned and dressed.'],
  [3680, 'Stomach ache; had skipped breakfast. Better after a snack.'],
  [3650, 'Trouble reading the board. Referred for an eye examination.'],
] as const;

const noSigns = {
  height: null,
  weight: null,
  temperature: null,
  pulse: null,
  bpSystolic: null,
  bpDiastolic: null,
  findings: null,
};

function visitsOf({ today, students, enrollments, featured }: DemoSchool, random: Random) {
  const builds = new Map(
    students.map(({ id }) => [id, { taller: random.around(0, 12), heavier: random.around(0, 6) }]),
  );
  builds.set(featured.id, { taller: 1, heavier: 0.4 });

  return enrollments.flatMap(({ student, year, section }) => {
    const visitOn = (date: string) => ({ ...noSigns, studentId: student.id, date });
    function weighing(week: number) {
      const date = shiftDate(year.startsOn, 7 * week + (section.cohort % 5));
      const { taller, heavier } = builds.get(student.id)!;
      const pastTwelve = daysBetween(student.birthDate, date) / 365 - 12;
      const centimetres = 146 + taller + pastTwelve * (student.sex === 'male' ? 4.6 : 2.2);
      const kilograms = (17.8 + heavier + pastTwelve * 0.6) * (centimetres / 100) ** 2;
      return {
        ...visitOn(date),
        height: 10 * Math.round(10 * centimetres),
        weight: 10 * Math.round(10 * kilograms),
      };
    }
    const examination = {
      ...weighing(1),
      temperature: 10 * random.between(363, 370),
      pulse: random.between(68, 92),
      bpSystolic: 2 * random.between(50, 59),
      bpDiastolic: 2 * random.between(31, 39),
      findings: 'Yearly examination: eyes, ears, skin and teeth are normal. Fit for PE.',
    };
    const [temperature, findings] = random.pick(complaints);
    const walkIn = { ...visitOn(someWeekday(random, year, today)), temperature, findings };
    const cameIn = student === featured || random.chance(0.4);
    return [examination, weighing(20), ...(cameIn ? [walkIn] : [])].filter(({ date }) => date <= today);
  });
}

function dosesOf({ students, featured }: DemoSchool, random: Random) {
  return students.flatMap((student) => {
    const givenAt = (age: number) => shiftDate(student.birthDate, Math.round(age * 365));
    const doses: Dose[] = [
      { vaccine: 'Hepatitis B', dose: 3, date: givenAt(0.4), status: 'complete' },
      { vaccine: 'Measles-rubella (MR)', dose: 2, date: givenAt(6.5), status: 'complete' },
    ];
    const isBehind = student === featured || random.chance(0.06);
    const vaccine = 'Tetanus-diphtheria (Td)';
    doses.push(
      { vaccine, dose: 1, date: givenAt(6.5), status: isBehind ? 'partial' : 'complete' },
      { vaccine, dose: 2, date: isBehind ? null : givenAt(11.8), status: isBehind ? 'due' : 'complete' },
    );
    return doses.map((dose) => ({ ...dose, studentId: student.id }));
  });
}

export const seedHealth: RecordSeeder = async (db, school, random) => {
  const profiles = school.students
    .filter((student) => student === school.featured || random.chance(0.7))
    .map(({ id }) => ({ studentId: id, bloodType: random.pick(commonBloodTypes) }));
  await insertMany(db, 'healthProfiles', profiles).execute();
  await insertMany(db, 'healthVisits', visitsOf(school, random)).execute();
  await insertMany(db, 'immunizations', dosesOf(school, random)).execute();
};
