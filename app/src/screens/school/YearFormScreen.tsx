import { gradingScheme, yearsApi, type SchoolYear } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RecordScreen } from '../../components/editor/RecordScreen';
import { FieldPair } from '../../components/form/Field';
import { ChoiceField, DateField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { ask } from '../../stores/dialog';
import { showToast } from '../../stores/toast';

export function YearFormScreen({ id }: { id?: string }) {
  const { t } = useTranslation();
  const write = useWrite();
  const years = useRead(yearsApi.list, {});
  const inactiveYear = years.data?.find((year) => year.id === id && !year.active);

  async function activate(year: SchoolYear) {
    const question = {
      title: t('school.activateQuestion', { label: year.label }),
      message: t('school.activateWarning'),
    };
    if (!(await ask({ ...question, confirmLabel: t('school.setActive') }))) return;
    await write(yearsApi.activate, { id: year.id });
    showToast(t('common.saved'));
  }

  return (
    <RecordScreen
      api={yearsApi}
      title={t('common.schoolYear')}
      id={id}
      records={years}
      blank={gradingScheme.parse({})}
      below={
        inactiveYear && (
          <Button
            kind="soft"
            icon="check"
            label={t('school.setActive')}
            onPress={() => activate(inactiveYear)}
          />
        )
      }
    >
      <TextField name="label" label={t('common.name')} hint={t('school.yearNameHint')} />
      <FieldPair>
        <DateField name="startsOn" label={t('school.startsOn')} />
        <DateField name="endsOn" label={t('school.endsOn')} />
      </FieldPair>
      <ChoiceField
        name="quarterCount"
        label={t('school.periods')}
        options={[
          { value: 4, label: t('school.fourQuarters') },
          { value: 3, label: t('school.threeTerms') },
        ]}
      />
      <ChoiceField
        name="finalDecimals"
        label={t('school.rounding')}
        hint={t('school.schemeHint')}
        options={[
          { value: 2, label: t('school.twoDecimals') },
          { value: 0, label: t('school.wholeNumbers') },
        ]}
      />
    </RecordScreen>
  );
}
