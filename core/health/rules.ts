import type { Dose, SectionMember, Visit } from './api';
import { ageCategories, bmiOf, type Child, type Measure } from './bmi';

const GROWTH_POINTS = 5;

/** From all of a student's visits, newest first: the year's own, and the measures that lead up to them. */
export function visitsOfYear<Stored extends Measure & { date: string; inYear: boolean }>(
  all: Stored[],
  child: Child,
) {
  const measured = all.filter(({ height, weight }) => height ?? weight);
  const newest = measured.findIndex(({ inYear }) => inYear);
  return {
    visits: all.filter(({ inYear }) => inYear).map((visit) => ({ ...visit, bmi: bmiOf(visit, child) })),
    growth: newest === -1 ? [] : measured.slice(newest, newest + GROWTH_POINTS).reverse(),
  };
}

/** From visits newest first, the last one at which this was taken. */
export function latestWith(visits: Visit[], sign: keyof Visit): Visit | undefined {
  return visits.find((visit) => visit[sign] !== null);
}

const countedCategories = [...ageCategories, 'unclassified', 'unmeasured'] as const;

export function countedCategory({ bmi }: Pick<SectionMember, 'bmi'>): (typeof countedCategories)[number] {
  return bmi ? (bmi.forAge ?? 'unclassified') : 'unmeasured';
}

/** Every student is counted once, so the totals add up to the section. */
export function categoryCounts(members: Pick<SectionMember, 'bmi' | 'sex'>[]) {
  return countedCategories.map((category) => {
    const counted = members.filter((member) => countedCategory(member) === category);
    const ofSex = (wanted: Child['sex']) => counted.filter(({ sex }) => sex === wanted).length;
    return { category, boys: ofSex('male'), girls: ofSex('female'), total: counted.length };
  });
}

/** A vaccine's name is matched in any letter case. */
export const doseKey = ({ vaccine, dose }: Pick<Dose, 'vaccine' | 'dose'>) =>
  `${vaccine.trim().toLowerCase()} ${dose}`;

/** The student's record of having had this dose. */
export function givenDose(
  { doses }: SectionMember,
  wanted: Pick<Dose, 'vaccine' | 'dose'>,
): Dose | undefined {
  return doses.find((dose) => dose.status !== 'due' && doseKey(dose) === doseKey(wanted));
}

/** Each dose that someone is due for, and who is waiting for it. */
export function dosesDue(members: SectionMember[]) {
  const due = new Map<string, { id: string; dose: Dose; waiting: SectionMember[] }>();
  for (const member of members) {
    for (const dose of member.doses.filter(({ status }) => status === 'due')) {
      const id = doseKey(dose);
      due.set(id, { id, dose, waiting: [...(due.get(id)?.waiting ?? []), member] });
    }
  }
  return [...due.values()];
}

export const roundKey = (dose: Dose) => `${doseKey(dose)} ${dose.date}`;

/** A round is one dose given on one day. Newest first. */
export function roundsOf(members: SectionMember[]) {
  const rounds = new Map<string, Dose & { id: string; date: string; givenTo: SectionMember[] }>();
  for (const member of members) {
    for (const dose of member.doses) {
      if (dose.status === 'due' || !dose.date) continue;
      const id = roundKey(dose);
      rounds.set(id, { ...dose, id, date: dose.date, givenTo: [...(rounds.get(id)?.givenTo ?? []), member] });
    }
  }
  return [...rounds.values()].sort((one, other) => other.date.localeCompare(one.date));
}
