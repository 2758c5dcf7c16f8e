import { printingApi } from '@talaan/core/printing/api';

import { fileRoute } from '../http/fileRoute';
import { studentInReach } from '../http/reach';
import type { Area } from '../http/route';
import { planClassSheet } from './classSheet';
import { planArrears, planCollections } from './feeSheets';
import { planMonthForm } from './monthForm';
import { planSectionCards, planStudentCard } from './reportCards';
import { planRoster } from './roster';
import { planStatement } from './statement';

export const printingArea: Area = {
  routes: [
    fileRoute(printingApi.reportCard, async (call, { studentId }) =>
      planStudentCard(call, await studentInReach(call, studentId)),
    ),
    fileRoute(printingApi.reportCards, (call, { sectionId }) => planSectionCards(call, sectionId)),
    fileRoute(printingApi.monthForm, (call, { sectionId, month = call.today.slice(0, 7) }) =>
      planMonthForm(call, sectionId, month),
    ),
    fileRoute(printingApi.classSheet, (call, { classId }) => planClassSheet(call, classId)),
    fileRoute(printingApi.statement, async (call, { studentId }) =>
      planStatement(call, await studentInReach(call, studentId)),
    ),
    fileRoute(printingApi.collections, (call, { date = call.today }) => planCollections(call, date)),
    fileRoute(printingApi.arrears, planArrears),
    fileRoute(printingApi.roster, (call, { sectionId }) => planRoster(call, sectionId)),
  ],
};
