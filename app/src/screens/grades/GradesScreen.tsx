import { formatShort } from '@talaan/core/common/numbers';
import { gradesApi, type SubjectResult } from '@talaan/core/grades/api';
import { quarterName } from '@talaan/core/grades/rules';
import type { GradingScheme } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { Screen } from '../../components/frame/Screen';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useRead } from '../../hooks/useRead';
import { useOwnPlacement, useYear } from '../../hooks/useYear';
import { spacing } from '../../theme/tokens';
import { ReportCardButton } from '../printing/ReportCardButtons';
import { GpaCard } from './GpaCard';
import { FinalGrade, Score } from './Score';

function SubjectRow({ subject, scheme }: { subject: SubjectResult; scheme: GradingScheme }) {
  const { t } = useTranslation();
  const { subjectName, units, quarters, scores, final, remark, toPass } = subject;
  return (
    <View style={styles.subject}>
      <Row align="spread">
        <Text variant="strong">{subjectName}</Text>
        <Text variant="caption">{t('school.units', { count: units / 100 })}</Text>
      </Row>
      <Row style={styles.figures}>
        {quarters.map((quarter) => (
          <View key={quarter} accessible style={styles.quarter}>
            <Text variant="label">{quarterName(quarter, scheme)}</Text>
            <Score score={scores[quarter - 1]} />
          </View>
        ))}
        <View accessible style={styles.final}>
          <Text variant="label">{t('grades.final')}</Text>
          <FinalGrade final={final} remark={remark} scheme={scheme} />
        </View>
      </Row>
      {toPass && (
        <Text variant="small" tone="warning">
          {t(toPass.score === null ? 'grades.cannotPass' : 'grades.toPass', {
            score: formatShort(toPass.score ?? 0),
            quarter: quarterName(toPass.quarter, scheme),
          })}
        </Text>
      )}
    </View>
  );
}

export function GradesScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('grades.title')}
      subtitle={useOwnPlacement()}
      yearPicker
      read={useRead(gradesApi.report, { yearId: useYear().yearId })}
      empty={{
        when: ({ gpa }) => gpa === null,
        icon: 'graduation-cap',
        title: t('grades.empty'),
        hint: t('grades.emptyHint'),
      }}
    >
      {(report) => (
        <>
          <GpaCard report={report} />
          <ListCard>
            {report.subjects.map((subject, index) => (
              <SubjectRow key={index} subject={subject} scheme={report} />
            ))}
          </ListCard>
          <ReportCardButton />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  subject: { gap: 6, paddingVertical: spacing.md },
  figures: { alignItems: 'flex-start', columnGap: spacing.xs },
  quarter: { minWidth: '14%', gap: 5 },
  final: { flexGrow: 1, alignItems: 'flex-end', gap: 2 },
});
