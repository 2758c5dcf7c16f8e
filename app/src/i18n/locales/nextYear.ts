import type { Phrases } from '@talaan/core/common/phrases';

export const nextYear = {
  fromTo: ['From {{from}} to {{to}}', 'Mula {{from}} patungong {{to}}'],
  noYear: ['Add the next school year first', 'Idagdag muna ang susunod na taong panuruan'],
  noYearHint: [
    'Then this step copies the sections and classes into it, and proposes who moves up.',
    'Pagkatapos, kokopyahin dito ang mga seksyon at klase, at imumungkahi kung sino ang aakyat.',
  ],
  step: ['Step', 'Hakbang'],
  step_sections: ['1. Sections', '1. Seksyon'],
  step_students: ['2. Students', '2. Mag-aaral'],
  step_confirm: ['3. Confirm', '3. Kumpirmahin'],

  sectionsHint: [
    'Each ticked section is copied with its adviser, subjects and teachers. Nothing is saved until you confirm.',
    'Kokopyahin ang bawat may tsek na seksyon kasama ang tagapayo, asignatura at guro nito. Walang mase-save hangga’t hindi mo kinukumpirma.',
  ],
  alreadyThere: ['Already in {{year}}', 'Nasa {{year}} na'],
  useSubjectUnits: [
    'Give every class its subject’s units',
    'Gamitin sa bawat klase ang yunit ng asignatura nito',
  ],
  useSubjectUnitsHint: [
    'Some classes have other units than their subject has now. Unticked, their copies keep them.',
    'May mga klaseng iba ang yunit sa kasalukuyang yunit ng asignatura. Kung walang tsek, iyon din ang sa mga kopya.',
  ],

  studentsHint: [
    'A student who failed {{count}} or more subjects stays in their grade level. Change anyone’s place here.',
    'Mananatili sa baitang ang bumagsak sa {{count}} o higit pang asignatura. Dito mababago ang puwesto ng sinuman.',
  ],
  movesUp: ['Moving up', 'Aakyat'],
  stays: ['Staying', 'Mananatili'],
  completes: ['Completing or leaving', 'Magtatapos o aalis'],
  undecided: ['Decide later', 'Saka na magpasya'],
  search: ['Find a student by name or ID', 'Hanapin ang mag-aaral sa pangalan o ID'],
  showMore: ['Show more', 'Magpakita pa'],
  toCheck: ['To check ({{count}})', 'Susuriin ({{count}})'],
  show: ['Show', 'Ipakita'],
  nobodyToCheck: ['Nobody needs checking', 'Walang kailangang suriin'],
  nobodyToCheckHint: [
    'Choose a section or search to change someone’s place.',
    'Pumili ng seksyon o maghanap para baguhin ang puwesto ng isang mag-aaral.',
  ],
  sendSection: ['Send those who passed to…', 'Ilipat ang mga pumasa sa…'],
  placeOf: ['Next year of {{name}}', 'Susunod na taon ni {{name}}'],
  failed_one: ['Failed {{count}} subject', 'Bagsak sa {{count}} asignatura'],
  failed_other: ['Failed {{count}} subjects', 'Bagsak sa {{count}} na asignatura'],
  incomplete: ['Finals missing', 'Kulang ang pinal na marka'],

  incompleteWarning: [
    'Students who still lack a final grade: {{count}}. The proposal goes by their finals so far.',
    'Mga mag-aaral na kulang pa ng pinal na marka: {{count}}. Batay ang mungkahi sa mga pinal na markang mayroon na.',
  ],
  undecidedNote: [
    'Students left for later: {{count}}. Run this step again when you have decided.',
    'Mga mag-aaral na pagpapasyahan pa: {{count}}. Ulitin ang hakbang na ito kapag nakapagpasya ka na.',
  ],
  levelMissing: [
    'Nobody can move up to {{levels}} until it has a section.',
    'Walang makaaakyat sa {{levels}} hangga’t wala itong seksyon.',
  ],
  sectionsOf: ['Sections of {{year}}', 'Mga seksyon ng {{year}}'],
  new: ['New', 'Bago'],
  confirm: ['Set up {{year}}', 'Ihanda ang {{year}}'],
  confirmQuestion: ['Set up {{year}}?', 'Ihanda ang {{year}}?'],
  confirmMessage: [
    'Sections to add: {{sections}}. Students to enroll: {{students}}. Earlier grades, attendance and fees stay as they are.',
    'Idadagdag na seksyon: {{sections}}. Ie-enroll na mag-aaral: {{students}}. Hindi magbabago ang mga dating marka, pagpasok at bayarin.',
  ],
  rolledOver: ['Set up from the year before', 'Inihanda mula sa nakaraang taon'],
  ready: ['{{year}} is set up. There is nothing more to add.', 'Handa na ang {{year}}. Wala nang idadagdag.'],
} satisfies Phrases;
