const at = (cells) => Object.assign([], cells);
const address = ['PUROK 3', 'POBLACION', 'AURORA', 'ZAMBOANGA DEL SUR'];

/** School Form 1 as the Learner Information System lays it out: labels, two rows of headings, totals and a legend. */
export function schoolForm1({ senior = false, year = '2026 - 2027', learners = true } = {}) {
  const order = `(Last Name, First Name, ${senior ? 'Name Extension, ' : ''}Middle Name)`;
  const family = senior ? ['', '', 'UY, LOURDES', 'GRANDMOTHER'] : ['LIM, RAMON', 'TORRES,ELENA,UY,', '', ''];
  const learner = (lrn, names, sex, born, remarks = '') =>
    learners
      ? [lrn, '', names[Number(senior)], sex, born, 15, ...address, ...family, '09170000000', remarks]
      : [];
  return [
    ['School Form 1 (SF 1) School Register'],
    ['School ID ', 404834, 'Region IX', 'Division ', 'Zamboanga del Sur'],
    [
      'School Name ',
      'Aurora High',
      'School Year ',
      year,
      '',
      '',
      '',
      'Grade Level ',
      senior ? 'Grade 11' : 'Grade 10 (Year IV)',
      ...(senior ? [] : ['Section ', 'NARRA']),
    ],
    senior ? ['', 'Section', 'STEM-A'] : [],
    at({
      0: 'LRN',
      2: `NAME\n${order}`,
      3: 'Sex (M/F)',
      4: 'BIRTH DATE\n(mm/dd/yyyy)',
      5: 'MOTHER TONGUE (Grade 1 to 3 Only)',
      6: 'ADDRESS',
      10: 'PARENTS',
      12: 'GUARDIAN\n(if Not Parent)',
      14: 'Contact Number of Parent or Guardian',
      15: 'REMARKS',
    }),
    [
      ...Array(6),
      'House #/ Street/ Sitio/ Purok',
      'Barangay',
      'Municipality/ City',
      'Province',
      `Father's Name ${order}`,
      `Mother's Maiden Name ${order}`,
      'Name',
      'Relationship',
      '',
      '(Please refer to the legend)',
    ],
    learner(
      '404834170001',
      ['DE LA PAZ,JUAN CARLO JR., DEL PILAR', 'DE LA PAZ, JUAN CARLO, JR., DEL PILAR'],
      'M',
      '03-04-2011',
    ),
    [1, '', '<=== TOTAL MALE'],
    learner('404834170002', ['IBAÑEZ,MA. NIÑA, -', 'IBAÑEZ, MA. NIÑA'], 'F', '11/02/2011', 'CCT'),
    learner('404834170003', ['YAP,BEA, GO', 'YAP, BEA, GO'], 'F', '01/02/2011', 'T/O DATE:2026/08/01'),
    [2, '', '<=== TOTAL FEMALE'],
    [3, '', '<=== COMBINED'],
    ['List and Code of Indicators under REMARKS column'],
    ['Indicator', 'Code', 'Required Information', 'REGISTERED', 'Prepared by;'],
    ['Transfered Out', '', 'T/O', 'MALE', 1],
    ['Generated on: Monday, September 2, 2026'],
  ];
}
