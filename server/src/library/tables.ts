import type { LoanFields } from '@talaan/core/library/api';

import type { RecordTable } from '../db/tables';

export interface LibraryTables {
  loans: RecordTable<LoanFields>;
}
