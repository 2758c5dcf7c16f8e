import type { GradeLevel } from '../school/levels';
import { fold } from '../students/names';
import type { NextSection, YearEnd } from './api';
import { endsStage, FAILURES_TO_STAY, levelAbove } from './rules';

/** The id of one of next year's sections, or else "completes" or "undecided". */
export type Destination = string;

/** Keeps classmates together: in the section of the same name a level up, or else in one that no others go to. */
function pairSections(sections: YearEnd['sections'], open: NextSection[]) {
  const pairs = new Map<string, NextSection>();
  const unpaired = new Set(open);
  for (const byName of [true, false]) {
    for (const { id, gradeLevel, sectionName } of sections.filter((section) => !pairs.has(section.id))) {
      const above = [...unpaired].filter((next) => next.gradeLevel === levelAbove(gradeLevel));
      const pair = above.find((next) => !byName || fold(next.sectionName) === fold(sectionName));
      if (!pair) continue;
      pairs.set(id, pair);
      unpaired.delete(pair);
    }
  }
  return pairs;
}

/** A destination for each student who has no section next year, among the sections that will be open. */
export function proposalFor(
  { nextYear, sections, students }: YearEnd,
  open: NextSection[],
): Map<string, Destination> {
  // After the first run, whoever was left for later waits for the registrar's own choice.
  if (nextYear?.rolledOver) {
    return new Map(
      students.map(({ studentId, completed }) => [studentId, completed ? 'completes' : 'undecided']),
    );
  }

  const filling = open.map((section) => ({ ...section }));
  const pairs = pairSections(sections, filling);
  const emptiestOf = (level: GradeLevel | undefined) =>
    filling
      .filter(({ gradeLevel }) => gradeLevel === level)
      .sort((one, other) => one.studentCount - other.studentCount)[0];

  const proposal = new Map<string, Destination>();
  // Sections with no pair come last, to even out what the others leave.
  const pairedFirst = [...sections].sort(
    (one, other) => Number(pairs.has(other.id)) - Number(pairs.has(one.id)),
  );
  for (const { id, gradeLevel, sectionName } of pairedFirst) {
    const same = filling.find(
      (next) => next.gradeLevel === gradeLevel && fold(next.sectionName) === fold(sectionName),
    );
    for (const student of students.filter(({ sectionId, placedIn }) => sectionId === id && !placedIn)) {
      const stays = student.failedCount >= FAILURES_TO_STAY;
      const to = stays
        ? (same ?? emptiestOf(gradeLevel))
        : (pairs.get(id) ?? emptiestOf(levelAbove(gradeLevel)));
      const completes = !stays && endsStage(gradeLevel);
      if (to) to.studentCount += 1;
      proposal.set(student.studentId, to?.id ?? (completes ? 'completes' : 'undecided'));
    }
  }
  return proposal;
}
