import { randomUUID } from 'node:crypto';

import type { Learner } from '@talaan/core/imports/readRoster';
import { importWordsIn } from '@talaan/core/imports/words';
import type { Placement } from '@talaan/core/school/api';
import { placementName } from '@talaan/core/school/levels';
import { fold } from '@talaan/core/students/names';

import { insertMany } from '../db/bulk';
import type { Call } from '../http/route';
import { yearOf } from './plan';

type PlannedSection = Placement & { id: string };
export type SectionPlan = Awaited<ReturnType<typeof planSections>>;

/** Finds the year's section that each row names, and plans those that are missing. */
export async function planSections(call: Call, learners: Learner[]) {
  const { db, language } = call;
  const t = importWordsIn(language);
  const year = await yearOf(call);
  const ofYear = db
    .selectFrom('sections')
    .select(['id', 'gradeLevel', 'name as sectionName'])
    .where('yearId', '=', year.id);

  const byName = new Map<string, PlannedSection[]>();
  const names = new Map<string | undefined, string>();
  function remember(section: PlannedSection) {
    const key = fold(section.sectionName);
    byName.set(key, [...(byName.get(key) ?? []), section]);
    names.set(section.id, placementName(section, language));
  }
  function idOf({ gradeLevel, section }: Learner): string | undefined {
    const alike = (byName.get(fold(section ?? '')) ?? []).filter(
      (one) => !gradeLevel || one.gradeLevel === gradeLevel,
    );
    if (!section || (!gradeLevel && alike.length > 1)) return undefined;
    return (alike.find(({ sectionName }) => sectionName === section) ?? alike[0])?.id;
  }

  (await ofYear.execute()).forEach(remember);
  const added: PlannedSection[] = [];
  for (const learner of learners) {
    if (!learner.gradeLevel || !learner.section || idOf(learner)) continue;
    added.push({ id: randomUUID(), gradeLevel: learner.gradeLevel, sectionName: learner.section });
    remember(added.at(-1)!);
  }

  const notes = [];
  const named = learners.find(
    ({ startYear }) => startYear && !year.startsOn.startsWith(`${startYear}`),
  )?.startYear;
  if (named) notes.push(t('otherYear', { named: `${named}-${named + 1}`, year: year.label }));
  if (added.length > 0)
    notes.push(
      t('newSections', { year: year.label, sections: added.map(({ id }) => names.get(id)).join('; ') }),
    );

  async function save() {
    // Held, so that a class added to a section meanwhile doesn't miss its new students.
    await ofYear.forShare().execute();
    const rows = added.map(({ id, gradeLevel, sectionName }) => ({
      id,
      gradeLevel,
      name: sectionName,
      yearId: year.id,
    }));
    await insertMany(db, 'sections', rows).execute();
  }
  return { year, idOf, names, notes, save };
}
