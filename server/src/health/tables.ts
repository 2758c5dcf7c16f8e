import type { Dose, HealthProfileFields, VisitFields } from '@talaan/core/health/api';
import type { Generated } from 'kysely';

import type { RecordTable } from '../db/tables';

export interface HealthTables {
  healthVisits: RecordTable<VisitFields & { enteredAt: Generated<string> }>;
  healthProfiles: RecordTable<HealthProfileFields>;
  immunizations: RecordTable<Dose & { studentId: string }>;
}
