import { useNavigation } from '@react-navigation/native';
import { authApi } from '@talaan/core/accounts/api';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CheckField } from '../../components/form/pickedFields';
import { PasswordField, TextField } from '../../components/form/typedFields';
import { useSavingForm } from '../../components/form/useSavingForm';
import { device } from '../../platform/page';
import { useServices } from '../../services';
import { signIn } from '../../stores/session';
import { useSettings } from '../../stores/settings';
import { UnsentScansNotice } from '../attendance/gate/UnsentScansNotice';
import { WelcomeForm } from './WelcomeForm';
import { WelcomeFrame } from './WelcomeFrame';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const schoolCode = useSettings((settings) => settings.schoolCode);
  const form = useSavingForm({
    schema: authApi.signIn.input,
    values: { schoolCode, device },
    save: (credentials) => signIn(services, credentials),
  });

  return (
    <WelcomeFrame help={t('accounts.signInHelp')}>
      <UnsentScansNotice />
      <WelcomeForm
        form={form}
        title={t('accounts.signIn')}
        submitLabel={t('accounts.signIn')}
        links={
          <Button
            kind="plain"
            label={t('accounts.forgot')}
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        }
      >
        <TextField
          name="schoolCode"
          kind="code"
          autoCapitalize="characters"
          label={t('accounts.schoolCode')}
        />
        <TextField name="login" kind="code" autoComplete="username" label={t('accounts.login')} />
        <PasswordField name="password" autoComplete="current-password" label={t('accounts.password')} />
        {device === 'browser' && (
          <CheckField
            name="keepSignedIn"
            label={t('accounts.keepSignedIn')}
            hint={t('accounts.keepSignedInHint')}
          />
        )}
      </WelcomeForm>
    </WelcomeFrame>
  );
}
