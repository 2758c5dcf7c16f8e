import { gradesApi, type ClassSheet } from '@talaan/core/grades/api';
import { quarterName } from '@talaan/core/grades/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ReasonDialog } from '../../components/form/ReasonDialog';
import { useMay } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { ask } from '../../stores/dialog';
import { showToast } from '../../stores/toast';

interface Target {
  taught: Pick<ClassSheet, 'classId' | 'subjectName' | 'quarterCount'>;
  quarter: number;
  /** Left out for the whole class. */
  studentId?: string;
}

const namesOf = ({ taught, quarter }: Target) => ({
  subject: taught.subjectName,
  quarter: quarterName(quarter, taught),
});
const requestOf = ({ taught, quarter, studentId }: Target) => ({
  classId: taught.classId,
  quarter,
  studentId,
});

interface LockProps extends Target {
  /** Saves what is typed, and says whether that worked. */
  saveFirst: () => Promise<boolean> | boolean;
  missing?: number;
  disabled?: boolean;
}

export function LockButton({ saveFirst, missing, disabled, ...target }: LockProps) {
  const { t } = useTranslation();
  const write = useWrite();
  const names = namesOf(target);

  async function lock() {
    const message =
      (missing ? `${t('grades.stillMissing', { count: missing })} ` : '') + t('grades.lockWarning');
    if (!(await ask({ title: t('grades.lockQuestion', names), message, confirmLabel: t('grades.lock') })))
      return;
    if (!(await saveFirst())) return;
    await write(gradesApi.lock, requestOf(target));
    showToast(t('grades.lockedToast', names));
  }
  return (
    <Button
      kind="soft"
      icon="lock"
      label={t(target.studentId ? 'grades.lock' : 'grades.lockQuarter', names)}
      disabled={disabled}
      onPress={lock}
    />
  );
}

export function UnlockButton(target: Target) {
  const { t } = useTranslation();
  const write = useWrite();
  const [asking, setAsking] = useState(false);
  const names = namesOf(target);
  if (!useMay('grades.unlock')) return null;

  async function unlock(reason: string) {
    await write(gradesApi.unlock, { ...requestOf(target), reason });
    showToast(t('grades.unlockedToast', names));
  }
  return (
    <>
      <Button
        kind="soft"
        icon="unlock"
        label={t(target.studentId ? 'grades.unlock' : 'grades.unlockQuarter', names)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonDialog
          title={t('grades.unlockQuestion', names)}
          message={t('grades.unlockWarning')}
          confirmLabel={t('grades.unlock')}
          onConfirm={unlock}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
