import { attendanceApi } from '@talaan/core/attendance/api';
import { datesOfMonth, monthsSpanning } from '@talaan/core/common/calendar';
import { monthName } from '@talaan/core/common/formats';
import { printingApi } from '@talaan/core/printing/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { DownloadButton } from '../../components/DownloadButton';
import { Screen } from '../../components/frame/Screen';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Select } from '../../components/Select';
import { dotted, useFormat } from '../../hooks/useFormat';
import { mapRead, useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';
import { useNextStep } from '../school/useNextStep';

export function MonthFormScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { year } = useYear();
  const today = format.today();
  const months = monthsSpanning(year ? [year.startsOn, year.endsOn] : [today]);
  const [chosen, setMonth] = useState('');
  const month = months.includes(chosen)
    ? chosen
    : months.reduce((latest, next) => (next <= today ? next : latest));
  const read = useRead(attendanceApi.progress, { date: datesOfMonth(month).at(-1) });
  const options = months.map((value) => ({
    value,
    label: `${monthName(value, format.language)} ${value.slice(0, 4)}`,
  }));

  return (
    <Screen
      title={t('printing.monthForm')}
      yearPicker
      read={mapRead(read, ({ sections }) => sections)}
      empty={{ icon: 'calendar-check', title: t('attendance.noSections'), ...useNextStep('classes') }}
      top={
        <Row>
          <Select
            pill="accent"
            label={t('printing.month')}
            options={options}
            value={month}
            onChange={setMonth}
          />
        </Row>
      }
    >
      {(sections) => (
        <ListCard>
          {sections.map(({ sectionId, adviserName, ...section }) => (
            <ListRow
              key={sectionId}
              title={format.placement(section)}
              detail={adviserName ?? t('school.noAdviser')}
              trailing={
                <DownloadButton
                  label={t('printing.saveSheet')}
                  spokenLabel={dotted(t('printing.saveSheet'), format.placement(section))}
                  endpoint={printingApi.monthForm}
                  sent={{ sectionId, month }}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
