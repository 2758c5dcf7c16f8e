import { t } from 'i18next';
import type * as z from 'zod';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showToast } from '../../stores/toast';
import { useSavingForm, type SavingFormOptions } from './useSavingForm';

/** Where to go instead of back, if anywhere. */
export type NextStep = (() => void) | void;

interface Options<Schema extends z.ZodType, Reply> extends SavingFormOptions<Schema, Reply> {
  afterSave?: (reply: Reply, sent: z.output<Schema>) => NextStep | Promise<NextStep>;
}

/** A form that is a whole screen: it asks before it is left with changes, and goes back once saved. */
export function useScreenForm<Schema extends z.ZodType, Reply>({
  save,
  afterSave,
  ...options
}: Options<Schema, Reply>) {
  const form = useSavingForm({
    ...options,
    async save(checked, all) {
      const reply = await save(checked, all);
      showToast(t('common.saved'));
      leave((await afterSave?.(reply, checked)) ?? undefined);
    },
  });
  const leave = useLeaveGuard(form.changed);
  return { ...form, leave };
}
