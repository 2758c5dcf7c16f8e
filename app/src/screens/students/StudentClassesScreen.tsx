import type { ReplyOf } from '@talaan/core/api/endpoint';
import { classesApi } from '@talaan/core/school/api';
import { enrollmentsApi } from '@talaan/core/students/api';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { toggled } from '../../components/Choices';
import { useStudentIdentity } from '../../components/editor/StudentScreen';
import { Field, useField } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useScreenForm } from '../../components/form/useScreenForm';
import { Select } from '../../components/Select';
import { dotted, useFormat } from '../../hooks/useFormat';
import { allOf, useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';

interface Choice {
  stored: ReplyOf<typeof enrollmentsApi.classes>;
  classes: ReplyOf<typeof classesApi.list>;
}

function ClassChoice({ stored, classes }: Choice) {
  const { t } = useTranslation();
  const format = useFormat();
  const field = useField<string[]>('classIds', (ids) =>
    classes.flatMap(({ id, subjectName }) => (ids.includes(id) ? subjectName : [])).join(', '),
  );
  const chosen = field.value ?? [];
  const toggle = (id: string) => field.onChange(toggled(chosen, id));
  const listed = classes.filter(
    ({ id, sectionId }) => sectionId === stored.sectionId || [...chosen, ...stored.classIds].includes(id),
  );
  const others = classes
    .filter((one) => !listed.includes(one))
    .map((one) => ({ value: one.id, label: dotted(format.placement(one), one.subjectName) }));

  return (
    <Card>
      <Field hint={t('students.classesHint')} {...field.notes}>
        {listed.map((one) => (
          <Checkbox
            key={one.id}
            label={one.subjectName}
            detail={format.placement(one)}
            checked={chosen.includes(one.id)}
            onChange={() => toggle(one.id)}
          />
        ))}
      </Field>
      <Select
        label={t('students.otherClass')}
        options={[{ value: '', label: t('students.otherClass') }, ...others]}
        value=""
        onChange={(id) => id && toggle(id)}
      />
    </Card>
  );
}

export function StudentClassesScreen({ enrollmentId: id }: { enrollmentId: string }) {
  const { t } = useTranslation();
  const write = useWrite();
  const stored = useRead(enrollmentsApi.classes, { id });
  const classes = useRead(classesApi.list, { yearId: stored.data?.yearId }, { enabled: !!stored.data });
  const student = useStudentIdentity(stored.data?.studentId);
  const form = useScreenForm({
    schema: enrollmentsApi.setClasses.input,
    values: stored.data,
    save: (choice) => write(enrollmentsApi.setClasses, { id, ...choice }),
  });
  return (
    <FormScreen
      form={form}
      title={t('students.classes')}
      subtitle={student && listName(student)}
      read={allOf({ stored, classes })}
    >
      {(choice) => <ClassChoice {...choice} />}
    </FormScreen>
  );
}
