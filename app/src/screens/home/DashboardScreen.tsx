import { dashboardApi } from '@talaan/core/dashboard/api';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/frame/Screen';
import { Initials } from '../../components/Initials';
import { Section } from '../../components/Section';
import { TileGrid } from '../../components/Tile';
import { YearPicker } from '../../components/YearPicker';
import { dotted } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useMe } from '../../hooks/useSession';
import { useOwnPlacement, useYear } from '../../hooks/useYear';
import { AccountNotices } from '../accounts/AccountNotices';
import { LatestAnnouncements } from '../announcements/LatestAnnouncements';
import { AttendanceTile } from '../attendance/AttendanceTile';
import { FeesOfOtherYears, FeesTile } from '../fees/FeesTile';
import { GradesTile } from '../grades/GradesTile';
import { LibraryTile } from '../library/LibraryTile';
import { useGreeting } from './useGreeting';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { name, student } = useMe();
  const read = useRead(dashboardApi.read, { yearId: useYear().yearId });
  return (
    <Screen
      title={useGreeting()}
      subtitle={dotted(student?.firstName, useOwnPlacement())}
      leading={<Initials name={name} tone="onFill" />}
      read={read}
      top={
        <>
          <AccountNotices />
          <Section title={t('home.glance')} action={<YearPicker tone="accent" />} />
        </>
      }
    >
      {(dashboard) => (
        <>
          <TileGrid>
            <GradesTile glance={dashboard.grades} />
            <AttendanceTile glance={dashboard.attendance} />
            <FeesTile glance={dashboard.fees} />
            <LibraryTile glance={dashboard.library} />
          </TileGrid>
          <FeesOfOtherYears glance={dashboard.fees} />
          <LatestAnnouncements glance={dashboard.announcements} />
        </>
      )}
    </Screen>
  );
}
