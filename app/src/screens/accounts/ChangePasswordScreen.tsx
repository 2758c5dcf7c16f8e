import { authApi } from '@talaan/core/accounts/api';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/typedFields';
import { useSavingForm } from '../../components/form/useSavingForm';
import { Text } from '../../components/Text';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMe, useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { showToast } from '../../stores/toast';

export function NewPasswordField() {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="password"
      autoComplete="new-password"
      label={t('accounts.newPassword')}
      hint={t('accounts.newPasswordHint')}
    />
  );
}

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const write = useWrite();
  const { signOut } = useSession();
  const forced = useMe().passwordState === 'mustChange';
  const form = useSavingForm({
    schema: authApi.changePassword.input,
    values: {},
    async save(change) {
      await write(authApi.changePassword, change);
      showToast(t('accounts.passwordChanged'));
      if (!forced) leave();
    },
  });
  const leave = useLeaveGuard(form.changed);

  return (
    <FormScreen
      form={form}
      title={t(forced ? 'accounts.chooseOwn' : 'accounts.changePassword')}
      actions={forced && <Button kind="plain" label={t('accounts.signOut')} onPress={signOut} />}
    >
      {forced && <Banner tone="info" message={t('accounts.mustChange')} />}
      <Card>
        <PasswordField
          name="currentPassword"
          autoComplete="current-password"
          label={t('accounts.currentPassword')}
        />
        <NewPasswordField />
      </Card>
      <Text variant="caption" centered>
        {t('accounts.changePasswordHint')}
      </Text>
    </FormScreen>
  );
}
