import { useNavigation } from '@react-navigation/native';
import { authApi } from '@talaan/core/accounts/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/typedFields';
import { useSavingForm } from '../../components/form/useSavingForm';
import { Text } from '../../components/Text';
import { useServices } from '../../services';
import { useSettings } from '../../stores/settings';
import { showToast } from '../../stores/toast';
import { NewPasswordField } from './ChangePasswordScreen';
import { WelcomeForm } from './WelcomeForm';
import { WelcomeFrame } from './WelcomeFrame';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const { schoolCode, language } = useSettings();
  const [hasCode, setHasCode] = useState(false);

  const request = useSavingForm({
    schema: authApi.requestReset.input,
    values: { schoolCode },
    save: (account) => api.send(authApi.requestReset, account, { language }).then(() => setHasCode(true)),
  });
  const confirm = useSavingForm({
    schema: authApi.confirmReset.input,
    values: {},
    async save(reset) {
      await api.send(authApi.confirmReset, reset, { language });
      showToast(t('accounts.passwordChanged'));
      navigation.goBack();
    },
  });

  const links = (
    <View>
      <Button
        kind="plain"
        label={t(hasCode ? 'accounts.askAgain' : 'accounts.haveCode')}
        onPress={() => setHasCode(!hasCode)}
      />
      <Button kind="plain" label={t('accounts.backToSignIn')} onPress={navigation.goBack} />
    </View>
  );
  return (
    <WelcomeFrame help={t('accounts.resetHelp')}>
      {hasCode ? (
        <WelcomeForm
          key="confirm"
          form={confirm}
          title={t('accounts.resetTitle')}
          submitLabel={t('accounts.setPassword')}
          links={links}
        >
          <Banner tone="info" message={t('accounts.codeSent')} />
          <TextField
            name="code"
            kind="code"
            autoCapitalize="characters"
            autoComplete="one-time-code"
            label={t('accounts.resetCode')}
          />
          <NewPasswordField />
        </WelcomeForm>
      ) : (
        <WelcomeForm
          key="request"
          form={request}
          title={t('accounts.resetTitle')}
          submitLabel={t('accounts.sendCode')}
          links={links}
        >
          <Text tone="neutral">{t('accounts.resetIntro')}</Text>
          <TextField
            name="schoolCode"
            kind="code"
            autoCapitalize="characters"
            label={t('accounts.schoolCode')}
          />
          <TextField name="login" kind="code" autoComplete="username" label={t('accounts.login')} />
        </WelcomeForm>
      )}
    </WelcomeFrame>
  );
}
