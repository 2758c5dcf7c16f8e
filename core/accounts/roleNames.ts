import { say, type Language, type Phrase } from '../common/phrases';
import type { Role } from './permissions';

const names: Record<Role, Phrase> = {
  student: ['Student', 'Mag-aaral'],
  admin: ['Admin', 'Admin'],
  registrar: ['Registrar', 'Registrar'],
  teacher: ['Teacher', 'Guro'],
  cashier: ['Cashier', 'Kahera'],
  nurse: ['Nurse', 'Nars'],
  librarian: ['Librarian', 'Librarian'],
  counselor: ['Counselor', 'Counselor'],
  gate: ['Gate', 'Gate'],
};

export function roleNamesIn(language: Language, roles: readonly Role[]): string {
  return roles.map((role) => say(names[role], language)).join(', ');
}
