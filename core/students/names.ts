export interface PersonName {
  firstName: string;
  middleName: string | null;
  lastName: string;
  suffix: string | null;
}

const joined = (...parts: (string | null)[]) => parts.filter(Boolean).join(' ');

/** "Dizon, Carlo M. Jr.", as on a class list. */
export function listName({ firstName, middleName, lastName, suffix }: PersonName): string {
  return joined(`${lastName},`, firstName, middleName && `${[...middleName][0]}.`, suffix);
}

export function fullName({ firstName, middleName, lastName, suffix }: PersonName): string {
  return joined(firstName, middleName, lastName, suffix);
}

/** Drops case, accents, spaces and punctuation: "D'Souza-Dela Cruz" is "dsouzadelacruz". */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function foldedWords(text: string): string[] {
  return text
    .split(/[\s,]+/)
    .map(fold)
    .filter(Boolean);
}

export function hasEveryWord(text: string, search: string): boolean {
  return foldedWords(search).every((word) => fold(text).includes(word));
}

/** What a search looks through. It starts with the surname, so lists sort by it too. */
export function searchTextOf(student: PersonName & { studentNo: string; lrn: string | null }): string {
  const { lastName, firstName, middleName, suffix, studentNo, lrn } = student;
  return joined(
    ...[lastName, firstName, middleName, suffix, studentNo, lrn].map((part) => part && fold(part)),
  );
}

/** Registers write "N/A" or a dash for no middle name or suffix. "Na" is a real name; "NA" is not. */
export function isPlaceholder(name: string): boolean {
  return name === 'NA' || /^(?:[\s\-–—_.*]*|n\/a|n\.a\.?|none|wala|nmn|nmi|no middle name)$/i.test(name);
}
