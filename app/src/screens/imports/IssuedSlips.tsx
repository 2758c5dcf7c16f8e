import { sumOf } from '@talaan/core/common/numbers';
import { slipsApi } from '@talaan/core/imports/api';
import { batchesOf, SLIPS_PER_FILE } from '@talaan/core/imports/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useDownload } from '../../platform/useDownload';
import { useServices } from '../../services';
import { ProgressBar } from './ProgressBar';
import type { Issuing } from './useIssuing';

interface Props {
  issuing: Issuing;
  onResume: () => void;
  onFinish: () => void;
}

export function IssuedSlips({ issuing: { slips, waiting, failure }, onResume, onFinish }: Props) {
  const { t } = useTranslation();
  const { address } = useServices().api;
  const download = useDownload();
  const [savedThrough, setSavedThrough] = useState<number[]>([]);

  const done = slips.length;
  const total = done + sumOf(waiting, ({ accountIds }) => accountIds.length);
  const running = waiting.length > 0 && !failure;
  const files = batchesOf(slips, SLIPS_PER_FILE).map((part, index) => {
    const before = index * SLIPS_PER_FILE;
    return { part, from: before + 1, to: before + part.length };
  });
  const allSaved = files.every(({ to }) => savedThrough.includes(to));
  useLeaveGuard(running || !allSaved, {
    title: t('imports.leaveTitle'),
    message: t('imports.leaveMessage'),
    confirmLabel: t('imports.leave'),
    cancelLabel: t('imports.stay'),
  });

  if (running) {
    return (
      <EmptyState icon="key" title={t('imports.issuing')} hint={t('imports.issuingHint')}>
        <ProgressBar label={t('imports.issuedSoFar', { done, total })} done={done} total={total} />
      </EmptyState>
    );
  }
  return (
    <>
      {!!failure && (
        <Banner
          tone="danger"
          message={t('imports.stopped', { done, total, failure })}
          trailing={<Button kind="plain" label={t('common.retry')} onPress={onResume} />}
        />
      )}
      <EmptyState
        icon="key"
        tone="success"
        title={t('imports.issued', { count: done })}
        hint={t('imports.issuedHint')}
      >
        {files.map(({ part, from, to }) => (
          <Button
            key={from}
            kind={savedThrough.includes(to) ? 'soft' : 'main'}
            icon={savedThrough.includes(to) ? 'check' : 'file-pdf'}
            label={files.length > 1 ? t('imports.saveSlipRange', { from, to }) : t('imports.saveSlips')}
            onPress={async () => {
              await download(slipsApi.print, { address, slips: part });
              setSavedThrough((saved) => [...saved, to]);
            }}
          />
        ))}
        {allSaved && <Button label={t('common.done')} onPress={onFinish} />}
      </EmptyState>
    </>
  );
}
