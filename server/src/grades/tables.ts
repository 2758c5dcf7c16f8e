import type { Generated } from 'kysely';

import type { RecordTable } from '../db/tables';
import type { OfEnrollment } from '../students/tables';

export interface GradeTables {
  grades: RecordTable<
    OfEnrollment & {
      subjectId: string;
      quarter: number;
      score: number;
      locked: Generated<boolean>;
      lockedBy: string | null;
      lockedAt: string | null;
    }
  >;
}
