import { CommonActions, useNavigation } from '@react-navigation/native';
import { authApi } from '@talaan/core/accounts/api';
import { useTranslation } from 'react-i18next';

import { StudentResults, StudentSearchBox, useStudentSearch } from '../../components/editor/StudentSearch';
import { Screen } from '../../components/frame/Screen';
import { IconButton } from '../../components/IconButton';
import { Initials } from '../../components/Initials';
import { Section } from '../../components/Section';
import { Tile, TileGrid } from '../../components/Tile';
import { dotted } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useMay, useMe } from '../../hooks/useSession';
import { useModules } from '../../navigation/modules';
import { AccountNotices } from '../accounts/AccountNotices';
import { roleNames } from '../accounts/roleNames';
import { UnsentScansNotice } from '../attendance/gate/UnsentScansNotice';
import { SetupChecklist } from './SetupChecklist';
import { TodoList } from './TodoList';
import { useGreeting } from './useGreeting';

export function StaffHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, roles } = useMe();
  const modules = useModules();
  const isOffice = useMay('school.write');
  const account = useRead(authApi.me, {});
  const open = (route: string, params?: object) => navigation.dispatch(CommonActions.navigate(route, params));

  // The office starts from a student's profile, and every other desk from its own records.
  const studentPage = modules
    .flatMap((module) => module.studentPage ?? [])
    .filter(({ secondary }) => !secondary)
    .at(isOffice ? 0 : -1);
  const search = useStudentSearch({
    listsAll: false,
    onOpen(studentId) {
      // Coming back shows what is waiting, not the last student's name.
      search.setText('');
      if (studentPage) open(studentPage.route, { studentId });
    },
  });

  return (
    <Screen<unknown>
      title={useGreeting()}
      subtitle={dotted(name, roleNames(roles))}
      leading={<Initials name={name} tone="onFill" />}
      headerAction={
        <IconButton
          icon="cog"
          tone="onFill"
          label={t('accounts.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      read={search.isFiltered ? search.read : account}
      top={studentPage && <StudentSearchBox search={search} />}
    >
      {search.isFiltered ? (
        <StudentResults search={search} />
      ) : (
        <>
          <UnsentScansNotice />
          <AccountNotices />
          {isOffice && <SetupChecklist />}
          <TodoList />
          <Section title={t('home.modules')}>
            <TileGrid most={3}>
              {modules.map(({ route, icon, tone, title, caption }) => (
                <Tile
                  key={route}
                  icon={icon}
                  tone={tone}
                  title={t(title)}
                  caption={t(caption)}
                  onPress={() => open(route)}
                />
              ))}
            </TileGrid>
          </Section>
        </>
      )}
    </Screen>
  );
}
