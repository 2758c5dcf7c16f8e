import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsWide } from '../../theme/useTheme';

/** Opens a list's import and its sign-in slips. On a phone they are icons, so that the list stays in view. */
export function ImportButtons({ group }: { group: 'students' | 'staff' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const actions = [
    {
      icon: 'id-card',
      label: t('imports.slips'),
      onPress: () => navigation.navigate('SignInSlips', { group }),
    },
    {
      icon: 'file-import',
      label: t('imports.import'),
      onPress: () => navigation.navigate(group === 'staff' ? 'ImportStaff' : 'ImportStudents'),
    },
  ];
  return actions.map((action) =>
    isWide ? (
      <Button key={action.icon} kind="soft" {...action} />
    ) : (
      <IconButton key={action.icon} tone="accent" {...action} />
    ),
  );
}
