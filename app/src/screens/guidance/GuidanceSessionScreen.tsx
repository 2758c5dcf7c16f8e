import { formatTime } from '@talaan/core/common/formats';
import { guidanceApi } from '@talaan/core/guidance/api';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Screen } from '../../components/frame/Screen';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { findIn, useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { useYear } from '../../hooks/useYear';
import { ask } from '../../stores/dialog';
import { showToast } from '../../stores/toast';
import { SessionChip } from './sessionRow';

export function GuidanceSessionScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const read = findIn(useRead(guidanceApi.sessions, { yearId: useYear().yearId }), (one) => one.id === id);

  async function withdraw() {
    const question = { title: t('guidance.withdrawQuestion'), cancelLabel: t('guidance.keep') };
    if (!(await ask({ ...question, confirmLabel: t('guidance.withdraw'), danger: true }))) return;
    await write(guidanceApi.withdraw, { id });
    showToast(t('guidance.withdrawn'));
  }

  return (
    <Screen
      title={t('guidance.session')}
      subtitle={t('guidance.private')}
      read={read}
      footer={
        read.data?.status === 'requested' && (
          <Button kind="danger" label={t('guidance.withdraw')} onPress={withdraw} />
        )
      }
    >
      {({ date, time, status, counselorName, message, notes }) => (
        <>
          <Card>
            <Row align="spread">
              <Text variant="figure">{format.date(date)}</Text>
              <SessionChip status={status} />
            </Row>
            <Facts
              facts={[
                [t('guidance.time'), time && formatTime(time)],
                [t('guidance.counselor'), counselorName],
              ]}
            />
          </Card>
          {!!message && (
            <Section title={t('guidance.yourMessage')}>
              <Card>
                <Text selectable>{message}</Text>
              </Card>
            </Section>
          )}
          <Section title={t('guidance.notes')}>
            <Card>
              <Text selectable tone={notes ? undefined : 'neutral'}>
                {notes ?? t('guidance.noNotes')}
              </Text>
            </Card>
          </Section>
        </>
      )}
    </Screen>
  );
}
