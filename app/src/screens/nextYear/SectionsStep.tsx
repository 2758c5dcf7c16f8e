import { useNavigation } from '@react-navigation/native';
import { missingLevels } from '@talaan/core/nextYear/plan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { InSteps } from '../../components/InSteps';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Rollover } from './useRollover';

export function SectionsStep({ rollover }: { rollover: Rollover }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { yearEnd, nextYear, plan } = rollover;
  const levels = [...new Set(yearEnd.nextSections.map(({ gradeLevel }) => gradeLevel))];
  const missing = missingLevels(plan).map(format.level).join(', ');

  return (
    <>
      <Text tone="neutral">{t('nextYear.sectionsHint')}</Text>
      {!!missing && <Banner tone="warning" message={t('nextYear.levelMissing', { levels: missing })} />}
      <InSteps step={3}>
        {levels.map((level) => (
          <Card key={level} role="group" aria-label={format.level(level)}>
            <Text variant="strong">{format.level(level)}</Text>
            <Row>
              {yearEnd.nextSections
                .filter(({ gradeLevel }) => gradeLevel === level)
                .map(({ id, sectionName, exists }) => (
                  <View key={id} style={styles.section}>
                    <Checkbox
                      label={sectionName}
                      detail={exists ? t('nextYear.alreadyThere', { year: nextYear.label }) : undefined}
                      checked={plan.sections.some((section) => section.id === id)}
                      disabled={exists}
                      onChange={(wanted) => rollover.copy(id, wanted)}
                    />
                  </View>
                ))}
            </Row>
          </Card>
        ))}
      </InSteps>
      {yearEnd.unitsDiffer && (
        <Card>
          <Checkbox
            label={t('nextYear.useSubjectUnits')}
            detail={t('nextYear.useSubjectUnitsHint')}
            checked={rollover.useSubjectUnits}
            onChange={rollover.setUseSubjectUnits}
          />
        </Card>
      )}
      <Row>
        <Button
          kind="soft"
          icon="plus"
          label={t('school.addSection')}
          onPress={() => navigation.navigate('SectionForm', { yearId: nextYear.id })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ section: { width: 155 } });
