import { formatDay } from '@talaan/core/common/formats';
import { isToday } from 'date-fns/isToday';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../stores/settings';
import { spacing } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../Text';

export function OfflineBar({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.language);
  const day = isToday(updatedAt) ? '' : `, ${formatDay(lightFormat(updatedAt, 'yyyy-MM-dd'), language)}`;
  return (
    <Text role="status" variant="small" tone="warning" centered style={useStyles().bar}>
      {t('common.offlineBar', { time: lightFormat(updatedAt, 'HH:mm') + day })}
    </Text>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { padding: spacing.sm + 2, fontSize: 13, backgroundColor: theme.warning.tint },
}));
