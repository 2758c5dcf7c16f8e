import type { AppArea } from '../../navigation/area';
import { FeeDetailScreen } from './account/FeeDetailScreen';
import { BulkBillingScreen } from './bulk/BulkBillingScreen';
import { BulkGrantScreen } from './bulk/BulkGrantScreen';
import { FeesHubScreen } from './FeesHubScreen';
import { AdjustmentFormScreen } from './forms/AdjustmentFormScreen';
import { CreditMoveFormScreen } from './forms/CreditMoveFormScreen';
import { InvoiceFormScreen } from './forms/InvoiceFormScreen';
import { PromissoryNoteFormScreen } from './forms/PromissoryNoteFormScreen';
import { PaymentFormScreen } from './payment/PaymentFormScreen';
import { ReceiptScreen } from './payment/ReceiptScreen';
import { ArrearsScreen } from './reports/ArrearsScreen';
import { CollectionsScreen } from './reports/CollectionsScreen';
import { OpenNotesScreen } from './reports/OpenNotesScreen';
import { StudentFeesScreen } from './StudentFeesScreen';
import type { FeeFormParams } from './useFeeAccount';
import { useFeeTodos } from './useFeeTodos';

type Form = 'InvoiceForm' | 'PaymentForm' | 'AdjustmentForm' | 'PromissoryNoteForm' | 'CreditMoveForm';
type OfSchool = 'FeesHub' | 'Collections' | 'Arrears' | 'OpenNotes' | 'BulkBilling' | 'BulkGrant';

export type FeeRoutes = Record<Form, FeeFormParams> &
  Record<OfSchool, undefined> & {
    StudentFees: { studentId: string };
    StudentFeeDetail: { studentId: string; id: string };
    Receipt: { id: string };
  };

const reading = (path: string) => ({ path, needs: 'fees.readReports' as const });
const writing = (path: string) => ({ path, needs: 'fees.write' as const });
const form = (record: string) => writing(`students/:studentId/fees/:yearId/${record}/:id?`);

export const feesArea: AppArea<FeeRoutes> = {
  screens: {
    FeesHub: { component: FeesHubScreen, ...reading('fees') },
    Collections: { component: CollectionsScreen, ...reading('fees/collections') },
    Arrears: { component: ArrearsScreen, ...reading('fees/arrears') },
    OpenNotes: { component: OpenNotesScreen, ...reading('fees/promissory-notes') },
    Receipt: { component: ReceiptScreen, ...reading('fees/receipts/:id') },
    StudentFees: { component: StudentFeesScreen, ...reading('students/:studentId/fees') },
    StudentFeeDetail: { component: FeeDetailScreen, ...reading('students/:studentId/fees/:id') },
    BulkBilling: { component: BulkBillingScreen, ...writing('fees/billing') },
    BulkGrant: { component: BulkGrantScreen, ...writing('fees/granting') },
    InvoiceForm: { component: InvoiceFormScreen, ...form('invoice') },
    PaymentForm: { component: PaymentFormScreen, ...form('payment') },
    AdjustmentForm: { component: AdjustmentFormScreen, ...form('adjustment') },
    PromissoryNoteForm: { component: PromissoryNoteFormScreen, ...form('promissory-note') },
    CreditMoveForm: { component: CreditMoveFormScreen, ...form('credit-move') },
  },
  modules: [
    {
      title: 'fees.title',
      caption: 'fees.caption',
      icon: 'wallet',
      tone: 'info',
      needs: 'fees.readReports',
      route: 'FeesHub',
      studentPage: { title: 'fees.title', route: 'StudentFees' },
    },
  ],
  useTodos: useFeeTodos,
};
