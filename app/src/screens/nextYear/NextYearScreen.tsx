import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frame/Screen';
import { Row } from '../../components/Row';
import { useYear } from '../../hooks/useYear';
import { ConfirmButton, ConfirmStep } from './ConfirmStep';
import { SectionsStep } from './SectionsStep';
import { StudentsStep } from './StudentsStep';
import { useRollover } from './useRollover';

const steps = ['sections', 'students', 'confirm'] as const;

export function NextYearScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year } = useYear();
  const { read, rollover } = useRollover(year);
  const [step, setStep] = useState<(typeof steps)[number]>('sections');
  const nextStep = steps[steps.indexOf(step) + 1];

  const footer = rollover && (
    <Row align="end">
      {nextStep ? (
        <Button label={t('common.next')} onPress={() => setStep(nextStep)} />
      ) : (
        <ConfirmButton rollover={rollover} />
      )}
    </Row>
  );
  return (
    <Screen
      title={t('school.nextYear')}
      subtitle={rollover && t('nextYear.fromTo', { from: year?.label, to: rollover.nextYear.label })}
      yearPicker={!rollover?.adjusted}
      read={year && read}
      page={steps.indexOf(step)}
      footer={footer}
    >
      {rollover ? (
        <>
          <Choices
            label={t('nextYear.step')}
            options={steps.map((value) => ({ value, label: t(`nextYear.step_${value}`) }))}
            chosen={step}
            onPress={setStep}
          />
          {step === 'sections' && <SectionsStep rollover={rollover} />}
          {step === 'students' && <StudentsStep rollover={rollover} />}
          {step === 'confirm' && <ConfirmStep rollover={rollover} />}
        </>
      ) : (
        <EmptyState icon="calendar-alt" title={t('nextYear.noYear')} hint={t('nextYear.noYearHint')}>
          <Button
            icon="plus"
            label={t('school.addYear')}
            onPress={() => navigation.navigate('YearForm', {})}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
