import type { Phrase } from '../common/phrases';
import { fold } from '../students/names';

/** What one kind of file may hold. */
export interface Layout<Field extends string> {
  /** Each field's headings, folded and set apart by spaces. Of two columns, the one named earlier here is read. */
  headings: Record<Field, string>;
  /** A table has a column of each group. The first group identifies a row. */
  required: [Requirement<Field>, ...Requirement<Field>[]];
  /** Each may take several columns. A row with nothing but these fields is skipped. */
  comments?: Field[];
}

interface Requirement<Field> {
  anyOf: Field[];
  name: Phrase;
}

export interface Column<Field = string> {
  index: number;
  heading: string;
  field?: Field;
}

export const nameHeadings = {
  lastName: 'lastname surname familyname apelyido lname last',
  firstName: 'firstname givenname givennames unangpangalan fname first',
  middleName: 'middlename gitnangpangalan gitnangapelyido mname middle middleinitial mi',
  suffix: 'suffix namesuffix nameextension extensionname extension extname nameext ext karugtongngpangalan',
  name: `name fullname completename maidenname names buongpangalan pangalan lastnamefirstname
    lastnamefirstnamemiddlename lastnamefirstnamemi surnamefirstname surnamefirstnamemiddlename surnamefirstnamemi`,
};

export const studentNameHeadings = `${nameHeadings.name} student learner pupil magaaral`;

export const contactHeadings = {
  phone: `mobile mobileno mobilephone cellphone cellphoneno cellno cpno phone phoneno contactno contactnos contact
    telepono notelepono telephone telephoneno telno`,
  email: 'email emailaddress emailadd',
};

export const studentIdHeadings = {
  studentNo: 'studentid studentno studentidno studno studid studentcode learnerid nongmagaaral idno id',
  lrn: 'lrn lrnno learnerreferenceno learnersreferenceno learnerrefno',
};

export const relatives = ['guardian', 'mother', 'father'] as const;
export type Relative = (typeof relatives)[number];

const relativeWords: [Relative, RegExp][] = [
  ['father', /^(fathers?|ama|tatay)$/],
  ['mother', /^(mothers?|ina|nanay)$/],
  ['guardian', /^(guardians?|parents?|magulang|tagapagalaga|emergency)$/],
];
const fillerWord = /^(of|the|or|to|ng|o|sa|(student|learner|pupil)s?|magaaral|estudyante)$/;
const aside = /\([^)]*\)?|\[[^\]]*\]?/g;

function wordsOf(heading: string): string[] {
  return heading
    .replaceAll('#', ' no ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .split(/[\s/_,.()]+/)
    .map((word) => fold(word).replace(/(number|numero|num)$/, 'no'))
    .filter(Boolean);
}

function relativeIn(heading: string): Relative | undefined {
  const words = wordsOf(heading);
  return relativeWords.find(([, pattern]) => words.some((word) => pattern.test(word)))?.[0];
}

/** Whether a column under this group is about someone or somewhere other than the student and their home. */
function belongsElsewhere(group: string, field = ''): boolean {
  if (/birth ?place|place of birth|previous/i.test(group)) return true;
  return !!relativeIn(group) && (field in nameHeadings || field in contactHeadings);
}

/** "Name of Father (Last, First)" is "fathername". */
function keysOf(heading: string): string[] {
  const words = wordsOf(heading.replace(aside, ' '));
  const relative = relativeIn(heading);
  const subject = words
    .filter((word) => !fillerWord.test(word) && !relativeWords.some(([, pattern]) => pattern.test(word)))
    .join('');
  return relative ? [relative + subject] : [words.join(''), subject];
}

/** 0 is "A", and 26 is "AA". */
export function columnLetter(index: number): string {
  return (
    (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
  );
}

/** "BIRTH DATE (mm/dd/yyyy)" is "BIRTH DATE". */
export const withoutAsides = (text: string) => text.replace(aside, '').replace(/ +/g, ' ').trim();

const LONGEST_HEADING = 200;

/** Gives a reader of one row of headings, or of a row of groups over a row of their parts. */
export function headingReader<Field extends string>({ headings }: Layout<Field>) {
  const known = new Map(
    (Object.entries(headings) as [Field, string][]).flatMap(([field, keys]) =>
      keys.split(/\s+/).map((key, rank) => [key, { field, rank }] as const),
    ),
  );
  const meaningOf = (heading: string) =>
    keysOf(heading)
      .map((key) => known.get(key))
      .find(Boolean);

  return (upper: string[], lower: string[] = []): Column<Field>[] => {
    let group = '';
    let relative: Relative | undefined;
    const columns = Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
      const [top = '', part = ''] = [upper[index], lower[index]].map((text) =>
        text?.slice(0, LONGEST_HEADING).normalize('NFKC'),
      );
      group = top || group;
      const isPart = !!withoutAsides(part);
      const whole = `${isPart ? group : top} ${part}`.trim();
      const standsAlone = isPart && !meaningOf(whole) && !belongsElsewhere(group, meaningOf(part)?.field);
      const heading = standsAlone ? part : whole;

      // A bare "E-mail" after a guardian's name is the guardian's, and must not get the student's reset codes.
      const isBareContact = Object.hasOwn(contactHeadings, known.get(keysOf(heading)[0]!)?.field ?? '');
      const meaning = meaningOf(relative && isBareContact ? `${relative} ${heading}` : heading);
      if (meaning) relative = relatives.find((one) => meaning.field.startsWith(one));
      return { index, heading, ...meaning };
    });

    const bestRank = new Map<Field | undefined, number>();
    for (const { field, rank = 0 } of columns)
      bestRank.set(field, Math.min(rank, bestRank.get(field) ?? rank));
    return columns.map(({ index, heading, field, rank }) => ({
      index,
      heading,
      field: rank === bestRank.get(field) ? field : undefined,
    }));
  };
}
