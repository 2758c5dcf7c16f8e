import { useNavigation } from '@react-navigation/native';
import { may } from '@talaan/core/accounts/permissions';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/frame/Screen';
import { Tile, TileGrid } from '../../components/Tile';
import { useMe } from '../../hooks/useSession';

const tiles = [
  { name: 'years', route: 'YearList', icon: 'calendar-alt', tone: 'accent', needs: 'school.write' },
  { name: 'sections', route: 'SectionList', icon: 'users', tone: 'success', needs: 'school.write' },
  { name: 'subjects', route: 'SubjectList', icon: 'book', tone: 'info', needs: 'school.write' },
  { name: 'nextYear', route: 'NextYear', icon: 'level-up-alt', tone: 'warning', needs: 'school.write' },
  { name: 'settings', route: 'SchoolSettings', icon: 'sliders-h', tone: 'neutral', needs: 'settings.write' },
] as const;

export function SchoolHubScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { school, roles } = useMe();
  return (
    <Screen title={t('school.title')} subtitle={school.name}>
      <TileGrid>
        {tiles
          .filter(({ needs }) => may(roles, needs))
          .map(({ name, route, icon, tone }) => (
            <Tile
              key={name}
              icon={icon}
              tone={tone}
              title={t(`school.${name}`)}
              caption={t(`school.${name}Caption`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
      </TileGrid>
    </Screen>
  );
}
