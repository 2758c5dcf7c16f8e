import { attendanceApi, statuses, type MarkAndScans, type Status } from '@talaan/core/attendance/api';
import { markIn, noRecord } from '@talaan/core/attendance/marks';
import { noClassReasonOn, unpack } from '@talaan/core/attendance/rules';
import { formatWeekday } from '@talaan/core/common/calendar';
import { formatTime } from '@talaan/core/common/formats';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/api';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/editor/DeleteButton';
import { useStudentIdentity } from '../../components/editor/StudentScreen';
import { Facts } from '../../components/Facts';
import { FieldPair, useFieldValue } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { ChoiceField, DateField, TimeField } from '../../components/form/pickedFields';
import { NumberField } from '../../components/form/typedFields';
import { useScreenForm } from '../../components/form/useScreenForm';
import { dotted, useFormat } from '../../hooks/useFormat';
import { mapRead, useRead } from '../../hooks/useRead';
import { useMe } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { showToast } from '../../stores/toast';
import type { AttendanceRoutes } from './area';
import { dateInAddress } from './dateInAddress';
import { markChip } from './looks';

const valuesOf = (day: MarkAndScans) => ({
  ...markIn(day),
  lateMinutes: day.lateMinutes || null,
  was: day.status && markIn(day),
  seenScan: day.lastScan,
});

function MarkFields() {
  const { t } = useTranslation();
  const status = useFieldValue<Status | null>('status');
  const timeIn = useFieldValue<string | null>('timeIn');
  // A bad value stays in view, so that its message has a place.
  const badMinutes = !attendanceApi.mark.input.shape.lateMinutes.safeParse(useFieldValue('lateMinutes'))
    .success;
  return (
    <>
      <ChoiceField
        name="status"
        label={t('common.status')}
        options={statuses.map((value) => ({ value, label: t(`attendance.${value}`) }))}
      />
      <FieldPair>
        <TimeField name="timeIn" optional label={t('attendance.timeIn')} hint={t('attendance.timeInHint')} />
        <TimeField name="timeOut" optional label={t('attendance.timeOut')} />
      </FieldPair>
      {((status === 'late' && !timeIn) || badMinutes) && (
        <NumberField name="lateMinutes" decimals={0} optional label={t('attendance.lateMinutes')} />
      )}
    </>
  );
}

export function AttendanceFormScreen({ studentId, date: asked }: AttendanceRoutes['AttendanceForm']) {
  const { t } = useTranslation();
  const write = useWrite();
  const format = useFormat();
  const student = useStudentIdentity(studentId);
  const fixedDate = dateInAddress(asked);
  const date = fixedDate ?? format.today();
  const { years } = useMe();
  const yearId = (years.find(({ startsOn }) => startsOn <= date) ?? years.at(-1))?.id;
  const read = mapRead(useRead(attendanceApi.ofStudent, { studentId, yearId }), unpack);
  const day = read.data?.days.find((one) => one.date === fixedDate) ?? noRecord;
  const reason = fixedDate && read.data && noClassReasonOn(fixedDate, read.data);

  const form = useScreenForm({
    schema: attendanceApi.mark.input,
    values: { studentId, date, ...valuesOf(day) },
    save: (change) =>
      write(attendanceApi.mark, change).catch(({ status, reply }: ApiError) => {
        throw new ApiError(status, {
          ...reply,
          current: reply.current && valuesOf(reply.current as MarkAndScans),
        });
      }),
    // A time-in may have decided the status.
    afterSave: (saved) => showToast(dotted(t('common.saved'), markChip(saved).label)),
  });
  const remove = () => write(attendanceApi.unmark, { studentId, date }).then(() => form.leave());

  return (
    <FormScreen
      form={form}
      title={fixedDate ? formatWeekday(fixedDate, format.language) : t('attendance.markDay')}
      subtitle={student && listName(student)}
      read={read}
      actions={day.status && <DeleteButton onDelete={remove} />}
    >
      {!!reason && <Banner tone="info" message={t('attendance.notCounted', { reason })} />}
      {day.status === 'absent' && day.lastScan && (
        <Banner tone="warning" message={t('attendance.scannedNotice')} />
      )}
      <Card>
        {!fixedDate && <DateField name="date" label={t('common.date')} />}
        <MarkFields />
      </Card>
      {day.firstScan && day.lastScan && (
        <Card>
          <Facts
            facts={[
              [t('attendance.firstScan'), formatTime(day.firstScan)],
              [t('attendance.lastScan'), formatTime(day.lastScan)],
            ]}
          />
        </Card>
      )}
    </FormScreen>
  );
}
