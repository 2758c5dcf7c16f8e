import { StackActions, useNavigation } from '@react-navigation/native';
import { announcementsApi, BODY_LIMIT, TITLE_LIMIT } from '@talaan/core/announcements/api';
import { gradeLevels } from '@talaan/core/school/levels';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordScreen } from '../../components/editor/RecordScreen';
import { SelectField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { useFormat } from '../../hooks/useFormat';
import { mapRead, useRead } from '../../hooks/useRead';

export function AnnouncementFormScreen({ id }: { id?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const stored = useRead(announcementsApi.one, { id: id ?? '' }, { enabled: !!id });

  return (
    <RecordScreen
      api={announcementsApi}
      title={t(id ? 'announcements.edit' : 'announcements.new')}
      submitLabel={t(id ? 'common.save' : 'announcements.publish')}
      id={id}
      records={mapRead(stored, (announcement) => [announcement])}
      blank={{ gradeLevel: null }}
      onDeleted={() => navigation.dispatch(StackActions.popTo('Posts'))}
    >
      <TextField
        name="title"
        kind="sentences"
        label={t('announcements.headline')}
        hint={t('announcements.limit', { limit: TITLE_LIMIT })}
        // A stray Enter must not notify a whole school.
        onSubmitEditing={undefined}
      />
      <TextField
        name="body"
        kind="sentences"
        multiline
        style={styles.body}
        label={t('announcements.body')}
        hint={t('announcements.limit', { limit: BODY_LIMIT })}
      />
      <SelectField
        name="gradeLevel"
        label={t('announcements.audience')}
        hint={t(id ? 'announcements.editHint' : 'announcements.publishHint')}
        none={t('announcements.wholeSchool')}
        options={gradeLevels.map((value) => ({ value, label: format.level(value) }))}
      />
    </RecordScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 220, textAlignVertical: 'top' } });
