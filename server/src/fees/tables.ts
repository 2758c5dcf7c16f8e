import type {
  AdjustmentFields,
  CreditMoveFields,
  InvoiceFields,
  NoteFields,
  PaymentFields,
} from '@talaan/core/fees/records';
import type { Generated } from 'kysely';

import type { RecordTable } from '../db/tables';
import type { LedgerEntry } from './ledgers';

export interface FeeTables {
  invoices: RecordTable<InvoiceFields & { number: string; issuedOn: string; isOpening: Generated<boolean> }>;
  payments: RecordTable<
    PaymentFields & {
      receiptNo: string;
      paidOn: string;
      cashierId: string;
      recordedAt: string;
      voidReason: string | null;
    }
  >;
  paymentShares: RecordTable<{
    studentId: string;
    yearId: string;
    paymentId: string;
    invoiceId: string | null;
    amount: number;
  }>;
  adjustments: RecordTable<AdjustmentFields>;
  creditMoves: RecordTable<CreditMoveFields & { movedOn: string }>;
  promissoryNotes: RecordTable<NoteFields>;
  serialNumbers: { schoolId: Generated<string>; prefix: string; last: number };
  yearLedgers: { studentId: string; yearId: string; balance: number; entries: LedgerEntry[] };
}
