import type { Guardian, StudentFields } from '../students/api';
import { fold, foldedWords } from '../students/names';
import { isInitial } from './names';
import type { GuardianEntry, Learner } from './readRoster';
import { isSameId } from './studentIds';

/** An empty cell erases nothing. */
function overlay<Fields extends object>(
  stored: Fields,
  typed: { [Key in keyof Fields]?: Fields[Key] | null },
): Fields {
  return { ...stored, ...Object.fromEntries(Object.entries(typed).filter(([, value]) => value !== null)) };
}

/** What a row makes of a stored student. A shorter form of an ID or a name never replaces the whole one. */
export function mergeStudent(
  stored: StudentFields,
  { ids, student }: Pick<Learner, 'ids' | 'student'>,
): StudentFields {
  const { firstName, middleName } = student;
  const isStoredInitial =
    middleName && isInitial(middleName) && fold(stored.middleName ?? '').startsWith(fold(middleName));
  return overlay(stored, {
    ...student,
    studentNo:
      ids.studentNo && ids.studentNo !== ids.lrn && !isSameId(ids.studentNo, stored.studentNo)
        ? ids.studentNo
        : null,
    firstName:
      !middleName && stored.middleName && fold(firstName) === fold(stored.firstName + stored.middleName)
        ? null
        : firstName,
    middleName: isStoredInitial ? null : middleName,
  });
}

export type GuardianValues = Pick<Guardian, 'name' | 'relation' | 'phone' | 'email' | 'isPrimary'>;

const nameKey = (name: string) => foldedWords(name).sort().join();
const parents = [/^(mother|ina|nanay)$/i, /^(father|ama|tatay)$/i];

/** Pairs each of a row's guardians with the stored one of that name, or else with the same parent. None is removed. */
export function mergeGuardians<Stored extends GuardianValues>(stored: Stored[], entries: GuardianEntry[]) {
  const names = entries.map(({ name }) => nameKey(name));
  const unnamed = new Set(stored.filter(({ name }) => !names.includes(nameKey(name))));
  const needsPrimary = !stored.some(({ isPrimary }) => isPrimary);

  return entries.flatMap((first, index) => {
    // A mother is often listed again as the guardian.
    if (names.indexOf(names[index]!) < index) return [];
    const entry = overlay(entries[names.lastIndexOf(names[index]!)]!, first);
    const parent = parents.find((pattern) => pattern.test(entry.relation ?? ''));
    const namesake = stored.find(({ name }) => nameKey(name) === names[index]);
    const before = namesake ?? [...unnamed].find(({ relation }) => parent?.test(relation));
    if (before) unnamed.delete(before);
    const after: GuardianValues = before
      ? overlay<GuardianValues>(before, { ...entry, name: namesake ? null : entry.name })
      : { ...entry, relation: entry.relation ?? 'Guardian', isPrimary: needsPrimary && index === 0 };
    return [{ before, after }];
  });
}
