import type { Endpoint } from '@talaan/core/api/endpoint';
import type { BulkOutcome, Candidate } from '@talaan/core/fees/bulk';
import { formatPesos } from '@talaan/core/fees/words';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Facts } from '../../../components/Facts';
import { Screen } from '../../../components/frame/Screen';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useRead, type Read } from '../../../hooks/useRead';
import { useWrite } from '../../../hooks/useWrite';
import { showToast } from '../../../stores/toast';
import { CandidateList } from './CandidateList';

export interface BulkPlan {
  work: 'billing' | 'granting';
  api: { preview: Endpoint; save: Endpoint };
  /** The inputs of the two calls, but for the students. */
  asked: object;
  sent: object;
  subtitle: string;
  name: string;
  detail: string;
  amount: number;
}

export function BulkPreview({
  plan,
  onEdit,
  onSaved,
}: {
  plan: BulkPlan;
  onEdit: () => void;
  onSaved: () => void;
}) {
  const { t } = useTranslation();
  const write = useWrite();
  const read = useRead(plan.api.preview, plan.asked) as Read<Candidate[]>;
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const studentIds = (read.data ?? []).flatMap(({ id, skipped }) => (skipped || unticked.has(id) ? [] : id));
  const count = studentIds.length;

  async function save() {
    const { added } = (await write(plan.api.save, { ...plan.sent, studentIds })) as BulkOutcome;
    showToast(t('fees.added', { count: added }));
    onSaved();
  }

  return (
    <Screen
      title={t(`fees.${plan.work}`)}
      subtitle={plan.subtitle}
      read={read}
      empty={{ icon: 'user-graduate', title: t('fees.nobodyEnrolled') }}
      footer={
        <Row align="end">
          <Button kind="soft" label={t('common.edit')} onPress={onEdit} />
          <Button label={t(`fees.${plan.work}Confirm`, { count })} disabled={count === 0} onPress={save} />
        </Row>
      }
    >
      {(candidates) => (
        <>
          <Card>
            <View>
              <Text variant="heading">{plan.name}</Text>
              <Text variant="caption">{plan.detail}</Text>
            </View>
            <Facts
              facts={[
                [t('fees.each'), formatPesos(plan.amount)],
                [t('fees.total'), formatPesos(plan.amount * count)],
                [t('fees.audience'), String(count)],
                [t('fees.leftOut'), String(candidates.length - count)],
              ]}
            />
          </Card>
          <CandidateList candidates={candidates} unticked={unticked} onChange={setUnticked} />
        </>
      )}
    </Screen>
  );
}
