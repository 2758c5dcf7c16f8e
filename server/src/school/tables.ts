import type { SchoolClass, SchoolYear, Section, Subject } from '@talaan/core/school/api';
import type { Generated } from 'kysely';

import type { RecordTable } from '../db/tables';

export interface SchoolTables {
  schools: {
    id: Generated<string>;
    version: Generated<number>;
    code: string;
    name: string;
    partner: Generated<boolean>;
    timeZone: Generated<string>;
    startTime: Generated<string>;
  };
  schoolYears: RecordTable<SchoolYear & { rolledOver: Generated<boolean> }>;
  yearSpans: { yearId: string; firstDay: string; lastDay: string };
  subjects: RecordTable<Subject>;
  sections: RecordTable<Section>;
  classes: RecordTable<SchoolClass>;
}
