import { useTranslation } from 'react-i18next';

import { Select } from '../../components/Select';
import { useSettings } from '../../stores/settings';

const options = [
  { value: 'en', label: 'English' },
  { value: 'fil', label: 'Filipino' },
] as const;

export function LanguagePicker({ pill }: { pill?: 'onFill' }) {
  const { t } = useTranslation();
  return (
    <Select
      pill={pill}
      label={t('accounts.language')}
      options={options}
      value={useSettings((settings) => settings.language)}
      onChange={(language) => useSettings.setState({ language })}
    />
  );
}
