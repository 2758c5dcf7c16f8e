import { CFB, utils, write } from '@e965/xlsx';
import { dateColumn } from '@talaan/core/imports/dates';
import { splitName } from '@talaan/core/imports/names';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { rosterRows, workbookOf } from '../../dev/demo/rosterFile';
import { readImport } from '../src/imports/readImport';
import { schoolForm1 } from './support/sf1';

async function read(file, answers) {
  const bytes = Array.isArray(file) ? workbookOf({ List: file }) : Buffer.from(file);
  const { reading, fault } = await readImport({
    kind: 'students',
    bytes,
    language: 'en',
    today: '2026-11-27',
    ...answers,
  });
  return {
    ...reading,
    fault: fault?.code,
    students: reading?.entries.map(({ student }) => student),
    bad: reading?.badCells.map(({ row, column, message }) => `${column}${row} ${message}`),
  };
}

const csvOf = (rows, separator = ',') =>
  rows
    .map((row) => row.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator))
    .join('\r\n');
const namesOf = ({ students }) =>
  students.map((one) => [one.lastName, one.firstName, one.middleName, one.suffix]);
const placesOf = ({ entries }) =>
  entries.map(({ gradeLevel, section, student }) => [gradeLevel, section, student.sex]);

describe('School Form 1', () => {
  test.each([
    [
      'junior',
      'biff8',
      'Grade 10',
      'NARRA',
      [
        ['ELENA UY TORRES', 'Mother', '09170000000'],
        ['RAMON LIM', 'Father', null],
      ],
    ],
    ['senior', 'biff8', 'Grade 11', 'STEM-A', [['LOURDES UY', 'GRANDMOTHER', '09170000000']]],
    ['senior', 'csv', 'Grade 11', 'STEM-A', [['LOURDES UY', 'GRANDMOTHER', '09170000000']]],
  ])('the %s layout, saved as %s', async (layout, format, level, section, guardians) => {
    const roster = await read(workbookOf({ sf1: schoolForm1({ senior: layout === 'senior' }) }, format));
    expect(roster).toMatchObject({ bad: [], questions: [], ignoredColumns: ['MOTHER TONGUE'] });
    expect(namesOf(roster)).toEqual([
      ['DE LA PAZ', 'JUAN CARLO', 'DEL PILAR', 'JR.'],
      ['IBAÑEZ', 'MA. NIÑA', null, null],
      ['YAP', 'BEA', 'GO', null],
    ]);
    expect(roster.students[0]).toMatchObject({
      studentNo: '404834170001',
      birthDate: '2011-03-04',
      address: 'PUROK 3, POBLACION, AURORA, ZAMBOANGA DEL SUR',
      phone: null,
    });
    expect(placesOf(roster)).toEqual([
      [level, section, 'male'],
      [level, section, 'female'],
      [level, section, 'female'],
    ]);
    expect(roster.entries.map(({ leaving }) => leaving)).toEqual([
      undefined,
      undefined,
      { status: 'transferred', leftOn: '2026-08-01' },
    ]);
    expect(roster.entries[0].guardians.map(({ name, relation, phone }) => [name, relation, phone])).toEqual(
      guardians,
    );
  });

  test('a blank one has no learners, and a form with no IDs lacks a column', async () => {
    expect((await read(schoolForm1({ learners: false }))).fault).toBe('noLearners');
    expect(
      (
        await read([
          ['No.', 'NAME'],
          [1, 'Lim, Ana'],
        ])
      ).fault,
    ).toBe('missingColumn');
  });
});

test('every ordinary way of saving one table gives the same students', async () => {
  const rows = rosterRows(45);
  const [headings, ...body] = rows;
  const asTyped = body.map((row) =>
    Object.assign([...row], {
      0: { t: 'n', v: Number(row[0]), z: '000000' },
      1: Number(row[1]),
      6: { t: 'n', v: Date.parse(row[6]) / 86_400_000 + 25_569, z: 'm/d/yy' },
      12: Number(row[12]),
    }),
  );
  const filipino =
    'Numero ng mag-aaral,LRN,Apelyido,Pangalan,Gitnang pangalan,Kasarian,Petsa ng kapanganakan,Baitang,Pangkat,Tirahan,Pangalan ng ina,Pangalan ng ama,Telepono ng magulang';
  const contentOf = ({ entries }) => entries.map(({ place, ...entry }) => entry);
  const plain = await read(csvOf(rows));
  expect(plain.students.map(({ studentNo, lastName }) => [studentNo, lastName])).toEqual(
    body.map((row) => [row[0], row[2]]),
  );

  for (const file of [
    `\uFEFF${csvOf(rows, ';')}`,
    csvOf(rows).normalize('NFD'),
    iconv.encode(csvOf([['Master list'], [], ...rows, ['TOTAL', '45']]), 'windows-1252'),
    iconv.encode(csvOf(rows, '\t'), 'utf-16'),
    workbookOf({ List: [headings, ...asTyped] }),
    workbookOf({ List: [headings, ...asTyped] }, 'biff8'),
    workbookOf({ One: rows.slice(0, 9), Two: [headings, ...rows.slice(9)] }),
    [filipino.split(','), ...body],
    rows.map((row) => row.toReversed()),
  ]) {
    expect(contentOf(await read(file))).toEqual(contentOf(plain));
  }
});

test.each([';', '\t'])('a file split by %j may have more commas than separators', async (separator) => {
  const address = 'Purok 3, Poblacion, Aurora, Zamboanga del Sur';
  const rows = [
    ['ID', 'Name', 'Address'],
    ['1', 'Ibañez, Ana, Go', address],
    ['2', 'Lim, Ben, Uy', address],
  ];
  for (const titles of [[], [['Master list'], []], [['Rizal High, Aurora', '', '']]]) {
    expect((await read(csvOf([...titles, ...rows], separator))).students).toMatchObject([
      { lastName: 'Ibañez', middleName: 'Go', address },
      { lastName: 'Lim', middleName: 'Uy', address },
    ]);
  }
});

test.each([';', '\t'])(
  'a file split by %j may have as many commas in its title and headings as in each row',
  async (separator) => {
    const rows = [
      ['Rizal High, Aurora, Zamboanga del Sur', ''],
      ['ID', 'Name (Last, First, Middle)'],
      ['1', 'Ibañez, Ana, Go'],
    ];
    expect(namesOf(await read(csvOf(rows, separator)))).toEqual([['Ibañez', 'Ana', 'Go', null]]);
  },
);

test.each([
  'ID,Name,Phone\n1,"Go, Al",555 0101; 555 0102; 555 0103',
  'Class list\nRizal High\n\nID;Name\n1;Go, Al',
  'Rizal High, Aurora; 2026\nID\tName\n1\tGo, Al',
  'sep=;\n"ID";"Name"\n"1";"Go, Al"',
  'ID | Name\n1 | Go, Al',
])('the headings tell the separator of %j', async (text) => {
  expect(namesOf(await read(text))).toEqual([['Go', 'Al', null, null]]);
});

test('every bad cell is named by row and column', async () => {
  const { bad, students } = await read(`Student ID,LRN,Last name,First name,Sex,Birth date,Grade
    1,404834170001,Lim,Ana,F,2011-03-04,7
    2,4.04834E+11,Lim,Ben,M,2011-02-30,7
    1,404834170003,Lim,Cara,X,2030-01-01,13
    4,404834000000,#REF!,,M,,
    5,4048,PEÃ‘A,Eva,,,
    ,,Lim,Fe,,,`);
  expect(students).toHaveLength(1);
  expect(bad.toSorted()).toEqual(
    [
      /^A4 .*row 2/,
      /^A7 .*student ID/,
      /^B3 .*rounded/,
      /^B5 .*rounded/,
      /^B6 .*12 digits/,
      /^C5 .*error/,
      /^C6 .*garbled/,
      /^D5 .*required/,
      /^E4 .*M or F/,
      /^F3 .*real date/,
      /^F4 .*hasn’t come yet/,
      /^G4 .*grade level/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

describe('dates', () => {
  const born = async (dates, answers, heading = 'Birthday') => {
    const roster = await read(
      [['ID', 'Name', heading], ...dates.map((date, index) => [index + 1, 'Lim, Ana', date])],
      answers,
    );
    return { ...roster, dates: roster.students.map(({ birthDate }) => birthDate) };
  };

  test('each way of writing 4 March 2011', async () => {
    const forms = [
      '2011/3/4',
      '4 Mar 2011',
      'March 4, 2011',
      '04-Mar-11',
      'Marso 4, 2011',
      '20110304',
      40_606,
      '2011-03-04 00:00:00',
    ];
    expect((await born(forms)).dates).toEqual(forms.map(() => '2011-03-04'));
  });

  test('one date or the heading settles the whole column, and a date in the other order is bad', async () => {
    expect(await born(['3/4/2011', '31/12/2010'])).toMatchObject({
      dates: ['2011-04-03', '2010-12-31'],
      questions: [],
    });
    expect(await born(['3/4/11'], {}, 'DOB (dd/mm/yy)')).toMatchObject({
      dates: ['2011-04-03'],
      questions: [],
    });
    expect((await born(['12/31/2010', '1/20/2011', '20/1/2011'])).bad).toEqual([
      expect.stringMatching(/^C4 .*day first/),
    ]);
  });

  test('with nothing to settle it, the order is asked', async () => {
    expect((await born(['1/1/2011', '3/4/2011'])).questions).toMatchObject([
      { name: 'dateOrder', example: '3/4/2011' },
    ]);
    expect((await born(['3/4/2011'], { dateOrder: 'dayFirst' })).dates).toEqual(['2011-04-03']);
  });

  test('so is that of a column that a spreadsheet converted only in part', async () => {
    const april3 = { t: 'n', v: 40_636, z: 'm/d/yy' };
    expect(await born([april3, '31/12/2010'], { dateOrder: 'dayFirst' })).toMatchObject({
      dates: ['2011-03-04', '2010-12-31'],
      questions: [{ example: '04/03/2011' }],
    });
  });

  test('a column in either order is read right or asked about, never misread', () => {
    const day = fc.date({ min: new Date('1990-01-01'), max: new Date('2022-01-01'), noInvalidDate: true });
    const days = fc.array(
      day.map((date) => date.toISOString().slice(0, 10)),
      { minLength: 1, maxLength: 3 },
    );
    fc.assert(
      fc.property(days, fc.constantFrom('monthFirst', 'dayFirst'), (dates, order) => {
        const typed = dates.map((date) =>
          date.replace(/(.+)-(.+)-(.+)/, order === 'dayFirst' ? '$3/$2/$1' : '$2/$3/$1'),
        );
        const columnWith = (answer) => dateColumn('Born', typed, '2026-11-27', answer);
        expect(typed.map(columnWith(columnWith().doubtful && order).read)).toEqual(dates);
      }),
    );
  });
});

describe('remarks', () => {
  const remarked = (remark, { status = '', ...answers } = {}) =>
    read(
      [
        ['ID', 'Name', 'Status', 'Remarks'],
        [1, 'Go, Al', status, remark],
      ],
      answers,
    );

  test.each([
    ['T/O', 'transferred', null],
    ['t/o Rizal High (P) 08/14/2026', 'transferred', '2026-08-14'],
    ['CCT T/O DATE:2026/08/14', 'transferred', '2026-08-14'],
    ['T/I DATE:2026/09/01 T/O', 'transferred', null],
    ['T/O 2026-08-14; CCT 2026-09-01', 'transferred', '2026-08-14'],
    ['T/O Marikina High, 6/15/2026 - 8/14/2026', 'transferred', '2026-08-14'],
    ['Transfered Out 14-Aug-26', 'transferred', '2026-08-14'],
    ['Lumipat noong Agosto 14, 2026', 'transferred', '2026-08-14'],
    ['DRP - family problem, Aug. 14, 2026', 'dropped', '2026-08-14'],
    ['Dropped August 14, 2026', 'dropped', '2026-08-14'],
    ['Drop-out (August 2026)', 'dropped', null],
    ['NLPA', 'dropped', null],
  ])('“%s” is %s on %s', async (remark, status, leftOn) => {
    expect(await remarked(remark)).toMatchObject({
      entries: [{ leaving: { status, leftOn } }],
      questions: [],
    });
  });

  test.each([
    ['T/I 2026-08-14', 0],
    ['Transferred-in', 0],
    ['Transferred from Rizal High', 0],
    ['Transferred to 7-Luna', 1],
    ['Dropped Music', 1],
    ['May drop out', 1],
    ['Sibling T/O', 1],
    ['Lumipat ng bahay', 1],
    ['DRP 2026-07-01, returned 2026-08-14', 1],
  ])('“%s” ends nothing, with %i notes', async (remark, noteCount) => {
    const { entries, notes } = await remarked(remark);
    expect([entries[0].leaving, notes.length]).toEqual([undefined, noteCount]);
  });

  test('a status is read with the remark beside it', async () => {
    const august14 = { t: 'n', v: 46_248, z: 'm/d/yy' };
    for (const [remark, status] of [
      [august14, 'Dropped'],
      ['DRP 2026-08-14', 'Old student'],
    ]) {
      const { entries } = await remarked(remark, { status });
      expect(entries[0].leaving).toEqual({ status: 'dropped', leftOn: '2026-08-14' });
    }
  });

  test('two columns of remarks are both read', async () => {
    const { entries } = await read('ID;Name;Remarks;Remarks\n1;Go, Al;CCT;T/O');
    expect(entries[0].leaving).toEqual({ status: 'transferred', leftOn: null });
  });

  test('a date that reads both ways is asked about, and one that is unreal or yet to come is bad', async () => {
    expect(await remarked('T/O 7/8/2026', { dateOrder: 'dayFirst' })).toMatchObject({
      entries: [{ leaving: { leftOn: '2026-08-07' } }],
      questions: [{ name: 'dateOrder', example: '7/8/2026' }],
    });
    expect((await remarked('T/O 2026-09-31')).bad).toEqual(['D2 “2026-09-31” is not a real date']);
    expect((await remarked('T/O 2026-11-28')).bad).toEqual([expect.stringMatching(/^D2 .*hasn’t come yet/)]);
  });
});

describe('names in one column', () => {
  test.each([
    ['Dizon, Carlo M. Jr.', ['Dizon', 'Carlo', 'M.', 'Jr.']],
    ['DIZON JR., CARLO, MENDOZA', ['DIZON', 'CARLO', 'MENDOZA', 'JR.']],
    ['Dizon, III, Carlo', ['Dizon', 'Carlo', null, 'III']],
    ['DIZON, CARLO, , MENDOZA', ['DIZON', 'CARLO', 'MENDOZA', null]],
    ['DIZON, CARLO JR. V.', ['DIZON', 'CARLO', 'V.', 'JR.']],
    ['DE LOS SANTOS, JOHN MARK, N/A', ['DE LOS SANTOS', 'JOHN MARK', null, null]],
  ])('%s', (text, parts) => expect(namesOf({ students: [splitName(text)] })).toEqual([parts]));

  test('whether the last word is a middle name is taken from the heading, or else asked', async () => {
    const list = (heading) => [
      ['ID', heading],
      [1, 'ABAD, JOHN MARK DEL ROSARIO'],
      [2, 'DIZON, CARLO MENDOZA JR.'],
    ];
    const split = [
      ['ABAD', 'JOHN MARK', 'DEL ROSARIO', null],
      ['DIZON', 'CARLO', 'MENDOZA', 'JR.'],
    ];
    expect(namesOf(await read(list('Name (Surname, First name Middle name)')))).toEqual(split);
    expect((await read(list('Name of Learner'))).questions).toMatchObject([{ name: 'nameEnding' }]);
    expect(namesOf(await read(list('Name'), { nameEnding: 'middleName' }))).toEqual(split);
  });

  test('one heading may span the parts of the name', async () => {
    const roster = await read('ID;NAME (Last Name, First Name, Middle Name);;;Sex\n1;DELA CRUZ,;JUAN;GO;M');
    expect(namesOf(roster)).toEqual([['DELA CRUZ', 'JUAN', 'GO', null]]);
  });

  test('a name with no comma is never split by guessing', async () => {
    expect((await read('ID,Name\n1,Juan Dela Cruz')).bad).toEqual([
      expect.stringMatching(/^B2 .*Last name, First name/),
    ]);
  });
});

describe('class lists', () => {
  test('titles, dividers and sheet names give the section and sex, and totals and signatures are no students', async () => {
    const headings = ['No.', 'Student #', 'Surname', 'Given name'];
    const roster = await read(
      workbookOf({
        '7-Rizal': [
          headings,
          ['', 'MALE'],
          [1, '01', 'Total', 'Ben'],
          ['Total male: 1'],
          ['GIRLS'],
          [1, '02', 'Lim', 'Ana'],
          [2],
          [3],
        ],
        Others: [
          ['Class list: Grade 8 - Luna (SY 2026-2027)'],
          headings,
          [1, '03', 'Go', 'Al'],
          ['Grade 9 - Del Pilar'],
          [1, '04', 'Sy', 'Jo'],
          ['Prepared by:'],
          ['', 'Teresa Villanueva'],
          [2, '05', 'Uy', 'Fe'],
        ],
        Summary: [['Boys', 1]],
      }),
    );
    expect(roster).toMatchObject({
      bad: [],
      ignoredColumns: ['No.'],
      notes: [expect.stringContaining('Summary')],
    });
    expect(placesOf(roster)).toEqual([
      ['Grade 7', 'Rizal', 'male'],
      ['Grade 7', 'Rizal', 'female'],
      ['Grade 8', 'Luna', null],
      ['Grade 9', 'Del Pilar', null],
      ['Grade 9', 'Del Pilar', null],
    ]);
  });

  test('a note neither ends the table nor hides a row that lacks its ID', async () => {
    const roster = await read(
      'ID;Surname;First name;Remarks\n1;Wala;Al\nNote: see over\n;Go;Bo;Note: new\n;;;checked',
    );
    expect([namesOf(roster), roster.bad]).toEqual([
      [['Wala', 'Al', null, null]],
      ['A4 Give a student ID or an LRN'],
    ]);
  });

  test('a section in a merged cell holds for each of its rows', async () => {
    const sheet = utils.aoa_to_sheet([
      ['Grade & Section', 'ID', 'Name'],
      ['VII - Rizal', 1, 'Go, Al'],
      ['', 2, 'Sy, Jo'],
    ]);
    sheet['!merges'] = [utils.decode_range('A2:A3')];
    const roster = await read(write(utils.book_new(sheet), { type: 'buffer' }));
    expect(placesOf(roster)).toEqual([
      ['Grade 7', 'Rizal', null],
      ['Grade 7', 'Rizal', null],
    ]);
  });

  test('an e-mail after a guardian’s name is the guardian’s', async () => {
    const { entries } = await read('ID;Name;Guardian;Email\n1;Lim, Ana;Rosa Lim;rosa@example.com');
    expect(entries).toMatchObject([{ student: { email: null }, guardians: [{ email: 'rosa@example.com' }] }]);
  });

  test('nobody is lost to a second list beside the first, an open quote or a long gap', async () => {
    expect((await read('ID;Name;ID;Name\n1;Go, Al;2;Lim, Ana')).bad).toEqual([
      expect.stringMatching(/^C2 Another column/),
    ]);
    expect((await read('ID;Name;Note\n1;Go, Al;"new\n2;Lim, Ana;\n')).fault).toBe('openQuote');
    expect((await read(`ID;Name\n1;Go, Al${'\n'.repeat(50_000)}2;Lim, Ana`)).students).toHaveLength(2);
  });
});

test('a file past a limit, or that is no table, is refused', async () => {
  expect((await read(`ID;Name\n${'1;Go, Al\n'.repeat(20_001)}`)).fault).toBe('tooManyRows');
  expect((await read(workbookOf({ List: rosterRows(1) }).subarray(0, 900))).fault).toBe('unreadableFile');
  expect((await read('%PDF-1.7\n\0\0\0')).fault).toBe('unreadableFile');
  expect((await read('')).fault).toBe('noLearners');

  const swollen = workbookOf({ List: rosterRows(1) });
  const unpackedSizeOfFirstEntry = swollen.indexOf('PK\x01\x02') + 24;
  swollen.writeUInt32LE(60_000_000, unpackedSizeOfFirstEntry);
  expect((await read(swollen)).fault).toBe('unpacksTooLarge');
  swollen.writeUInt32LE(10, unpackedSizeOfFirstEntry);
  expect((await read(swollen)).fault).toBe('unreadableFile');
});

test('a file with over 500,000 filled cells is refused, and empty cells don’t count', async () => {
  expect((await read(`${'1,'.repeat(1000)}\n`.repeat(501))).fault).toBe('tooManyCells');
  expect((await read(`ID,Name\n1,"Go, Al"\n${','.repeat(510_000)}`)).students).toHaveLength(1);

  const archive = CFB.read(workbookOf({ List: rosterRows(1) }), { type: 'buffer' });
  CFB.utils.cfb_add(archive, 'xl/worksheets/sheet2.xml', Buffer.from('<c><v>1</v></c>'.repeat(510_000)));
  expect((await read(CFB.write(archive, { type: 'buffer', fileType: 'zip' }))).fault).toBe('tooManyCells');
});
