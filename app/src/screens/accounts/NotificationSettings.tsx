import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { device } from '../../platform/page';
import { useServices } from '../../services';
import { useSettings } from '../../stores/settings';

function PermissionHelp() {
  const { t } = useTranslation();
  const { push } = useServices();
  // As a query, it is asked again on coming back from the system's settings.
  const { data: permission, refetch } = useQuery({ queryKey: ['permission'], queryFn: push.getPermission });

  if (permission === 'undetermined') {
    const ask = () => push.requestPermission().then(() => refetch());
    return <Button kind="soft" icon="bell" label={t('notifications.allow')} onPress={ask} />;
  }
  if (permission === 'unavailable') return <Banner tone="info" message={t('notifications.unavailable')} />;
  if (permission !== 'denied') return <Text variant="caption">{t(`notifications.when_${device}`)}</Text>;
  return (
    <>
      <Banner tone="warning" message={t(`notifications.denied_${device}`)} />
      {device === 'phone' && (
        <Button kind="soft" label={t('notifications.openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </>
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  const on = useSettings((settings) => settings.notifications);
  return (
    <Card>
      <Toggle
        label={t('notifications.title')}
        detail={t('notifications.caption')}
        on={on}
        onChange={(notifications) => useSettings.setState({ notifications })}
      />
      {on && <PermissionHelp />}
    </Card>
  );
}
