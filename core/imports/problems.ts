import type { Phrases } from '../common/phrases';

export const importProblems = {
  fileTooLarge: [
    'This file is over {{limit}} MB. Save it as .xlsx without pictures, or split it.',
    'Lampas sa {{limit}} MB ang file na ito. I-save bilang .xlsx na walang larawan, o hatiin ito.',
  ],
  unpacksTooLarge: [
    'This file unpacks to over {{limit}} MB. Copy just the table into a new file.',
    'Lampas sa {{limit}} MB ang file na ito kapag binuksan. Kopyahin lang ang talahanayan sa bagong file.',
  ],
  tooManyCells: [
    'This file has too many cells. Copy just the table into a new file.',
    'Masyadong maraming cell ang file na ito. Kopyahin lang ang talahanayan sa bagong file.',
  ],
  tooManyRows: [
    'This file has over {{limit}} rows. Split it, and import each part.',
    'Lampas sa {{limit}} row ang file na ito. Hatiin ito, saka i-import ang bawat bahagi.',
  ],
  unreadableFile: [
    'This file can’t be read. Save it as .xlsx, .xls or .csv, without a password.',
    'Hindi mabasa ang file na ito. I-save bilang .xlsx, .xls o .csv, nang walang password.',
  ],
  openQuote: [
    'Row {{row}} has a quotation mark that is never closed',
    'May panipi sa row {{row}} na hindi isinara',
  ],
  missingColumn: [
    'A column is missing: {{columns}}. Check the headings, or start from the template.',
    'May kulang na column: {{columns}}. Suriin ang mga heading, o gamitin ang template.',
  ],
  noLearners: ['There are no learners in this file', 'Walang mag-aaral sa file na ito'],
  noRows: ['This file has no rows to import', 'Walang row na mai-import sa file na ito'],
  importNeedsYear: [
    'Add a school year first, then import this file',
    'Magdagdag muna ng taong panuruan, saka i-import ang file na ito',
  ],
  fixBadRows: [
    'Nothing was imported. Fix the bad rows first.',
    'Walang na-import. Ayusin muna ang mga row na may mali.',
  ],
  previewOutdated: [
    'Nothing was imported: the records changed after this preview. Check it again.',
    'Walang na-import: nagbago ang mga rekord matapos ang preview na ito. Suriin itong muli.',
  ],

  rivalColumn: [
    'Another column with this heading holds something else. Keep one list, with one column of each kind.',
    'Iba ang laman ng isa pang column na may ganitong heading. Isang listahan lang, at isang column bawat uri.',
  ],
  spreadsheetError: ['This cell holds a formula’s error', 'Error ng formula ang laman ng cell na ito'],
  garbledText: [
    '“{{typed}}” has a garbled letter, perhaps ñ. Type it again.',
    'May sirang titik ang “{{typed}}”, marahil ay ñ. I-type itong muli.',
  ],
  turnedIntoDate: [
    'The spreadsheet turned this into the date {{typed}}. Format the column as Text, and type it again.',
    'Ginawa itong petsang {{typed}} ng spreadsheet. Gawing Text ang format ng column, saka i-type muli.',
  ],
  roundedNumber: [
    'The spreadsheet rounded this to {{typed}}. Format the column as Text, and type it again.',
    'Ginawa itong {{typed}} ng spreadsheet. Gawing Text ang format ng column, saka i-type muli.',
  ],
  repeatedInFile: [
    '“{{typed}}” is repeated: it is also in row {{row}}',
    'Naulit ang “{{typed}}”: nasa row {{row}} din ito',
  ],
  notADate: ['“{{typed}}” is not a real date', 'Hindi totoong petsa ang “{{typed}}”'],
  monthFirstExpected: [
    '“{{typed}}” has the day first, but this column has the month first',
    'Araw ang nauuna sa “{{typed}}”, pero buwan ang nauuna sa column na ito',
  ],
  dayFirstExpected: [
    '“{{typed}}” has the month first, but this column has the day first',
    'Buwan ang nauuna sa “{{typed}}”, pero araw ang nauuna sa column na ito',
  ],
  notASex: ['Write M or F instead of “{{typed}}”', 'M o F ang ilagay sa halip na “{{typed}}”'],
  notALevel: [
    '“{{typed}}” is not a grade level such as Grade 7',
    'Hindi baitang ang “{{typed}}”. Halimbawa: Baitang 7',
  ],
  levelNeeded: [
    'Give the grade level of section “{{section}}”',
    'Ilagay ang baitang ng seksyong “{{section}}”',
  ],
  leftOtherSection: [
    'This student is now in {{section}}. If they only changed section, clear this remark. If they left the school, edit their enrollment.',
    'Nasa {{section}} na ang mag-aaral na ito. Kung lumipat lang ng seksyon, burahin ang punang ito. Kung umalis sa paaralan, i-edit ang enrollment niya.',
  ],
  leftButCompleted: [
    'This student completed {{year}}. Clear this remark, or edit their enrollment.',
    'Natapos ng mag-aaral na ito ang {{year}}. Burahin ang punang ito, o i-edit ang enrollment niya.',
  ],
  leftInOtherYear: [
    '{{date}} is not in school year {{year}}. Correct the date, or clear this remark.',
    'Wala sa taong {{year}} ang {{date}}. Itama ang petsa, o burahin ang punang ito.',
  ],
  seenAfterLeaving: [
    'This student was in school on {{seenOn}}, after {{date}}. Correct the date, or clear this remark.',
    'Nasa paaralan ang mag-aaral na ito noong {{seenOn}}, pagkatapos ng {{date}}. Itama ang petsa, o burahin ang punang ito.',
  ],
  notARole: [
    '“{{typed}}” is not a role. Use Admin, Registrar, Teacher, Cashier, Nurse, Librarian, Counselor or Gate.',
    'Hindi tungkulin ang “{{typed}}”. Gamitin ang Admin, Registrar, Guro, Kahera, Nars, Librarian, Counselor o Gate.',
  ],
  nameNotSplit: [
    'Write “{{typed}}” as Last name, First name, Middle name',
    'Isulat ang “{{typed}}” bilang Apelyido, Unang pangalan, Gitnang pangalan',
  ],
  noStudentId: ['Give a student ID or an LRN', 'Maglagay ng student ID o LRN'],
  twoStudents: [
    'This ID belongs to {{ofId}}, but the LRN belongs to {{ofLrn}}',
    'Kay {{ofId}} ang ID na ito, pero kay {{ofLrn}} ang LRN',
  ],
  otherLrn: [
    'This ID belongs to {{name}}, whose LRN is {{lrn}}',
    'Kay {{name}} ang ID na ito, at {{lrn}} ang LRN niya',
  ],
  lostZeros: [
    'This may be {{id}}, the ID of {{name}}, without its zeros. Format the column as Text, and type it again.',
    'Baka ito ang {{id}}, ang ID ni {{name}}, na nawalan ng mga zero. Gawing Text ang format ng column, saka i-type muli.',
  ],
  otherName: [
    'This belongs to {{name}}, who is not the one named in this row',
    'Kay {{name}} ito, pero iba ang pangalan sa row na ito',
  ],
  notABalance: [
    '“{{typed}}” is not an amount such as 1,250.50, up to ₱10,000,000',
    'Hindi halaga ang “{{typed}}”. Halimbawa: 1,250.50, hanggang ₱10,000,000',
  ],
  decimalComma: [
    'The comma in “{{typed}}” may be a slip. Write centavos after a point, as in 1,250.50.',
    'Baka mali ang kuwit sa “{{typed}}”. Isulat ang sentimo pagkatapos ng tuldok, gaya ng 1,250.50.',
  ],
  sameStudentTwice: ['Row {{row}} is also {{name}}', 'Si {{name}} din ang nasa row {{row}}'],
} satisfies Phrases;
