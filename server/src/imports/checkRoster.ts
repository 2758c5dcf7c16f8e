import { readFile, stat } from 'node:fs/promises';

import { explain } from '@talaan/core/api/errors';
import { wallClock } from '@talaan/core/common/dates';
import type { Answers } from '@talaan/core/imports/api';
import { MAX_FILE_MEGABYTES, MEGABYTE } from '@talaan/core/imports/limits';
import { rowName } from '@talaan/core/imports/rowReader';

import { SetupError } from '../settings';
import { readImport, type ReadingOf } from './readImport';

const optionNames = { dateOrder: '--dates', nameEnding: '--names-end-with' };

/** Reads a file as an import does, with no database. Gives the learners as JSON, or throws what is wrong. */
export async function checkRoster(path: string, answers: Answers, now: Date): Promise<string> {
  const file = await stat(path).catch(() => undefined);
  if (!file?.isFile()) throw new SetupError(`There is no file at ${path}.`);
  if (file.size > MAX_FILE_MEGABYTES * MEGABYTE)
    throw new SetupError(explain('fileTooLarge', 'en', { limit: MAX_FILE_MEGABYTES }));

  const today = wallClock(now, 'Asia/Manila').date;
  const bytes = await readFile(path);
  const { reading, fault } = await readImport({ kind: 'students', bytes, language: 'en', today, ...answers });
  if (fault) throw new SetupError(explain(fault.code, 'en', fault.values));

  const { entries, badCells, questions, notes } = reading as ReadingOf<'students'>;
  const faults = [
    ...badCells.map(({ column, heading, message, ...place }) =>
      [`Row ${rowName(place)}`, column && `, column ${column} (${heading})`, `: ${message}`]
        .filter(Boolean)
        .join(''),
    ),
    ...questions
      .filter(({ name }) => !answers[name])
      .map(({ name, example, choices }) => {
        const options = choices.map(({ value, reading: read }) => `${optionNames[name]} ${value} (${read})`);
        return `Nothing in the file says how to read “${example}”. Add ${options.join(' or ')}.`;
      }),
  ];
  if (faults.length > 0) throw new SetupError(faults.join('\n'));

  for (const note of notes) console.error(note);
  const learners = entries.map(({ student }) => ({
    lrn: student.lrn ?? '',
    studentNo: student.studentNo,
    lastName: student.lastName,
    firstName: student.firstName,
    middleName: student.middleName ?? '',
    suffix: student.suffix ?? '',
    sex: student.sex?.[0]?.toUpperCase() ?? '',
    birthDate: student.birthDate ?? '',
  }));
  return JSON.stringify(learners, null, 1);
}
