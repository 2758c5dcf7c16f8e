import { monthsSpanning, weekdayNames, weekdayOf } from '@talaan/core/common/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useSession';
import { radius } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MonthCalendar } from './MonthCalendar';

/** A header's pill that opens a calendar of the school's years. */
export function DayPicker({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { years } = useMe();
  const [openMonth, setOpenMonth] = useState<string>();
  const close = () => setOpenMonth(undefined);
  const today = format.today();
  const weekday = weekdayNames(format.language)[weekdayOf(date)]?.slice(0, 3);
  const shown =
    date.slice(0, 4) === today.slice(0, 4) ? `${weekday}, ${format.day(date)}` : format.date(date);

  function choose(chosen: string) {
    close();
    if (chosen !== date) onChange(chosen);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('common.date')}: ${shown}`}
        onPress={() => setOpenMonth(date.slice(0, 7))}
        style={styles.pill}
      >
        <Text variant="small" tone="onFill" style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" tone="onFill" size={12} />
      </Touchable>
      {openMonth && (
        <Dialog
          sheet
          title={t('common.date')}
          onClose={close}
          actions={
            <>
              <Button kind="plain" label={t('common.cancel')} onPress={close} />
              <Button kind="soft" label={t('common.today')} onPress={() => choose(today)} />
            </>
          }
        >
          <MonthCalendar
            months={monthsSpanning([date, today, ...years.flatMap((year) => [year.startsOn, year.endsOn])])}
            month={openMonth}
            onTurn={setOpenMonth}
            chosen={date}
            onChoose={choose}
          />
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: theme.onFill.tint,
  },
  value: { fontSize: 13 },
}));
