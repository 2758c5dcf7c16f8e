import { accountsApi, type IssuedLogin } from '@talaan/core/accounts/api';
import type { PasswordState } from '@talaan/core/accounts/rules';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useMay, useMe } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { ask } from '../../stores/dialog';
import { showIssuedLogin } from './showIssuedLogin';

interface Props {
  name: string;
  /** Its `passwordState` is null until a password is issued. */
  account: { id: string; active: boolean; passwordState?: PasswordState | null };
  issuePassword: () => Promise<IssuedLogin>;
}

export function AccessSection({ name, account: { id, active, passwordState }, issuePassword }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const me = useMe();
  const mayDeactivate = useMay('accounts.write');
  const isNew = passwordState === null;
  const state = !active ? 'deactivated' : isNew ? 'none' : (passwordState ?? 'active');
  const resetLabel = t(isNew ? 'accounts.issuePassword' : 'accounts.resetPassword');

  async function reset() {
    const question = { title: t('accounts.resetQuestion', { name }), message: t('accounts.resetWarning') };
    if (isNew || (await ask({ ...question, confirmLabel: resetLabel })))
      await showIssuedLogin(me.school.code, await issuePassword());
  }

  async function toggleActive() {
    const question = {
      title: t('accounts.deactivateQuestion', { name }),
      message: t('accounts.deactivateWarning'),
    };
    if (active && !(await ask({ ...question, confirmLabel: t('accounts.deactivate'), danger: true }))) return;
    await write(accountsApi.setActive, { id, active: !active });
  }

  const tone = !active ? 'danger' : state === 'own' || state === 'active' ? 'success' : 'warning';
  return (
    <Section title={t('accounts.access')} action={<Chip label={t(`accounts.state_${state}`)} tone={tone} />}>
      <Card>
        <Row>
          {active && id !== me.id && <Button kind="soft" icon="key" label={resetLabel} onPress={reset} />}
          {mayDeactivate && (
            <Button
              kind={active ? 'danger' : 'soft'}
              label={t(active ? 'accounts.deactivate' : 'accounts.reactivate')}
              onPress={toggleActive}
            />
          )}
        </Row>
      </Card>
    </Section>
  );
}
