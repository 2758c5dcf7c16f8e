import { useNavigation } from '@react-navigation/native';
import { accountsApi } from '@talaan/core/accounts/api';
import { hasEveryWord } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/frame/Screen';
import { Initials } from '../../components/Initials';
import { ListRow } from '../../components/ListRow';
import { SearchBox } from '../../components/SearchBox';
import { Toolbar } from '../../components/Toolbar';
import { dotted } from '../../hooks/useFormat';
import { mapRead, useRead } from '../../hooks/useRead';
import { useImportActions } from '../imports/useImportActions';
import { roleNames } from './roleNames';

export function AccountListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const matching = mapRead(useRead(accountsApi.list, {}), (accounts) =>
    accounts.filter(({ name, login, roles }) => hasEveryWord(name + login + roleNames(roles), search)),
  );

  const top = (
    <>
      <SearchBox label={t('accounts.findStaff')} value={search} onChangeText={setSearch} />
      <Toolbar actions={useImportActions('staff')}>
        <Button
          kind="plain"
          icon="user-graduate"
          label={t('accounts.studentAccounts')}
          onPress={() => navigation.navigate('StudentList')}
        />
      </Toolbar>
    </>
  );
  return (
    <Screen
      title={t('accounts.title')}
      subtitle={t('accounts.caption')}
      read={matching}
      top={top}
      mainAction={{
        icon: 'plus',
        label: t('accounts.addStaff'),
        onPress: () => navigation.navigate('AccountForm', {}),
      }}
      empty={{ icon: 'user-shield', title: t('accounts.noStaffMatch') }}
    >
      {(accounts) => (
        <ListCard>
          {accounts.map(({ id, name, login, roles, active }) => (
            <ListRow
              key={id}
              leading={<Initials name={name} />}
              title={name}
              detail={dotted(login, roleNames(roles))}
              trailing={!active && <Chip label={t('accounts.state_deactivated')} tone="danger" />}
              onPress={() => navigation.navigate('AccountForm', { id })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
