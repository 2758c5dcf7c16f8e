import type { FeesGlance } from '@talaan/core/fees/api';
import type { Receipt } from '@talaan/core/fees/records';
import type { StudentIdentity } from '@talaan/core/students/api';
import { fullName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Facts } from '../../../components/Facts';
import { Text } from '../../../components/Text';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useSession';
import { spacing } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';
import { AmountLine } from '../Amounts';
import { useYearLabel } from '../useFeeAccount';

interface Props {
  receipt: Receipt;
  student: StudentIdentity;
  balances: FeesGlance['otherYears'];
}

/** The same on screen and on paper. */
export function Acknowledgment({ receipt, student, balances }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const yearLabel = useYearLabel();
  return (
    <View style={styles.slip}>
      <View>
        <Text variant="heading" centered>
          {useMe().school.name}
        </Text>
        <Text tone="neutral" centered>
          {t('fees.acknowledgment')}
        </Text>
      </View>
      {!!receipt.voidReason && (
        <Banner tone="danger" message={t('fees.voidedFor', { reason: receipt.voidReason })} />
      )}
      <View style={styles.part}>
        <Facts
          facts={[
            [t('fees.receiptNo'), receipt.receiptNo],
            [t('fees.paidOn'), format.date(receipt.paidOn)],
            [t('students.student'), fullName(student), student.studentNo],
            [t('fees.method'), t(`fees.method_${receipt.method}`), receipt.reference ?? undefined],
          ]}
        />
      </View>
      <View style={styles.part}>
        {receipt.shares.map(({ yearId, description, amount }) => (
          <AmountLine
            key={yearId}
            label={dotted(t('fees.schoolYearOf', { year: yearLabel(yearId) }), description)}
            amount={amount}
          />
        ))}
        <AmountLine strong label={t('fees.total')} amount={receipt.amount} />
      </View>
      <View style={styles.part}>
        {balances.map(({ yearId, balance }) => (
          <AmountLine
            key={yearId}
            label={t(balance < 0 ? 'fees.creditOn' : 'fees.balanceOn', {
              year: yearLabel(yearId),
              date: format.date(format.today()),
            })}
            amount={Math.abs(balance)}
          />
        ))}
      </View>
      <View style={styles.part}>
        <Facts
          facts={[
            [t('fees.receivedBy'), receipt.cashierName],
            [t('fees.recordedAt'), format.instant(receipt.recordedAt)],
          ]}
        />
      </View>
      <Text variant="caption" centered>
        {t('fees.notOfficial')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  slip: { gap: spacing.lg },
  part: { gap: spacing.sm, paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: theme.line },
}));
