import { healthApi, healthProfilesApi, immunizationsApi, visitsApi } from '@talaan/core/health/api';

import { logListOpening, openRecord } from '../audit/openings';
import { refuseFuture } from '../http/days';
import { recordRoutes } from '../http/recordRoutes';
import { route, type Area, type Call } from '../http/route';
import { readMeasures, saveMeasures } from './measures';
import { readHealthRecord } from './record';
import { correctRound, removeRound } from './rounds';
import { countSections, readSectionHealth } from './sections';
import { vaccinateSection } from './vaccinate';

async function logged<Sheet extends { students: { studentId: string }[] }>(call: Call, sheet: Sheet) {
  await logListOpening(call, 'health_visits', sheet.students);
  return sheet;
}

export const healthArea: Area = {
  routes: [
    route(healthApi.record, (call, input) =>
      openRecord(call, 'health_visits', input.studentId, (studentId) =>
        readHealthRecord(call.db, studentId, call.yearId),
      ),
    ),

    route(healthApi.sections, ({ db, yearId }) => countSections(db, yearId)),
    route(healthApi.section, async (call, { sectionId }) =>
      logged(call, await readSectionHealth(call.db, sectionId)),
    ),
    route(healthApi.measures, async (call, { sectionId, date }) =>
      logged(call, await readMeasures(call.db, sectionId, date)),
    ),

    route(healthApi.saveMeasures, async (call, sheet) => {
      refuseFuture(call, sheet, 'date');
      return logged(call, await saveMeasures(call.db, sheet));
    }),

    route(healthApi.vaccinate, async (call, round) => {
      refuseFuture(call, round, 'date');
      await vaccinateSection(call.db, round);
    }),
    route(healthApi.correctRound, async (call, round) => {
      refuseFuture(call, round, 'date');
      await correctRound(call.db, round);
    }),
    route(healthApi.removeRound, ({ db }, round) => removeRound(db, round)),

    ...recordRoutes(visitsApi, 'healthVisits', {
      async prepare(call, visit) {
        refuseFuture(call, visit, 'date');
        return visit;
      },
    }),
    ...recordRoutes(healthProfilesApi, 'healthProfiles'),
    ...recordRoutes(immunizationsApi, 'immunizations', {
      async prepare(call, dose) {
        if (dose.status !== 'due') refuseFuture(call, dose, 'date');
        return dose;
      },
    }),
  ],
  unique: {
    health_profiles_student_key: ['bloodType', 'bloodTypeListed'],
    immunizations_dose_key: ['dose', 'doseListed'],
  },
};
