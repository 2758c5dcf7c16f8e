import type { GradeLevel } from '../school/levels';
import type { Decisions, YearEnd } from './api';
import { proposalFor, type Destination } from './proposal';
import { endsStage, levelAbove } from './rules';

export const outcomes = ['movesUp', 'stays', 'completes', 'undecided'] as const;
type Outcome = (typeof outcomes)[number];

/** What the registrar has changed of the proposal. */
export interface Adjustments {
  copied: Record<string, boolean>;
  destinations: Record<string, Destination>;
}

export const noAdjustments: Adjustments = { copied: {}, destinations: {} };

/** The proposal, with the registrar's adjustments laid over it. */
export function planOf(yearEnd: YearEnd, { copied, destinations }: Adjustments) {
  // A section that was left out, renamed or deleted after the first run doesn't come back by itself.
  const open = yearEnd.nextSections.filter(
    ({ id, exists }) => exists || (copied[id] ?? !yearEnd.nextYear?.rolledOver),
  );
  const proposal = proposalFor(yearEnd, open);
  const sections = new Map(open.map((section) => [section.id, { ...section }]));

  const students = yearEnd.sections.flatMap((from) =>
    yearEnd.students
      .filter(({ sectionId }) => sectionId === from.id)
      .map((student) => {
        const chosen = destinations[student.studentId] ?? '';
        const stands = chosen === 'completes' || chosen === 'undecided' || sections.has(chosen);
        const destination = student.placedIn ?? (stands ? chosen : proposal.get(student.studentId)!);
        const to = sections.get(destination);
        if (to && !student.placedIn) to.studentCount += 1;
        const outcome = to
          ? to.gradeLevel === from.gradeLevel
            ? 'stays'
            : 'movesUp'
          : (destination as Outcome);
        const settled = !!student.placedIn || (student.completed && !to);
        return { ...student, from, destination, outcome, settled };
      }),
  );
  return { sections: [...sections.values()], students };
}

export type Plan = ReturnType<typeof planOf>;
export type PlannedStudent = Plan['students'][number];

export function countOf({ students }: Plan, wanted: Outcome): number {
  return students.filter(({ outcome }) => outcome === wanted).length;
}

export function needsCheck({ settled, failedCount, incomplete, outcome }: PlannedStudent): boolean {
  return !settled && (failedCount > 0 || incomplete || outcome === 'undecided');
}

/** The levels that students would move up to, but that have no section. */
export function missingLevels({ sections, students }: Plan): GradeLevel[] {
  const needed = students.flatMap(({ from: { gradeLevel }, settled }) =>
    settled || endsStage(gradeLevel) ? [] : (levelAbove(gradeLevel) ?? []),
  );
  return [...new Set(needed)].filter((level) => !sections.some(({ gradeLevel }) => gradeLevel === level));
}

/** What confirming the plan would send. It leaves out what is stored already. */
export function decisionsOf({
  sections,
  students,
}: Plan): Pick<Decisions, 'copies' | 'moves' | 'completers'> {
  const goingTo = (wanted: Destination) =>
    students.flatMap(({ studentId, destination, settled }) =>
      destination === wanted && !settled ? studentId : [],
    );
  return {
    copies: sections.flatMap(({ id, exists }) => (exists ? [] : id)),
    moves: sections
      .map(({ id }) => ({ sectionId: id, studentIds: goingTo(id) }))
      .filter(({ studentIds }) => studentIds.length > 0),
    completers: goingTo('completes'),
  };
}
