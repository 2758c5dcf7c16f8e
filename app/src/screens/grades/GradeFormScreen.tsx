import { gradesApi, score, scoreChange, type ClassSheet } from '@talaan/core/grades/api';
import { quarterName } from '@talaan/core/grades/rules';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/api';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/editor/DeleteButton';
import { useStudentIdentity } from '../../components/editor/StudentScreen';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/typedFields';
import { useSavingForm } from '../../components/form/useSavingForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { findIn, useRead } from '../../hooks/useRead';
import { useMay } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { useYear } from '../../hooks/useYear';
import { showToast } from '../../stores/toast';
import type { GradeRoutes } from './area';
import { LockButton, UnlockButton } from './locking';

const schema = scoreChange.extend({ score });

export function GradeFormScreen({ studentId, classId, quarter: quarterText }: GradeRoutes['GradeForm']) {
  const { t } = useTranslation();
  const write = useWrite();
  const student = useStudentIdentity(studentId);
  const mayUnlock = useMay('grades.unlock');
  const quarter = Number(quarterText);
  const classes = useRead(gradesApi.ofStudent, { studentId, yearId: useYear().yearId });
  const read = findIn(classes, (one) => one.classId === classId && one.quarters.includes(quarter));
  const taught = read.data;
  const grade = taught?.grades.find((one) => one.quarter === quarter);
  const valuesOf = (stored: number | null = null) => ({ studentId, quarter, score: stored, was: stored });

  const form = useSavingForm({
    schema,
    values: valuesOf(grade?.score),
    readOnly: !taught?.mayWrite || grade?.locked,
    async save(change) {
      await write(gradesApi.save, { classId, changes: [change] }).catch(({ status, reply }: ApiError) => {
        const row = (reply.current as ClassSheet | undefined)?.rows.find(
          (one) => one.studentId === studentId,
        );
        const current = row && valuesOf(row.grades.find((one) => one.quarter === quarter)?.score);
        throw new ApiError(status, { ...reply, current });
      });
      showToast(t('common.saved'));
    },
  });
  const leave = useLeaveGuard(form.changed);

  async function remove() {
    await write(gradesApi.save, { classId, changes: [{ ...valuesOf(grade?.score), score: null }] });
    leave();
  }

  function actions() {
    if (!taught) return null;
    const target = { taught, quarter, studentId };
    if (form.readOnly) return grade?.locked && mayUnlock && <UnlockButton {...target} />;
    return (
      <>
        {grade && <DeleteButton onDelete={remove} />}
        <LockButton {...target} saveFirst={form.submit} />
      </>
    );
  }

  return (
    <FormScreen
      form={form}
      title={taught ? `${taught.subjectName} ${quarterName(quarter, taught)}` : t('grades.title')}
      subtitle={student && listName(student)}
      read={read}
      actions={actions()}
    >
      {form.readOnly && (
        <Banner tone="info" message={t(grade?.locked ? 'grades.lockedNotice' : 'grades.readOnlyNotice')} />
      )}
      <Card>
        <NumberField
          name="score"
          label={t('grades.score')}
          hint={form.readOnly ? undefined : t('grades.scoreHint')}
        />
      </Card>
    </FormScreen>
  );
}
