import { say, type Language, type Phrases, type PhraseValues } from '@talaan/core/common/phrases';

const words = {
  address: ['Address', 'Tirahan'],
  birthDate: ['Birth date', 'Petsa ng kapanganakan'],
  completed: ['Completed', 'Nakatapos'],
  dropped: ['Dropped', 'Huminto'],
  email: ['E-mail', 'E-mail'],
  enrolled: ['Enrolled', 'Naka-enroll'],
  female: ['Female', 'Babae'],
  firstName: ['First name', 'Unang pangalan'],
  gradeLevel: ['Grade level', 'Baitang'],
  guardian: ['Guardian', 'Tagapag-alaga'],
  guardianPhone: ['Guardian’s phone', 'Telepono ng tagapag-alaga'],
  lastName: ['Last name', 'Apelyido'],
  lrn: ['LRN', 'LRN'],
  male: ['Male', 'Lalaki'],
  middleName: ['Middle name', 'Gitnang pangalan'],
  phone: ['Phone', 'Telepono'],
  relation: ['Relation', 'Kaugnayan'],
  roster: ['Roster', 'Talaan ng mag-aaral'],
  section: ['Section', 'Seksyon'],
  sex: ['Sex', 'Kasarian'],
  status: ['Status', 'Katayuan'],
  studentNo: ['Student ID', 'Student ID'],
  suffix: ['Suffix', 'Suffix'],
  transferred: ['Transferred', 'Lumipat'],
} satisfies Phrases;

/** The words of the printed forms, in one language. */
export function wordsIn(language: Language) {
  return (word: keyof typeof words, values?: PhraseValues) => say(words[word], language, values);
}
