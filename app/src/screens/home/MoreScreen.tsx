import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Screen } from '../../components/frame/Screen';
import { IconSquare } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useMe } from '../../hooks/useSession';

const entries = [
  { route: 'Health', icon: 'heartbeat', tone: 'danger', title: 'health.title', caption: 'health.ownCaption' },
  { route: 'Library', icon: 'book', tone: 'warning', title: 'library.title', caption: 'library.ownCaption' },
  {
    route: 'Guidance',
    icon: 'comments',
    tone: 'success',
    title: 'guidance.title',
    caption: 'guidance.ownCaption',
  },
  {
    route: 'Announcements',
    icon: 'bullhorn',
    tone: 'warning',
    title: 'announcements.title',
    caption: 'announcements.ownCaption',
  },
  {
    route: 'Profile',
    icon: 'id-card',
    tone: 'info',
    title: 'students.profile',
    caption: 'students.profileCaption',
  },
  {
    route: 'Settings',
    icon: 'cog',
    tone: 'neutral',
    title: 'accounts.settings',
    caption: 'accounts.settingsCaption',
  },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('home.more')} subtitle={useMe().school.name}>
      <ListCard>
        {entries.map(({ route, icon, tone, title, caption }) => (
          <ListRow
            key={route}
            leading={<IconSquare name={icon} tone={tone} />}
            title={t(title)}
            detail={t(caption)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
