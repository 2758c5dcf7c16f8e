import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Screen } from '../../components/frame/Screen';
import { IconSquare } from '../../components/Icon';
import { Initials } from '../../components/Initials';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Select } from '../../components/Select';
import { dotted } from '../../hooks/useFormat';
import { useMe, useSession } from '../../hooks/useSession';
import { themeChoices, useSettings } from '../../stores/settings';
import { TOUCH_TARGET } from '../../theme/tokens';
import { AccentPicker } from './AccentPicker';
import { LanguagePicker } from './LanguagePicker';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, login, school } = useMe();
  const { isStudent, signOut } = useSession();
  const chosenTheme = useSettings((settings) => settings.theme);

  return (
    <Screen title={t('accounts.settings')}>
      <Section title={t('accounts.appearance')}>
        <Card>
          <Field label={t('accounts.accent')}>
            <AccentPicker />
          </Field>
          <Field label={t('accounts.theme')}>
            <Select
              label={t('accounts.theme')}
              options={themeChoices.map((value) => ({ value, label: t(`accounts.theme_${value}`) }))}
              value={chosenTheme}
              onChange={(theme) => useSettings.setState({ theme })}
            />
          </Field>
          <Field label={t('accounts.language')}>
            <LanguagePicker />
          </Field>
        </Card>
      </Section>
      {isStudent && <NotificationSettings />}
      <Section title={t('accounts.account')}>
        <ListCard>
          <ListRow leading={<Initials name={name} />} title={name} detail={dotted(login, school.name)} />
          <ListRow
            leading={<IconSquare name="key" tone="neutral" size={TOUCH_TARGET} />}
            title={t('accounts.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListCard>
      </Section>
      <Button kind="danger" icon="sign-out-alt" label={t('accounts.signOut')} onPress={signOut} />
    </Screen>
  );
}
