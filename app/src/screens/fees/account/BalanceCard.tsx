import type { FeeAccount } from '@talaan/core/fees/api';
import { formatBalance } from '@talaan/core/fees/words';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { useFormat } from '../../../hooks/useFormat';
import { radius, spacing } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';
import { AmountLine, LeadFigure } from '../Amounts';

export function BalanceCard({ account }: { account: FeeAccount }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { balance, invoiced, paid, adjusted, moved, overdue, nextDue } = account;
  const parts = [
    { size: paid + moved, style: styles.paid },
    { size: adjusted, style: styles.adjusted },
    { size: balance },
  ];

  return (
    <Card testID="balance">
      <LeadFigure
        label={t('fees.balance')}
        figure={formatBalance(balance, format.language)}
        tone={balance < 0 ? 'success' : undefined}
      />
      <View aria-hidden style={styles.bar}>
        {parts.map(
          ({ size, style }, index) => size > 0 && <View key={index} style={[style, { flexGrow: size }]} />,
        )}
      </View>
      <View style={styles.lines}>
        <AmountLine label={t('fees.invoiced')} amount={invoiced} />
        <AmountLine label={t('fees.paid')} amount={-paid} />
        {adjusted > 0 && <AmountLine label={t('fees.adjusted')} amount={-adjusted} />}
        {moved !== 0 && (
          <AmountLine label={t(moved > 0 ? 'fees.movedIn' : 'fees.movedOut')} amount={-moved} />
        )}
      </View>
      {balance > 0 && (
        <View style={[styles.lines, styles.due]}>
          {overdue > 0 && (
            <AmountLine strong tone="danger" label={t('fees.status_overdue')} amount={overdue} />
          )}
          {nextDue && (
            <AmountLine
              strong
              label={t('fees.nextDue', { date: format.date(nextDue.dueDate) })}
              amount={nextDue.amount}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: theme.neutral.tint,
  },
  paid: { backgroundColor: theme.success.text },
  adjusted: { backgroundColor: theme.info.text },
  lines: { gap: spacing.xs },
  due: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: theme.line },
}));
