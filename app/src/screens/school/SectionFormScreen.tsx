import { useNavigation } from '@react-navigation/native';
import { formatTime } from '@talaan/core/common/formats';
import { sectionsApi } from '@talaan/core/school/api';
import { gradeLevels } from '@talaan/core/school/levels';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { RecordScreen } from '../../components/editor/RecordScreen';
import { FieldPair } from '../../components/form/Field';
import { SelectField, TimeField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { IconSquare } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useMe } from '../../hooks/useSession';
import { replaceWith } from '../../navigation/routes';
import { useTeacherOptions } from './useTeacherOptions';

export function SectionFormScreen({ yearId, id }: { yearId: string; id?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { school } = useMe();
  const teachers = useTeacherOptions();
  const sections = useRead(sectionsApi.list, { yearId });
  const section = sections.data?.find((one) => one.id === id);

  const classesLink = section && (
    <ListCard>
      <ListRow
        leading={<IconSquare name="chalkboard-teacher" />}
        title={t('school.classes')}
        detail={t('school.subjectCount', { count: section.classCount })}
        onPress={() => navigation.navigate('SectionClasses', { sectionId: section.id })}
      />
    </ListCard>
  );
  return (
    <RecordScreen
      api={sectionsApi}
      title={t('school.section')}
      id={id}
      records={sections}
      blank={{ yearId }}
      onCreated={(created) => () =>
        navigation.dispatch(replaceWith('SectionClasses', { sectionId: created.id }))
      }
      below={classesLink}
    >
      <FieldPair>
        <SelectField
          name="gradeLevel"
          label={t('school.gradeLevel')}
          options={gradeLevels.map((value) => ({ value, label: format.level(value) }))}
        />
        <TextField name="name" label={t('common.name')} />
      </FieldPair>
      <SelectField
        name="adviserId"
        label={t('school.adviser')}
        none={t('school.noAdviser')}
        options={teachers}
      />
      <TimeField
        name="startTime"
        optional
        label={t('school.startTime')}
        hint={t('school.ownStartHint', { time: formatTime(school.startTime) })}
      />
    </RecordScreen>
  );
}
