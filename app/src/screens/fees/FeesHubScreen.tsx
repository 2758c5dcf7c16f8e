import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StudentResults, StudentSearchBox, useStudentSearch } from '../../components/editor/StudentSearch';
import { NoYearNotice } from '../../components/frame/NoYearNotice';
import { Screen } from '../../components/frame/Screen';
import { Tile, TileGrid } from '../../components/Tile';
import { useMay } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';
import { hasMouse } from '../../platform/page';

const reports = [
  ['Collections', 'cash-register', 'success', 'collections'],
  ['Arrears', 'exclamation-circle', 'danger', 'arrears'],
  ['OpenNotes', 'file-signature', 'warning', 'notes'],
] as const;
const bulkWork = [
  ['BulkBilling', 'file-invoice', 'info', 'billing'],
  ['BulkGrant', 'hand-holding-heart', 'accent', 'granting'],
  ['ImportBalances', 'file-import', 'neutral', 'opening'],
] as const;

export function FeesHubScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year } = useYear();
  const tiles = useMay('fees.write') && year ? [...reports, ...bulkWork] : reports;
  const search = useStudentSearch({
    listsAll: false,
    onOpen: (studentId) => navigation.navigate('StudentFees', { studentId }),
  });

  return (
    <Screen
      title={t('fees.title')}
      subtitle={t('fees.caption')}
      yearPicker
      read={search.isFiltered ? search.read : undefined}
      top={
        <>
          <NoYearNotice />
          <StudentSearchBox search={search} autoFocus={hasMouse} />
        </>
      }
      page={search.turns}
    >
      {search.isFiltered ? (
        <StudentResults search={search} />
      ) : (
        <TileGrid most={3}>
          {tiles.map(([route, icon, tone, name]) => (
            <Tile
              key={route}
              icon={icon}
              tone={tone}
              title={t(`fees.${name}`)}
              caption={t(`fees.${name}Caption`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </TileGrid>
      )}
    </Screen>
  );
}
