import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isOffline, isRefusal, type Failure } from '../../api/api';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Spinner } from '../Spinner';

/** Stands in for data that hasn't come: still loading, or failed with no cached copy. */
export function Unloaded({ failure, onRetry }: { failure: Failure | null; onRetry: () => unknown }) {
  const { t } = useTranslation();
  if (!failure) return <Spinner size="large" style={styles.spinner} />;
  if (isRefusal(failure)) return <EmptyState icon="ban" tone="neutral" title={failure.reply.message} />;

  const offline = isOffline(failure);
  return (
    <EmptyState
      icon={offline ? 'wifi' : 'exclamation-triangle'}
      tone="warning"
      title={failure.reply.message}
      hint={offline ? t('common.offlineHint') : undefined}
    >
      <Button kind="soft" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { marginVertical: 64 } });
