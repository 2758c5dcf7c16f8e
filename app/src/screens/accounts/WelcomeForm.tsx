import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormProblem } from '../../components/form/FormScreen';
import { FormContext, type SavingForm } from '../../components/form/useSavingForm';
import { Text } from '../../components/Text';

interface Props {
  title: string;
  form: SavingForm;
  submitLabel: string;
  links: ReactNode;
  children: ReactNode;
}

export function WelcomeForm({ title, form, submitLabel, links, children }: Props) {
  return (
    <Card style={styles.card}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <FormContext value={form}>{children}</FormContext>
      <FormProblem form={form} />
      <Button label={submitLabel} busy={form.saving} onPress={form.submit} />
      {links}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 20, paddingBottom: 12 } });
