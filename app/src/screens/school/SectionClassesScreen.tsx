import { useNavigation } from '@react-navigation/native';
import type { ReplyOf } from '@talaan/core/api/endpoint';
import { quarterName, quartersOf } from '@talaan/core/grades/rules';
import {
  classesApi,
  classFields,
  subjectsApi,
  type GradingScheme,
  type Subject,
} from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { ApiError } from '../../api/api';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import type { Option } from '../../components/Choices';
import { FieldPair, useFieldValue } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { CheckField, ChoiceField, SelectField } from '../../components/form/pickedFields';
import { NumberField } from '../../components/form/typedFields';
import { useScreenForm } from '../../components/form/useScreenForm';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { allOf, useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { spacing } from '../../theme/tokens';
import { useTeacherOptions } from './useTeacherOptions';

type Stored = ReplyOf<typeof classesApi.setForSection>;

/** The form has a row for every subject, by its id. The ticked ones are the section's classes. */
const schema = z.object({
  revision: z.string(),
  rows: z.record(
    z.string(),
    z.discriminatedUnion('taught', [
      z.object({ taught: z.literal(false) }),
      classFields.extend({ taught: z.literal(true) }),
    ]),
  ),
});

function formValues({ revision, classes }: Stored, subjects: Subject[], scheme: GradingScheme) {
  const rows = subjects.map((subject) => {
    const taught = classes.find(({ subjectId }) => subjectId === subject.id);
    const { teacherId = null, units = subject.units, quarters = quartersOf(scheme) } = taught ?? {};
    return [subject.id, { subjectId: subject.id, taught: !!taught, teacherId, units, quarters }];
  });
  return { revision, rows: Object.fromEntries(rows) };
}

function ClassFields({
  subject,
  scheme,
  teachers,
}: {
  subject: Subject;
  scheme: GradingScheme;
  teachers: Option<string>[];
}) {
  const { t } = useTranslation();
  const row = `rows.${subject.id}`;
  const quarters = quartersOf(scheme).map((value) => ({ value, label: quarterName(value, scheme) }));
  return (
    <View role="group" aria-label={subject.name} style={styles.subject}>
      <CheckField name={`${row}.taught`} label={subject.name} hint={subject.code} />
      {useFieldValue<boolean>(`${row}.taught`) && (
        <>
          <SelectField
            name={`${row}.teacherId`}
            label={t('school.teacher')}
            none={t('school.noTeacher')}
            options={teachers}
          />
          <FieldPair>
            <NumberField name={`${row}.units`} label={t('school.units')} />
            <ChoiceField name={`${row}.quarters`} several label={t('school.runsIn')} options={quarters} />
          </FieldPair>
        </>
      )}
    </View>
  );
}

export function SectionClassesScreen({ sectionId }: { sectionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const write = useWrite();
  const teachers = useTeacherOptions();
  const read = allOf({
    section: useRead(classesApi.ofSection, { sectionId }),
    subjects: useRead(subjectsApi.list, {}),
  });
  const valuesOf = (stored?: Stored) =>
    stored && read.data && formValues(stored, read.data.subjects, read.data.section);

  const form = useScreenForm({
    schema,
    values: valuesOf(read.data?.section),
    save({ revision, rows }) {
      const classes = Object.values(rows).filter((row) => row.taught);
      const inForm = (field: string) =>
        field.replace(/^classes\.(\d+)/, (_, index) => `rows.${classes[index]?.subjectId}`);
      return write(classesApi.setForSection, { sectionId, revision, classes }).catch(
        ({ status, reply }: ApiError) => {
          const fields = Object.fromEntries(
            Object.entries(reply.fields ?? {}).map(([field, message]) => [inForm(field), message]),
          );
          throw new ApiError(status, { ...reply, fields, current: valuesOf(reply.current as Stored) });
        },
      );
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('school.classes')}
      subtitle={read.data && format.placement(read.data.section)}
      read={read}
      empty={{
        when: ({ subjects }) => subjects.length === 0,
        icon: 'book',
        title: t('school.noSubjects'),
        hint: t('school.noSubjectsHint'),
        children: (
          <Button
            kind="soft"
            icon="plus"
            label={t('school.addSubject')}
            onPress={() => navigation.navigate('SubjectForm', {})}
          />
        ),
      }}
    >
      {({ section, subjects }) => (
        <>
          <Text tone="neutral">{t('school.classesHint')}</Text>
          <ListCard>
            {subjects.map((subject) => (
              <ClassFields key={subject.id} subject={subject} scheme={section} teachers={teachers} />
            ))}
          </ListCard>
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ subject: { gap: spacing.md, paddingVertical: spacing.md } });
