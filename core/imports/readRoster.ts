import { sectionName } from '../school/api';
import type { GradeLevel } from '../school/levels';
import { guardianFields, studentFields, type Guardian, type StudentFields } from '../students/api';
import type { PersonName } from '../students/names';
import { nameEndings } from './api';
import { readLevel, readPlacement, readSex } from './captions';
import { relatives } from './headings';
import { leavingReader, type Leaving } from './leaving';
import { doubtfulName, splitName, spokenName, withSuffixApart } from './names';
import { FileReader, type Reading, type ReadOptions } from './reading';
import { rosterLayout, type RosterField } from './rosterLayout';
import { rowName, type RowReader } from './rowReader';
import { readStudentIds, type StudentIds } from './studentIds';
import type { Sheet } from './table';
import { importWordsIn } from './words';

export type GuardianEntry = Pick<Guardian, 'name' | 'phone' | 'email'> & { relation: string | null };

export interface Learner {
  ids: StudentIds;
  /** With no student ID in the file, the LRN serves as one here. */
  student: StudentFields;
  /** The one to contact comes first. */
  guardians: GuardianEntry[];
  gradeLevel: GradeLevel | null;
  section: string | null;
  startYear?: number;
  leaving?: Leaving;
}

type Row = RowReader<RosterField>;

const nameParts = ['lastName', 'firstName', 'middleName', 'suffix'] as const;
const addressParts = ['address', 'street', 'barangay', 'town', 'province'] as const;
const guardianEntry = guardianFields
  .pick({ name: true, phone: true, email: true })
  .extend({ relation: guardianFields.shape.relation.nullable() });

function readPhone(row: Row, field: RosterField): string | null {
  return row.digits(field)?.replace(/^9\d{9}$/, '0$&') ?? null;
}

function nameReader(file: FileReader<RosterField>, { nameEnding }: ReadOptions) {
  const { heading, texts } = file.column('name');
  const hasParts = file.lines.some(({ cells }) => cells.name && (cells.middleName || cells.lastName));
  const example = hasParts ? undefined : doubtfulName(texts);
  const isSettled = /middle name|gitnang/i.test(heading);
  if (example && !isSettled) {
    const choices = nameEndings.map((value) => ({
      value,
      reading: splitName(example, value === 'middleName')!.firstName,
    }));
    file.questions.push({ name: 'nameEnding', example, choices });
  }
  const endsWithMiddleName = !!example && (isSettled || nameEnding === 'middleName');

  return (row: Row): Partial<PersonName> => {
    const [lastName, firstName, middleName = null, suffix = null] = nameParts.map((part) => row.text(part));
    const whole = row.text('name');
    // Beside "Apelyido", "Pangalan" is the first name.
    if (lastName || !whole)
      return withSuffixApart({
        lastName: lastName ?? '',
        firstName: firstName ?? whole ?? '',
        middleName,
        suffix,
      });
    const name = splitName(whole, endsWithMiddleName) ?? row.reject(['name'], 'nameNotSplit');
    return { ...name, middleName: middleName ?? name?.middleName, suffix: suffix ?? name?.suffix };
  };
}

function readGuardians(row: Row) {
  const [guardian, ...parents] = relatives.map((relative) => ({
    relative,
    name: spokenName(
      Object.fromEntries(
        [...nameParts, 'name' as const].map((part) => [part, row.text(`${relative}.${part}`)]),
      ),
    ),
    relation: { guardian: row.text('guardian.relation'), mother: 'Mother', father: 'Father' }[relative],
    phone: readPhone(row, `${relative}.phone`),
    email: row.text(`${relative}.email`),
  }));
  const named = [guardian!, ...parents].filter(
    ({ name }) => name && !/^\W*(deceased|unknown)\W*$/i.test(name),
  );
  // School Form 1 has one number, "of Parent or Guardian".
  if (named[0]) {
    named[0].phone ??= guardian!.phone;
    named[0].email ??= guardian!.email;
  }
  const guardians = named.flatMap(
    (one) => row.check(guardianEntry, one, (key) => [`${one.relative}.${key}`, `guardian.${key}`]) ?? [],
  );
  return { guardians, unownedPhone: named[0] ? null : guardian!.phone };
}

function readSection(row: Row): Pick<Learner, 'gradeLevel' | 'section'> {
  const { caption } = row.line;
  const [level, name] = [row.text('gradeLevel'), row.text('section')];
  const inLevel = level && !readLevel(level) ? readPlacement(level) : undefined;
  const stated =
    level && (readLevel(level) ?? inLevel?.gradeLevel ?? row.reject(['gradeLevel'], 'notALevel'));
  const inName = name ? readPlacement(name) : undefined;
  const both = inName && (!stated || stated === inName.gradeLevel) ? inName : undefined;

  const section = both?.section ?? name ?? inLevel?.section ?? caption.section;
  return {
    gradeLevel: stated || (both?.gradeLevel ?? caption.gradeLevel ?? null),
    section: (section && row.check(sectionName, section, () => ['section'])) || null,
  };
}

function columnsOf(key: string): string[] {
  if (key === 'address') return [...addressParts];
  return [key, { studentNo: 'lrn', phone: 'guardian.phone' }[key] ?? 'name'];
}

/** Reads School Form 1, or any table of students. */
export function readRoster(sheets: Sheet[], options: ReadOptions): Reading<Learner> {
  const file = new FileReader(sheets, rosterLayout, options, 'noLearners');
  const readBirthDate = file.dates(['birthDate']);
  const readLeaving = leavingReader(file, options.today);
  const readName = nameReader(file, options);
  const lrns = new Set(file.column('lrn').texts);
  const unclear: string[] = [];

  const reading = file.read<Learner>((row) => {
    const { caption, place } = row.line;
    const ids = readStudentIds(row);
    const studentNo = ids.studentNo ?? ids.lrn;
    // 9.99999E+11, saved again as a plain number. One that starts a run of LRNs is taken as meant.
    if (ids.lrn?.endsWith('000000') && !lrns.has(String(Number(ids.lrn) + 1)))
      row.reject(['lrn'], 'roundedNumber');
    file.rejectRepeat(row, ['lrn'], ids.lrn);
    file.rejectRepeat(row, ['studentNo', 'lrn'], studentNo);

    const sex = row.text('sex');
    const birthDate = readBirthDate(row, row.textOrDate('birthDate'));
    if (birthDate && birthDate > options.today) row.reject(['birthDate'], 'notYetHappened');
    const { guardians, unownedPhone } = readGuardians(row);
    const typed = {
      ...readName(row),
      studentNo,
      lrn: ids.lrn,
      birthDate,
      sex: sex ? (readSex(sex) ?? row.reject(['sex'], 'notASex')) : caption.sex,
      address: addressParts.flatMap((part) => row.text(part) ?? []).join(', ') || null,
      phone: readPhone(row, 'phone') ?? unownedPhone,
      email: row.text('email'),
    };
    const student = row.check(studentFields, typed, columnsOf);

    const remark = readLeaving(row);
    if (remark === 'unclear') unclear.push(rowName(place));
    const leaving = remark === 'unclear' ? undefined : remark;
    const placement = readSection(row);
    return student && { ids, student, guardians, ...placement, startYear: caption.startYear, leaving };
  });

  if (unclear.length > 0)
    reading.notes.push(importWordsIn(options.language)('unclearRemarks', { rows: unclear.join(', ') }));
  return reading;
}
