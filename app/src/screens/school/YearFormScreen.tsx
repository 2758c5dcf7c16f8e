import { yearAfter } from '@talaan/core/nextYear/rules';
import { gradingScheme, yearsApi } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/editor/RecordScreen';
import { FieldPair } from '../../components/form/Field';
import { ChoiceField, DateField } from '../../components/form/pickedFields';
import { TextField } from '../../components/form/typedFields';
import { useRead } from '../../hooks/useRead';
import { SetActiveButton } from './SetActiveButton';

export function YearFormScreen({ id }: { id?: string }) {
  const { t } = useTranslation();
  const years = useRead(yearsApi.list, {});
  const latest = years.data?.[0];
  const inactiveYear = years.data?.find((year) => year.id === id && !year.active);

  return (
    <RecordScreen
      api={yearsApi}
      title={t('common.schoolYear')}
      id={id}
      records={years}
      blank={latest ? yearAfter(latest) : gradingScheme.parse({})}
      blankNeedsRecords
      below={inactiveYear && <SetActiveButton year={inactiveYear} />}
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
