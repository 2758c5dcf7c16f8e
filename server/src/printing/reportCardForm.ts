import {
  formatRate,
  schoolDaysOf,
  summaryOf,
  type Attendance,
  type Summary,
} from '@talaan/core/attendance/rules';
import { monthsSpanning } from '@talaan/core/common/calendar';
import { monthName, NO_VALUE } from '@talaan/core/common/formats';
import { formatShort } from '@talaan/core/common/numbers';
import type { Language } from '@talaan/core/common/phrases';
import type { GradeReport } from '@talaan/core/grades/api';
import { formatFinal, quarterName, quartersOf } from '@talaan/core/grades/rules';
import { placementName } from '@talaan/core/school/levels';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';

import type { Form } from '../files/forms';
import type { Table } from '../files/pdfTable';
import { facts, letterhead, notes, signatures } from './formParts';
import { registerName, type Learner } from './learners';
import { wordsIn } from './words';

const MONTHS_IN_A_ROW = 13;

const centered = (width: number) => ({ width, align: 'center' as const });

function gradesTable(report: GradeReport, language: Language): Table {
  const t = wordsIn(language);
  const quarters = quartersOf(report);
  const finalOf = (value: number | null) => (value === null ? '' : formatFinal(value, report));
  return {
    heading: t('progress'),
    ruled: true,
    columns: [{ width: 9 }, ...quarters.map(() => centered(2)), centered(3), centered(4)],
    rows: [
      {
        look: 'strong',
        cells: [
          t('learningArea'),
          ...quarters.map((one) => quarterName(one, report)),
          t('final'),
          t('remarks'),
        ],
      },
      ...report.subjects.map(({ subjectName, quarters: runs, scores, final, remark }) => ({
        cells: [
          subjectName,
          ...scores.map((score, index) =>
            score !== null ? formatShort(score) : runs.includes(index + 1) ? '' : NO_VALUE,
          ),
          finalOf(final),
          t(remark),
        ],
      })),
      {
        look: 'strong',
        cells: [
          t(report.complete ? 'average' : 'averageSoFar'),
          ...quarters.map(() => ''),
          finalOf(report.gpa) || NO_VALUE,
        ],
      },
    ],
  };
}

const attendanceLines = [
  ['schoolDays', ({ present, late, absent, excused }: Summary) => present + late + absent + excused],
  ['present', ({ present }: Summary) => present],
  ['late', ({ late }: Summary) => late],
  ['absent', ({ absent }: Summary) => absent],
  ['excused', ({ excused }: Summary) => excused],
] as const;

function attendanceTables(
  { startsOn, endsOn }: Learner,
  attendance: Attendance,
  language: Language,
): Table[] {
  const t = wordsIn(language);
  const marked = new Set(schoolDaysOf(attendance).map(({ date }) => date.slice(0, 7)));
  const year = summaryOf(attendance);
  const periods = [
    ...monthsSpanning([startsOn, endsOn, ...marked]).map((month) => ({
      name: monthName(month, language).slice(0, 3),
      summary: marked.has(month) && summaryOf(attendance, month),
    })),
    { name: t('total'), summary: year },
  ];

  const tables: Table[] = [];
  while (periods.length > 0) {
    const shown = periods.splice(0, MONTHS_IN_A_ROW + 1);
    tables.push({
      heading: t('attendance'),
      ruled: true,
      columns: [{ width: 5 }, ...shown.map(({ summary }) => centered(summary === year ? 3.6 : 2))],
      rows: [
        { look: 'strong', cells: ['', ...shown.map(({ name }) => name)] },
        ...attendanceLines.map(([word, count]) => ({
          cells: [t(word), ...shown.map(({ summary }) => (summary ? String(count(summary)) : ''))],
        })),
      ],
    });
  }
  return [...tables, notes(`${t('rate')}: ${formatRate(year.rate)}`)];
}

/** After DepEd's School Form 9. It bears no date of printing, so a closed year's card never changes. */
export function reportCardForm(
  learner: Learner,
  report: GradeReport,
  attendance: Attendance,
  language: Language,
): Form {
  const t = wordsIn(language);
  const { birthDate, sex, yearLabel } = learner;
  const age = birthDate && String(differenceInYears(parseISO(learner.startsOn), parseISO(birthDate)));
  return {
    footer: `${learner.studentNo} · ${yearLabel}`,
    tables: [
      letterhead(learner.schoolName, t('reportCardTitle'), `${t('schoolYear')} ${yearLabel}`),
      facts([t('name'), registerName(learner)], [t('lrn'), learner.lrn], [t('studentNo'), learner.studentNo]),
      facts([t('placement'), placementName(learner, language)], [t('age'), age], [t('sex'), sex && t(sex)]),
      gradesTable(report, language),
      notes(t('scale')),
      ...attendanceTables(learner, attendance, language),
      signatures([{ role: t('adviser'), name: learner.adviserName }, { role: t('schoolHead') }]),
      signatures(
        quartersOf(report).map((quarter) => ({ role: quarterName(quarter, report) })),
        t('guardianSignature'),
      ),
    ],
  };
}
