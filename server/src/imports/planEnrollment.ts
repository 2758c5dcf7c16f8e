import { explain } from '@talaan/core/api/errors';
import { formatDate } from '@talaan/core/common/formats';
import type { Change } from '@talaan/core/imports/api';
import type { Leaving } from '@talaan/core/imports/leaving';
import type { Learner } from '@talaan/core/imports/readRoster';
import { importWordsIn, type ImportWord } from '@talaan/core/imports/words';
import type { Enrollment } from '@talaan/core/students/api';

import type { Call } from '../http/route';
import { changeOf } from './plan';
import type { SectionPlan } from './planSections';
import { readLastAttended, type StudentWrite } from './rosterQueries';

export interface EnrollmentPlan {
  write: Pick<StudentWrite, 'placement' | 'ending'>;
  changes: Change[];
  details: (string | undefined)[];
  /** The preview's notes that name this row. */
  notes: ImportWord[];
}

const latest = (...dates: (string | null | undefined)[]) => dates.filter(Boolean).sort().at(-1);

/** Gives the function that says whether a row starts, moves or ends its student's enrollment. */
export async function enrollmentPlanner(call: Call, { year, idOf, names }: SectionPlan, leaverIds: string[]) {
  const { language, today } = call;
  const t = importWordsIn(language);
  const day = (date: string) => formatDate(date, language);
  const standing = ({ status, leftOn }: Pick<Enrollment, 'status' | 'leftOn'>) =>
    t(status, { date: leftOn ? day(leftOn) : '' });
  const lastAttended = await readLastAttended(call, leaverIds, year.endsOn);

  /** What in the school's records speaks against a row's remark. */
  function objectionTo({ leftOn }: Leaving, sectionId: string, stored?: Enrollment) {
    if (stored && sectionId !== stored.sectionId)
      return explain('leftOtherSection', language, { section: names.get(stored.sectionId)! });
    if (stored?.status === 'completed') return explain('leftButCompleted', language, { year: year.label });
    if (!leftOn || leftOn === stored?.leftOn) return undefined;
    if (leftOn < year.startsOn || leftOn > year.endsOn)
      return explain('leftInOtherYear', language, { date: day(leftOn), year: year.label });
    const seenOn = stored && latest(stored.enteredOn, stored.movedOn, lastAttended.get(stored.studentId));
    if (!seenOn || seenOn <= leftOn) return undefined;
    return explain('seenAfterLeaving', language, { date: day(leftOn), seenOn: day(seenOn) });
  }

  function place(sectionId: string, stored?: Enrollment): EnrollmentPlan {
    return {
      write: sectionId === stored?.sectionId ? {} : { placement: { yearId: year.id, sectionId } },
      changes: changeOf(t('section'), names.get(stored?.sectionId), names.get(sectionId)),
      details: [names.get(sectionId)],
      notes: [],
    };
  }

  function end({ status, leftOn }: Leaving, sectionId: string, stored?: Enrollment): EnrollmentPlan {
    const known = leftOn ?? stored?.leftOn;
    // The last day that it can have been, so that no marked day falls outside the enrollment.
    const assumed = latest(today < year.endsOn ? today : year.endsOn, stored?.enteredOn, stored?.movedOn)!;
    const ending = { status, leftOn: known ?? assumed };
    const placed = place(sectionId, stored);
    const details = [...placed.details, standing(ending)];
    const changes = changeOf(t('enrollment'), stored && standing(stored), standing(ending));
    if (changes.length === 0) return { ...placed, details };
    return {
      write: { ...placed.write, ending },
      changes: [...placed.changes, ...changes],
      details,
      notes: known ? ['leavers'] : ['leavers', 'undatedLeavers'],
    };
  }

  return (learner: Learner, stored?: Enrollment): EnrollmentPlan | { objection: string } | undefined => {
    const { leaving } = learner;
    const sectionId = idOf(learner) ?? stored?.sectionId;
    if (!sectionId) return undefined;
    // An older list, or another section's, must not bring back or move a student who has left.
    if (stored?.leftOn && (!leaving || sectionId !== stored.sectionId)) {
      const details = [names.get(stored.sectionId), standing(stored)];
      return { write: {}, changes: [], details, notes: leaving ? [] : ['earlierLeavers'] };
    }
    if (!leaving) return place(sectionId, stored);
    // They may have left in any year, and a guessed day would count in this month's School Form 2.
    if (!stored && !leaving.leftOn)
      return { write: {}, changes: [], details: [], notes: ['unenrolledLeavers'] };
    const objection = objectionTo(leaving, sectionId, stored);
    return objection ? { objection } : end(leaving, sectionId, stored);
  };
}
