import type { IssuedLogin } from '@talaan/core/accounts/api';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { Facts } from '../../components/Facts';
import { Text } from '../../components/Text';
import { ask } from '../../stores/dialog';

/** Null is a repeated create, whose password went out with the lost first reply. */
export async function showIssuedLogin(schoolCode: string, issued: IssuedLogin | null): Promise<void> {
  const notice = { confirmLabel: t('common.done'), cancelLabel: null };
  if (!issued) {
    await ask({ ...notice, title: t('accounts.issuedEarlierTitle'), message: t('accounts.issuedEarlier') });
    return;
  }
  await ask({
    title: t('accounts.issuedTitle', { name: issued.name }),
    message: t('accounts.issuedMessage'),
    ...notice,
    body: (
      <>
        <Facts
          facts={[
            [t('accounts.schoolCode'), schoolCode],
            [t('accounts.login'), issued.login],
          ]}
        />
        <View>
          <Text variant="label">{t('accounts.password')}</Text>
          <Text variant="figure" tone="accent" selectable testID="issued-password" style={styles.password}>
            {issued.password}
          </Text>
        </View>
      </>
    ),
  });
}

const styles = StyleSheet.create({ password: { letterSpacing: 2 } });
