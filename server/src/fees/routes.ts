import { feesApi } from '@talaan/core/fees/api';

import { studentInReach } from '../http/reach';
import { route, type Area } from '../http/route';
import { readFeeAccount } from './account';
import { bulkRoutes } from './bulk';
import { paymentRoutes } from './payments';
import { feeRecordRoutes } from './records';
import { readArrears, readCollections, readOpenNotes } from './reports';

export const feesArea: Area = {
  routes: [
    route(feesApi.account, async (call, { studentId }) =>
      readFeeAccount(call.db, await studentInReach(call, studentId), call.yearId, call.today),
    ),
    route(feesApi.collections, ({ db, today, yearId }, { date }) =>
      readCollections(db, date ?? today, yearId),
    ),
    route(feesApi.arrears, ({ db, yearId, today }) => readArrears(db, yearId, today)),
    route(feesApi.openNotes, ({ db, today }) => readOpenNotes(db, today)),
    ...feeRecordRoutes,
    ...paymentRoutes,
    ...bulkRoutes,
  ],
  unique: {
    invoices_number_key: ['number', 'invoiceNumberTaken'],
    payments_receipt_no_key: ['receiptNo', 'receiptNumberTaken'],
  },
};
