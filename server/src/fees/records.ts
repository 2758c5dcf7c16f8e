import { adjustmentsApi, creditMovesApi, invoicesApi, promissoryNotesApi } from '@talaan/core/fees/records';
import { formatPesos } from '@talaan/core/fees/words';

import { recordRoutes } from '../http/recordRoutes';
import { Refusal } from '../http/refusal';
import { yearOfInvoice } from './invoices';
import { holdBooks, keepMovesFunded, readYearBalances } from './ledgers';
import { issueNumber } from './serialNumbers';

export const feeRecordRoutes = [
  ...recordRoutes(invoicesApi, 'invoices', {
    fixed: ['yearId'],
    filledIn: ['number', 'issuedOn'],
    async prepare({ db, today }, fields, current) {
      await holdBooks(db);
      return {
        ...fields,
        number: fields.number ?? current?.number ?? (await issueNumber(db, 'invoices')),
        issuedOn: fields.issuedOn ?? current?.issuedOn ?? today,
      };
    },
    afterSave: keepMovesFunded,
  }),

  ...recordRoutes(adjustmentsApi, 'adjustments', {
    fixed: ['yearId'],
    async prepare({ db }, fields) {
      const { studentId, invoiceId, yearId } = fields;
      if (invoiceId && (await yearOfInvoice(db, studentId, invoiceId)) !== yearId)
        throw Refusal.at('invoiceId', 'notTheirInvoice');
      await holdBooks(db);
      return fields;
    },
    afterSave: keepMovesFunded,
    afterDelete: keepMovesFunded,
  }),

  ...recordRoutes(creditMovesApi, 'creditMoves', {
    fixed: ['fromYearId'],
    async prepare({ db, today }, fields, current) {
      if (!fields.fromYearId && !current) throw Refusal.at('fromYearId', 'required');
      await holdBooks(db);
      const source = (await readYearBalances(db, fields)).find(({ yearId }) => yearId === fields.fromYearId);
      if (source) {
        const credit = Math.max(0, -source.balance) + (current?.amount ?? 0);
        if (fields.amount > credit)
          throw Refusal.at('amount', 'moreThanCredit', { credit: formatPesos(credit) });
      }
      return { ...fields, movedOn: current?.movedOn ?? today };
    },
    afterSave: keepMovesFunded,
    afterDelete: keepMovesFunded,
  }),

  ...recordRoutes(promissoryNotesApi, 'promissoryNotes', { fixed: ['yearId'] }),
];
