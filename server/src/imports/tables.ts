import type { Generated } from 'kysely';

export interface ImportTables {
  importProgress: { schoolId: Generated<string>; userId: string; savedRows: number };
}
