import { useNavigation } from '@react-navigation/native';
import { formatShort } from '@talaan/core/common/numbers';
import { gradesApi } from '@talaan/core/grades/api';
import { lockedStanding, quarterName } from '@talaan/core/grades/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '../../components/Card';
import { StudentScreen } from '../../components/editor/StudentScreen';
import { NoYearNotice } from '../../components/frame/NoYearNotice';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { dotted } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';
import { radius, spacing } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { ReportCardButton } from '../printing/ReportCardButtons';
import { useNextStep } from '../school/useNextStep';
import { FinalGrade, Score } from './Score';

export function StudentGradesScreen({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const nextStep = useNextStep('classes');
  return (
    <StudentScreen
      studentId={studentId}
      top={<NoYearNotice />}
      yearPicker
      read={useRead(gradesApi.ofStudent, { studentId, yearId: useYear().yearId })}
      empty={{ icon: 'graduation-cap', title: t('grades.noClasses'), ...nextStep }}
    >
      {(classes) => (
        <>
          <ListCard>
            {classes.map(({ classId, subjectName, teacherName, grades, ...taken }) => (
              <View key={classId} style={styles.subject}>
                <ListRow
                  title={subjectName}
                  detail={teacherName}
                  trailing={<FinalGrade {...lockedStanding(grades, taken)} scheme={taken} />}
                />
                <Row>
                  {taken.quarters.map((quarter) => {
                    const grade = grades.find((one) => one.quarter === quarter);
                    const name = quarterName(quarter, taken);
                    const state = grade && t(grade.locked ? 'grades.state_locked' : 'grades.state_draft');
                    return (
                      <Touchable
                        key={quarter}
                        aria-label={dotted(
                          `${subjectName} ${name}`,
                          grade && formatShort(grade.score),
                          state,
                        )}
                        onPress={() =>
                          navigation.navigate('GradeForm', { studentId, classId, quarter: String(quarter) })
                        }
                        style={styles.quarter}
                      >
                        <Row style={styles.name}>
                          {grade && <Icon name={grade.locked ? 'lock' : 'pen'} size={9} />}
                          <Text variant="label">{name}</Text>
                        </Row>
                        <Score score={grade?.score} />
                      </Touchable>
                    );
                  })}
                </Row>
              </View>
            ))}
          </ListCard>
          <ReportCardButton studentId={studentId} />
        </>
      )}
    </StudentScreen>
  );
}

const useStyles = themedStyles((theme) => ({
  subject: { paddingBottom: spacing.md },
  quarter: {
    flexGrow: 1,
    flexBasis: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
    backgroundColor: theme.neutral.tint,
  },
  name: { gap: spacing.xs },
}));
