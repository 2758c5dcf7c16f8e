import { useNavigation } from '@react-navigation/native';
import { authApi } from '@talaan/core/accounts/api';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconSquare } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';

/** What a home screen tells users about their own account. */
export function AccountNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const write = useWrite();
  const { notices, passwordState } = useMe();
  return (
    <>
      {notices.map(({ id, kind, byName, at }) => (
        <Banner
          key={id}
          tone="warning"
          message={t(`accounts.${kind}`, {
            name: byName ?? t('accounts.operator'),
            when: format.instant(at),
          })}
          trailing={
            // Choosing a password would only bring it back.
            passwordState === 'own' && (
              <Button
                kind="plain"
                label={t('common.dismiss')}
                onPress={() => write(authApi.dismissNotice, { id })}
              />
            )
          }
        />
      ))}
      {passwordState === 'issued' && (
        <ListCard>
          <ListRow
            leading={<IconSquare name="key" tone="warning" />}
            title={t('accounts.chooseOwn')}
            detail={t('accounts.chooseOwnHint')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListCard>
      )}
    </>
  );
}
