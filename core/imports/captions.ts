import { gradeLevels, type GradeLevel } from '../school/levels';
import type { StudentFields } from '../students/api';
import { fold } from '../students/names';
import { withoutAsides } from './headings';

/** What a title, a divider or a sheet's name says of the rows under it. */
export interface Caption {
  gradeLevel?: GradeLevel;
  section?: string;
  sex?: StudentFields['sex'];
  /** The calendar year in which the school year starts. */
  startYear?: number;
}

export function readSex(text: string): StudentFields['sex'] {
  if (/^(m|males?|boys?|lalak[ie])$/.test(fold(text))) return 'male';
  return /^(f|females?|girls?|babae)$/.test(fold(text)) ? 'female' : null;
}

const numerals = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
const numberWords = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Reads "Grade 7", "G7", "07", "VII", "Baitang 7", "Grade 7 (Year I)" and "Kinder". */
export function readLevel(text: string): GradeLevel | undefined {
  const key = fold(withoutAsides(text).replace(/\.0+$/, '')).replace(
    /^(gradelevel|grade|baitang|gr|g)?0?/,
    '',
  );
  if (/^(k|kg|kinder|kindergarten)[12]?$/.test(key)) return 'Kindergarten';
  if (/^(nursery|prek|prekinder|prekindergarten)[12]?$/.test(key)) return 'Nursery';
  const number = numerals.indexOf(key) + 1 || numberWords.indexOf(key) + 1 || key;
  return gradeLevels.find((level) => level === `Grade ${number}`);
}

/** Reads "Grade 10, Narra", "10-Narra" and "X Narra". */
export function readPlacement(text: string): { gradeLevel: GradeLevel; section: string } | undefined {
  const [, level = '', section] = /^((?:(?:grade|baitang|gr|g)[ .-]*)?\w+)[ ,:/–—-]+(.+)$/i.exec(text) ?? [];
  const gradeLevel = readLevel(level);
  return gradeLevel && section && withoutAsides(section) ? { gradeLevel, section } : undefined;
}

const label =
  /^(?:(?<both>(?:grade|year|baitang)(?: level)? ?(?:and|at|&|\/) ?se\w+)|(?<level>(?:grade|year) level|grade|baitang)|section|seksi?yon|pangkat) ?(?:: ?(?<value>.*))?$/i;
const otherLabel = /:|^(advis[eo]r|school|semester|track|course)\b/i;
const schoolYear = /\b(20\d\d) ?[-–] ?20\d\d\b/;
const afterSection = /[ ,(|–-]*(\bS\.? ?Y\b|school year|advis[eo]r|20\d\d ?[-–]).*$/i;
const titleWord = /\b(\w*list|students|learners|pupils|roster|enroll?ment|sections|grade|to|and)\b|^\d+$/i;

/** A title names a section as "Grade 7 - Narra" does, but "Grade 7 Master List" and "Grade 7-10" name none. */
function placementInTitle(title: string): Caption | undefined {
  const placement = readPlacement(title.replace(afterSection, ''));
  const section = placement?.section.replace(/^section:? /i, '') ?? '';
  return section && !titleWord.test(section) && !(section.length > 1 && readSex(section))
    ? { ...placement, section }
    : undefined;
}

export function readSheetName(name: string): Caption {
  return placementInTitle(name) ?? { sex: name.length > 1 ? readSex(name) : null };
}

/** Reads the filled cells of a row that is no part of a table. */
export function readCaption(texts: string[]): Caption {
  const sex = texts.length === 1 && texts[0]!.length > 1 && readSex(withoutAsides(texts[0]!));
  if (sex) return { sex };

  const caption: Caption = {};
  texts.forEach((text, index) => {
    const year = schoolYear.exec(text)?.[1];
    if (year) caption.startYear = Number(year);

    const labelled = label.exec(text)?.groups;
    const next = texts[index + 1] ?? '';
    const value = labelled?.value || (label.test(next) || otherLabel.test(next) ? '' : next);
    if (!labelled) {
      Object.assign(caption, placementInTitle(/\b(grade|baitang|kinder).*/i.exec(text)?.[0] ?? ''));
    } else if (labelled.both || labelled.level) {
      const gradeLevel = readLevel(value);
      Object.assign(caption, gradeLevel ? { gradeLevel } : placementInTitle(value));
    } else if (value) {
      caption.section = value.replace(afterSection, '');
    }
  });
  return caption.section ? { ...caption, sex: null } : caption;
}

/** Whether a row inside a table only divides it, as "FEMALE" or "Section: Narra" does. */
export function isDivider(texts: string[]): boolean {
  return (texts.length === 1 || label.test(texts[0]!)) && Object.keys(readCaption(texts)).length > 0;
}
