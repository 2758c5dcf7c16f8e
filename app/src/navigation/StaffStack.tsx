import { may } from '@talaan/core/accounts/permissions';
import { useMemo } from 'react';

import { useMe } from '../hooks/useSession';
import { StaffHomeScreen } from '../screens/home/StaffHomeScreen';
import { AppStack } from './AppStack';
import { areas } from './areas';
import { ModulesContext } from './modules';
import { settingsScreens } from './ownScreens';
import { withSideBar } from './SideBar';

export function StaffStack() {
  const { roles } = useMe();
  const screens = useMemo(() => {
    const allowed = areas
      .flatMap((area) => Object.entries(area.screens))
      .filter(([, { needs }]) => may(roles, needs));
    return {
      StaffHome: { component: StaffHomeScreen, path: '' },
      ...settingsScreens,
      ...Object.fromEntries(allowed),
    };
  }, [roles]);
  const modules = useMemo(
    () => areas.flatMap((area) => area.modules ?? []).filter(({ needs }) => may(roles, needs)),
    [roles],
  );
  return (
    <ModulesContext value={modules}>
      <AppStack screens={screens} layout={withSideBar} />
    </ModulesContext>
  );
}
