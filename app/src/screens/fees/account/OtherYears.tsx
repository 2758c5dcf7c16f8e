import type { FeesGlance } from '@talaan/core/fees/api';
import { formatPesos } from '@talaan/core/fees/words';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useMe } from '../../../hooks/useSession';
import { chooseYear } from '../../../hooks/useYear';

/** A line for each other year that is left owing or in credit. */
export function OtherYears({ glance, onView }: { glance: FeesGlance; onView?: () => void }) {
  const { t } = useTranslation();
  return useMe().years.map((year) => {
    const balance = glance.otherYears.find(({ yearId }) => yearId === year.id)?.balance;
    if (!balance) return null;
    const values = { year: year.label, amount: formatPesos(Math.abs(balance)) };
    function view() {
      chooseYear(year);
      onView?.();
    }
    return (
      <Banner
        key={year.id}
        tone={balance > 0 ? 'warning' : 'info'}
        message={t(balance > 0 ? 'fees.yearOwing' : 'fees.yearInCredit', values)}
        trailing={
          <Button
            kind="plain"
            label={t('fees.view')}
            spokenLabel={`${t('fees.view')}: ${year.label}`}
            onPress={view}
          />
        }
      />
    );
  });
}
