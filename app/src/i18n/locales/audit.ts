import type { Phrases } from '@talaan/core/common/phrases';

export const audit = {
  title: ['Audit log', 'Audit log'],
  caption: ['Who changed what, and when', 'Sino ang nagbago ng ano, at kailan'],
  kind: ['Kind of record', 'Uri ng rekord'],
  allKinds: ['All records', 'Lahat ng rekord'],
  empty: ['Nothing is logged for these records yet', 'Wala pang naitala para sa mga rekord na ito'],
  action_create: ['Added', 'Idinagdag'],
  action_update: ['Changed', 'Binago'],
  action_delete: ['Deleted', 'Binura'],
  action_open: ['Opened', 'Binuksan'],
  action_lock: ['Locked', 'Ni-lock'],
  action_unlock: ['Unlocked', 'In-unlock'],
  action_void: ['Voided', 'Pinawalang-bisa'],
  action_passwordIssue: ['Password issued', 'Binigyan ng password'],
  action_passwordReset: ['Password reset', 'Ni-reset ang password'],
  action_passwordChange: ['Password changed', 'Pinalitan ang password'],
} satisfies Phrases;
