import { statuses } from '@talaan/core/attendance/api';
import { weekdayNames, weekdayOf } from '@talaan/core/common/calendar';
import { formatDay, monthName, NO_VALUE } from '@talaan/core/common/formats';
import type { Language } from '@talaan/core/common/phrases';
import { placementName } from '@talaan/core/school/levels';
import type { CellObject, Row } from 'write-excel-file/node';

import { ruled, shaded } from '../files/cellStyles';
import type { PlannedFile } from '../http/fileRoute';
import { Refusal } from '../http/refusal';
import type { Call } from '../http/route';
import { inWorker } from '../workers';
import { registerName } from './learners';
import { figuresOf, readMonth, type Month } from './monthFigures';
import { sectionInReach } from './sections';
import { wordsIn } from './words';

const codes = { present: '', late: 'L', absent: 'X', excused: 'E', unmarked: '–' };

const cell = (value: string | number, style: object) => ({ value, align: 'center', ...style }) as CellObject;
const label = (value: string, style: object) => cell(value, { ...style, align: 'left', wrap: true });
const across = (columnSpan: number, first: CellObject): Row => [
  { ...first, columnSpan },
  ...Array(columnSpan - 1).fill(null),
];

function dailyRows(month: Month, language: Language): Row[] {
  const t = wordsIn(language);
  const { dates, classDays } = month;

  function studentRow(
    { days, summary, joinedOn, left, ...name }: Month['students'][number],
    index: number,
  ): Row {
    const remarks = [
      joinedOn && `${t('joined')} ${formatDay(joinedOn, language)}`,
      left && `${t(left.as)} ${formatDay(left.on, language)}`,
    ];
    return [
      cell(index + 1, ruled),
      label(registerName(name), ruled),
      ...dates.map((date) =>
        classDays.has(date)
          ? cell(codes[days.find((day) => day.date === date)?.status ?? 'unmarked'], ruled)
          : shaded,
      ),
      ...statuses.map((status) => cell(summary[status], ruled)),
      label(remarks.filter(Boolean).join('; '), ruled),
    ];
  }

  function totalRow(who: string, students: Month['students']): Row {
    const { attendedOn, summary } = figuresOf(students, month);
    return [
      ...across(2, label(t('totalPerDay', { who }), shaded)),
      ...dates.map((date) => (classDays.has(date) ? cell(attendedOn(date), shaded) : shaded)),
      ...statuses.map((status) => cell(summary[status], shaded)),
      shaded,
    ];
  }

  const tall = (heading: string) => cell(heading, { ...shaded, rowSpan: 2 });
  return [
    [
      tall('#'),
      tall(t('name')),
      ...dates.map((date) => cell(Number(date.slice(8)), shaded)),
      ...statuses.map((status) => tall(t(status))),
      tall(t('remarks')),
    ],
    [
      null,
      null,
      ...dates.map((date) => cell(weekdayNames(language)[weekdayOf(date)]!.slice(0, 2), shaded)),
      ...statuses.map(() => null),
      null,
    ],
    ...(['male', 'female', null] as const).flatMap((sex) => {
      const students = month.students.filter((student) => student.sex === sex);
      return students.length > 0
        ? [...students.map(studentRow), totalRow(t(sex ?? 'sexUnknown'), students)]
        : [];
    }),
    totalRow(t('everyone'), month.students),
  ];
}

function summaryRows(month: Month, language: Language): Row[] {
  const t = wordsIn(language);
  const ofSex = (sex: string) => month.students.filter((student) => student.sex === sex);
  const groups = [ofSex('male'), ofSex('female'), month.students].map((students) =>
    figuresOf(students, month),
  );
  const line = (name: string, values: (string | number)[], style: object = ruled, format?: string): Row => [
    ...across(2, label(name, style)),
    ...values.flatMap((value) =>
      across(3, cell(value, typeof value === 'number' ? { ...style, format } : style)),
    ),
  ];
  const figures = [
    'joined',
    'dropped',
    'transferred',
    'movedSection',
    'registered',
    'longAbsent',
    'dailyAverage',
  ] as const;
  return [
    line(t('classDays', { count: month.classDays.size }), [t('male'), t('female'), t('total')], shaded),
    ...figures.map((figure) =>
      line(
        t(figure),
        groups.map((group) => group[figure]),
      ),
    ),
    line(
      t('rate'),
      groups.map(({ summary }) => (summary.rate === null ? NO_VALUE : summary.rate / 1000)),
      ruled,
      '0.0%',
    ),
  ];
}

/** One for each line of the summary. Under it, they would often print alone on a second page. */
function signingCells(adviserName: string | null, language: Language): (CellObject | null)[] {
  const t = wordsIn(language);
  const toSignOn = { topBorderStyle: 'thin' };
  const [certified, adviser] = [t('certified'), adviserName ?? ''].map((text) => cell(text, { wrap: true }));
  return [
    certified!,
    null,
    null,
    adviser!,
    cell(t('adviser'), toSignOn),
    null,
    null,
    null,
    cell(t('schoolHead'), toSignOn),
  ];
}

/** After DepEd's School Form 2. `yearMonth` is YYYY-MM. */
export async function planMonthForm(call: Call, sectionId: string, yearMonth: string): Promise<PlannedFile> {
  const { language } = call;
  const t = wordsIn(language);
  const section = await sectionInReach(call, sectionId);
  const month = await readMonth(call.db, sectionId, section.yearId, yearMonth);
  const inYear = section.startsOn.slice(0, 7) <= yearMonth && yearMonth <= section.endsOn;
  if (month.students.length === 0 || !(inYear || month.classDays.size))
    throw new Refusal(404, 'nobodyToPrint');

  const about = `${placementName(section, language)} · ${monthName(yearMonth, language)} ${yearMonth.slice(0, 4)}`;
  const headings = [
    t('monthFormTitle'),
    section.schoolName,
    `${about} · ${t('schoolYear')} ${section.yearLabel}`,
  ];
  const signing = signingCells(section.adviserName, language);
  const data: Row[] = [
    ...headings.map((value) => [{ value, fontWeight: 'bold' as const }]),
    [t('monthFormCodes')],
    ...dailyRows(month, language),
    [],
    ...summaryRows(month, language).map((row, index) =>
      signing[index] ? [...row, null, ...across(12, signing[index])] : row,
    ),
  ];
  const widths = [4, 38, ...month.dates.map(() => 4), ...statuses.map(() => 10), 26];
  const sheet = {
    sheet: 'SF2',
    data,
    columns: widths.map((width) => ({ width })),
    stickyRowsCount: 6,
    stickyColumnsCount: 2,
  };
  return { name: `SF2 ${about}`, write: () => inWorker('writeCells', sheet) };
}
