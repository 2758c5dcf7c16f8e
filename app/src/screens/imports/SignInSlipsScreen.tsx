import { sumOf } from '@talaan/core/common/numbers';
import { slipsApi } from '@talaan/core/imports/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Facts } from '../../components/Facts';
import { Field } from '../../components/form/Field';
import { Screen } from '../../components/frame/Screen';
import { Select } from '../../components/Select';
import { useBrowserNeeded } from '../../hooks/useBrowserNeeded';
import { useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useMay } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';
import { device } from '../../platform/page';
import { IssuedSlips } from './IssuedSlips';
import { useIssuing } from './useIssuing';

export function SignInSlipsScreen({ group: firstKey = 'students' }: { group?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const browserNeeded = useBrowserNeeded();
  const hasStaffInCare = useMay('accounts.write');
  const read = useRead(slipsApi.waiting, { yearId: useYear().yearId });
  const { issuing, start, resume, finish } = useIssuing();
  const [wantedKey, setKey] = useState(firstKey);
  const [replacing, setReplacing] = useState(false);

  const groups = (read.data ?? []).map(({ key, placement, withoutPassword, withUnusedPassword }) => ({
    key,
    group: placement
      ? format.placement(placement)
      : t(key === 'staff' ? 'imports.staff' : 'students.notEnrolled'),
    accountIds: replacing ? [...withoutPassword, ...withUnusedPassword] : withoutPassword,
    without: withoutPassword.length,
    unused: withUnusedPassword.length,
  }));
  const options = [
    { value: 'students', label: t('imports.allStudents') },
    ...groups.flatMap(({ key, group }) => (key === 'staff' ? [] : { value: key, label: group })),
    ...(hasStaffInCare ? [{ value: 'staff', label: t('imports.staff') }] : []),
  ];
  const chosenKey = options.some(({ value }) => value === wantedKey) ? wantedKey : 'students';
  const chosen = groups.filter(({ key }) => (chosenKey === 'students' ? key !== 'staff' : key === chosenKey));
  const count = sumOf(chosen, ({ accountIds }) => accountIds.length);
  const unusedCount = sumOf(chosen, ({ unused }) => unused);

  if (issuing) {
    return (
      <Screen title={t('imports.slips')}>
        <IssuedSlips issuing={issuing} onResume={() => resume(issuing)} onFinish={finish} />
      </Screen>
    );
  }

  function issue() {
    // Passwords issued on a phone could never be printed.
    if (device === 'phone') return browserNeeded();
    setReplacing(false);
    return start(chosen);
  }
  return (
    <Screen
      title={t('imports.slips')}
      yearPicker
      read={read}
      empty={{ icon: 'id-card', title: t('imports.nobodyWaiting'), hint: t('imports.nobodyWaitingHint') }}
      footer={
        groups.length > 0 && (
          <Button icon="key" label={t('imports.issue', { count })} disabled={count === 0} onPress={issue} />
        )
      }
    >
      <Card>
        <Field label={t('imports.slipsFor')}>
          <Select label={t('imports.slipsFor')} options={options} value={chosenKey} onChange={setKey} />
        </Field>
        <Facts
          facts={[
            [
              t('imports.withoutPassword'),
              t('imports.accounts', { count: sumOf(chosen, ({ without }) => without) }),
            ],
            [t('imports.withUnused'), t('imports.accounts', { count: unusedCount })],
          ]}
        />
        {unusedCount > 0 && (
          <Checkbox
            label={t('imports.replace')}
            detail={t('imports.replaceHint')}
            checked={replacing}
            onChange={setReplacing}
          />
        )}
      </Card>
      <Banner tone="info" message={t('imports.slipsHint')} />
    </Screen>
  );
}
