import { check, explain } from '@talaan/core/api/errors';
import { createContext, useLayoutEffect, useRef, useState } from 'react';
import { get, set, useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { ApiError } from '../../api/api';
import { useSettings } from '../../stores/settings';

export interface SavingForm {
  fields: UseFormReturn;
  /** The names of the fields on screen. */
  shown: Set<string>;
  changed: boolean;
  saving: boolean;
  readOnly: boolean;
  /** Why the last save failed, where no field says so. */
  problem: string | null;
  /** What someone else has stored meanwhile, by field. */
  theirs: Record<string, unknown>;
  /** Says whether it was saved. */
  submit(): Promise<boolean>;
}

export const FormContext = createContext<SavingForm | null>(null);

export interface SavingFormOptions<Schema extends z.ZodType, Reply = unknown> {
  /** The endpoint's own, wherever the form has its shape. */
  schema: Schema;
  /** What is stored. The form follows it until the user changes something. */
  values: FieldValues | undefined;
  save: (checked: z.output<Schema>, all: FieldValues) => Promise<Reply>;
  readOnly?: boolean;
}

const same = (one: unknown, other: unknown) => JSON.stringify(one ?? null) === JSON.stringify(other ?? null);

function withBlanksAsNull(values: FieldValues): FieldValues {
  return JSON.parse(
    JSON.stringify(values, (_, value) => (typeof value === 'string' && !value.trim() ? null : value)),
  );
}

/** Checks a form, saves it, and puts each failure at its field. What was typed always stays. */
export function useSavingForm<Schema extends z.ZodType>({
  schema,
  values,
  save,
  readOnly = false,
}: SavingFormOptions<Schema>): SavingForm {
  const language = useSettings((settings) => settings.language);
  const [shown] = useState(() => new Set<string>());
  const [problem, setProblem] = useState<string | null>(null);
  const [theirs, setTheirs] = useState({});
  const sending = useRef(false);

  const fields = useForm({
    defaultValues: values,
    resolver(typed) {
      const checked = check(schema, withBlanksAsNull(typed), language);
      if (!checked.fields) return { values: checked.value as FieldValues, errors: {} };
      const errors = {};
      for (const [name, message] of Object.entries(checked.fields))
        set(errors, name, { type: 'check', message });
      return { values: {}, errors };
    },
  });
  const { dirtyFields, isSubmitting, defaultValues } = fields.formState;
  const changed = JSON.stringify(dirtyFields).includes('true');

  const stored = JSON.stringify(values);
  const latest = useRef(stored);
  const followed = useRef(stored);
  useLayoutEffect(() => {
    latest.current = stored;
    if (!stored || stored === followed.current || (changed && !readOnly)) return;
    followed.current = stored;
    fields.reset(JSON.parse(stored));
  }, [stored, changed, readOnly, fields]);

  /** A newer version that differs in nothing that this form saves, as after "Set active", is no conflict. */
  async function saveOverNewest(checked: FieldValues, sent: FieldValues) {
    try {
      await save(checked as z.output<Schema>, sent);
    } catch (error) {
      if (!(error instanceof ApiError) || error.reply.code !== 'changedByOther') throw error;
      const { version, ...current } = (error.reply.current ?? {}) as FieldValues;
      const differs = (name: string) => name in checked && !same(current[name], defaultValues?.[name]);
      if (!version || Object.keys(current).some(differs)) throw error;
      await save({ ...checked, version } as z.output<Schema>, { ...sent, version });
    }
  }

  /** Moves the user's changes onto the newer record, so that saving again overwrites only those. */
  function rebaseOn(current: FieldValues) {
    const changedIn = (side: FieldValues) =>
      [...shown]
        .filter((name) => !same(get(side, name), get(defaultValues, name)))
        .map((name) => [name, get(side, name)] as const);
    const newer = { ...defaultValues, ...current };
    const mine = changedIn(fields.getValues());
    setTheirs(Object.fromEntries(changedIn(newer)));
    // Whatever was read before the refusal is older than this.
    followed.current = latest.current;
    fields.reset(newer);
    for (const [name, value] of mine) fields.setValue(name, value, { shouldDirty: true });
  }

  function showRefusal({ reply }: ApiError) {
    if (reply.current) rebaseOn(reply.current);
    const atFields = Object.entries(reply.fields ?? {}).filter(([name]) => shown.has(name));
    atFields.forEach(([name, message], index) =>
      fields.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    setProblem(atFields.length > 0 ? explain('invalid', language) : reply.message);
  }

  async function submit() {
    if (sending.current || readOnly) return false;
    sending.current = true;
    let saved = false;
    setProblem(null);
    const send = fields.handleSubmit(
      async (checked) => {
        const sent = fields.getValues();
        await saveOverNewest(checked, sent);
        setTheirs({});
        fields.reset(sent);
        saved = true;
      },
      () => setProblem(explain('invalid', language)),
    );
    try {
      await send();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      showRefusal(error);
    } finally {
      sending.current = false;
    }
    return saved;
  }

  return { fields, shown, changed, saving: isSubmitting, readOnly, problem, theirs, submit };
}
