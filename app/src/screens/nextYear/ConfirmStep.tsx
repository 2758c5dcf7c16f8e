import { useNavigation } from '@react-navigation/native';
import { sumOf } from '@talaan/core/common/numbers';
import { countOf } from '@talaan/core/nextYear/plan';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useYear } from '../../hooks/useYear';
import { ask } from '../../stores/dialog';
import { showToast } from '../../stores/toast';
import { SetActiveButton } from '../school/SetActiveButton';
import { OutcomeChips } from './OutcomeChips';
import type { Rollover } from './useRollover';

export function ConfirmStep({ rollover: { plan, nextYear, finished } }: { rollover: Rollover }) {
  const { t } = useTranslation();
  const format = useFormat();
  const undecided = countOf(plan, 'undecided');
  const incomplete = plan.students.filter(
    (one) => one.incomplete && !one.settled && one.outcome !== 'undecided',
  ).length;

  return (
    <>
      {finished && <Banner tone="success" message={t('nextYear.ready', { year: nextYear.label })} />}
      {incomplete > 0 && (
        <Banner tone="warning" message={t('nextYear.incompleteWarning', { count: incomplete })} />
      )}
      {undecided > 0 && <Banner tone="info" message={t('nextYear.undecidedNote', { count: undecided })} />}
      <OutcomeChips plan={plan} />
      {plan.sections.length > 0 && (
        <Section title={t('nextYear.sectionsOf', { year: nextYear.label })}>
          <ListCard>
            {plan.sections.map((section) => (
              <ListRow
                key={section.id}
                title={format.placement(section)}
                trailing={
                  <>
                    {!section.exists && <Chip label={t('nextYear.new')} tone="accent" />}
                    <Chip label={t('students.count', { count: section.studentCount })} />
                  </>
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

/** Once there is nothing left to confirm, it offers to start the new year. */
export function ConfirmButton({ rollover }: { rollover: Rollover }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year } = useYear();
  const { nextYear, decisions, finished } = rollover;
  const label = t('nextYear.confirm', { year: nextYear.label });

  async function confirm() {
    const agreed = await ask({
      title: t('nextYear.confirmQuestion', { year: nextYear.label }),
      message: t('nextYear.confirmMessage', {
        sections: decisions.copies.length,
        students: sumOf(decisions.moves, ({ studentIds }) => studentIds.length),
      }),
      confirmLabel: label,
    });
    if (!agreed) return;
    await rollover.confirm();
    showToast(t('common.saved'));
  }

  if (!finished) return <Button label={label} onPress={confirm} />;
  return (
    <>
      {year?.active && <SetActiveButton year={nextYear} onDone={navigation.goBack} />}
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
}
