import type { Received } from '@talaan/core/api/endpoint';
import type { Dose, healthApi, SectionMember } from '@talaan/core/health/api';
import { doseKey, givenDose, roundKey, roundsOf } from '@talaan/core/health/rules';
import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { holdVaccines, writeDoses } from './vaccinate';

type Round = ReturnType<typeof roundsOf>[number];

const dosesOf = (members: SectionMember[], { vaccine, dose }: Dose) =>
  sql<boolean>`student_id = any (${members.map(({ studentId }) => studentId)})
    and lower(vaccine) = lower(${vaccine}) and dose = ${dose}`;

/** What a round gives those who missed it. */
const listedAsDue = sql<boolean>`status = 'due' and date is null`;

const isOnlyRound = (round: Round, students: SectionMember[]) =>
  students.every((student) => round.givenTo.includes(student) || !givenDose(student, round));

/** A catch-up's students are due again. A dose's only round goes together with its list of who is due. */
async function takeBack(db: Db, round: Round, students: SectionMember[]): Promise<void> {
  const given = dosesOf(round.givenTo, round);
  if (isOnlyRound(round, students)) {
    await db.deleteFrom('immunizations').where(given).execute();
    await db.deleteFrom('immunizations').where(dosesOf(students, round)).where(listedAsDue).execute();
  } else {
    await db.updateTable('immunizations').set({ status: 'due', date: null }).where(given).execute();
  }
}

export async function removeRound(db: Db, { sectionId, round: key }: Received<typeof healthApi.removeRound>) {
  const students = await holdVaccines(db, sectionId);
  const round = roundsOf(students).find(({ id }) => id === key);
  if (!round) throw new Refusal(404, 'notFound');
  await takeBack(db, round, students);
}

export async function correctRound(
  db: Db,
  { sectionId, round: key, ...right }: Received<typeof healthApi.correctRound>,
) {
  const students = await holdVaccines(db, sectionId);
  const rounds = roundsOf(students);
  const round = rounds.find(({ id }) => id === key);
  // A save that is sent twice finds its own round there.
  if (!round && rounds.some(({ id }) => id === roundKey(right))) return;
  if (!round) throw new Refusal(404, 'notFound');

  if (doseKey(round) === doseKey(right)) {
    await db.updateTable('immunizations').set(right).where(dosesOf(round.givenTo, round)).execute();
    return;
  }
  if (round.givenTo.some((student) => givenDose(student, right))) throw Refusal.at('dose', 'doseGivenToSome');

  const isWaiting = ({ doses }: SectionMember) =>
    doses.some((dose) => doseKey(dose) === doseKey(round) && !dose.date);
  await takeBack(db, round, students);
  await writeDoses(db, right, round.givenTo, isOnlyRound(round, students) ? students.filter(isWaiting) : []);
}
