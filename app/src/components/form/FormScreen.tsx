import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen, type ScreenProps } from '../frame/Screen';
import { Row } from '../Row';
import { FormContext, type SavingForm } from './useSavingForm';

interface Props<Data> extends Omit<ScreenProps<Data>, 'footer'> {
  form: SavingForm;
  submitLabel?: string;
  /** Buttons beside Save. */
  actions?: ReactNode;
}

export function FormProblem({ form }: { form: SavingForm }) {
  return form.problem && <Banner tone="danger" message={form.problem} />;
}

export function FormScreen<Data>({ form, submitLabel, actions, ...screen }: Props<Data>) {
  const { t } = useTranslation();
  const footer = (!form.readOnly || actions) && (
    <>
      <FormProblem form={form} />
      <Row align="end">
        {actions}
        {!form.readOnly && (
          <Button
            label={submitLabel ?? t('common.save')}

            busy={form.saving}
            onPress={form.submit}
          />
        )}
      </Row>
    </>
  );
  return (
    <FormContext value={form}>
      <Screen {...screen} footer={footer} />
    </FormContext>
  );
}
