import { accountsApi } from '@talaan/core/accounts/api';
import { staffRoles } from '@talaan/core/accounts/permissions';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/editor/RecordScreen';
import { ChoiceField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { useRead } from '../../hooks/useRead';
import { useMe } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { AccessSection } from './AccessSection';
import { roleNames } from './roleNames';
import { showIssuedLogin } from './showIssuedLogin';

export function AccountFormScreen({ id }: { id?: string }) {
  const { t } = useTranslation();
  const { school } = useMe();
  const write = useWrite();
  const accounts = useRead(accountsApi.list, {});
  const account = accounts.data?.find((one) => one.id === id);

  return (
    <RecordScreen
      api={accountsApi}
      title={t('accounts.staffAccount')}
      id={id}
      records={accounts}
      blank={{ roles: [] }}
      onCreated={({ issued }) => showIssuedLogin(school.code, issued)}
      below={
        account && (
          <AccessSection
            name={account.name}
            account={account}
            issuePassword={() => write(accountsApi.resetPassword, { id: account.id })}
          />
        )
      }
    >
      <TextField name="name" label={t('common.name')} />
      <TextField name="login" kind="code" label={t('accounts.username')} />
      <TextField
        name="email"
        kind="email"
        optional
        label={t('students.email')}
        hint={t('accounts.emailHint')}
      />
      <ChoiceField
        name="roles"
        several
        label={t('accounts.roles')}
        options={staffRoles.map((value) => ({ value, label: roleNames([value]) }))}
      />
    </RecordScreen>
  );
}
