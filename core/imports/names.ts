import { fold, foldedWords, fullName, isPlaceholder, type PersonName } from '../students/names';

const suffixWord = /^(jr|sr|ii|iii|iv)\.?$/i;
const particle = /^(de|del|dela|delas|delos|della|la|las|los|san|santa|santo|sta\.?|sto\.?)$/i;

export const isInitial = (word: string) => /^\p{L}\.?$/u.test(word);

/** Moves a "Jr." that was typed with another part of the name to its own place. */
export function withSuffixApart(name: PersonName): PersonName {
  for (const part of ['firstName', 'lastName', 'middleName'] as const) {
    const [, rest, last = ''] = /^(.+?),? (\S+)$/.exec(name[part] ?? '') ?? [];
    if (!name.suffix && suffixWord.test(last)) return { ...name, [part]: rest, suffix: last };
  }
  return name;
}

/** "JOHN MARK DEL ROSARIO" ends with the surname "DEL ROSARIO". */
function splitGivenNames(given: string, endsWithMiddleName: boolean) {
  const words = given.split(' ');
  let start = words.length - 1;
  if (!endsWithMiddleName && !isInitial(words[start]!)) return {};
  while (start > 1 && particle.test(words[start - 1]!)) start -= 1;
  return (
    start > 0 && { firstName: words.slice(0, start).join(' '), middleName: words.slice(start).join(' ') }
  );
}

/** Reads "DIZON, CARLO, JR., MENDOZA", "DIZON,CARLO JR., MENDOZA" and "Dizon, Carlo M. Jr.". */
export function splitName(text: string, endsWithMiddleName = false): PersonName | undefined {
  const parts = text
    .replace(/[ ,]+$/, '')
    .split(',')
    .map((part) => part.trim());
  const suffixAt = parts.findIndex((part, index) => index > 0 && suffixWord.test(part));
  const [suffix = ''] =
    suffixAt > 0 || parts.length === 4 ? parts.splice(suffixAt > 0 ? suffixAt : 2, 1) : [];
  const [lastName, firstName, ...rest] = parts;
  const middleNames = rest.filter((part) => !isPlaceholder(part));
  if (!lastName || !firstName || middleNames.length > 1) return undefined;

  const name = withSuffixApart({
    lastName,
    firstName,
    middleName: middleNames[0] ?? null,
    suffix: isPlaceholder(suffix) ? null : suffix,
  });
  return rest.length > 0
    ? name
    : withSuffixApart({ ...name, ...splitGivenNames(name.firstName, endsWithMiddleName) });
}

/**
 * In "ABAD, PAOLO RAMOS", RAMOS may be a middle name or a second given name. Gives such a name if the column is
 * mostly of them, and none if it sets middle names apart or leaves them out.
 */
export function doubtfulName(texts: string[]): string | undefined {
  const doubtful = texts.filter((text) => {
    const [whole, split] = [splitName(text), splitName(text, true)];
    return whole?.middleName !== split?.middleName;
  });
  return doubtful.length * 2 > texts.length ? doubtful[0] : undefined;
}

/** An adult's name in speaking order, from one column or several. */
export function spokenName(parts: Partial<Record<keyof PersonName | 'name', string | null>>): string {
  const { name, firstName, middleName = null, lastName, suffix = null } = parts;
  if (lastName || !name)
    return fullName({ firstName: firstName ?? name ?? '', middleName, lastName: lastName ?? '', suffix });
  // "Teresa Villanueva, LPT" is not surname first.
  const split = /, ?(lpt|rn|rl|rgc|cpa|md|ph\.? ?d|ed\.? ?d|maed)\.?$/i.test(name)
    ? undefined
    : splitName(name);
  return split ? fullName(split) : name;
}

/** Whether two ways of writing a name have any word in common, initials aside. */
export function shareAName(typed: string, stored: string): boolean {
  return foldedWords(typed).some((word) => word.length > 1 && fold(stored).includes(word));
}
