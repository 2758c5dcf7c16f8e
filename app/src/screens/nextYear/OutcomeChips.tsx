import { countOf, outcomes, type Plan } from '@talaan/core/nextYear/plan';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';

const tones = { movesUp: 'success', stays: 'danger', completes: 'info', undecided: 'warning' } as const;

export function OutcomeChips({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  return (
    <Row>
      {outcomes.map((outcome) => {
        const count = countOf(plan, outcome);
        return (
          count > 0 && (
            <Chip key={outcome} tone={tones[outcome]} label={`${t(`nextYear.${outcome}`)}: ${count}`} />
          )
        );
      })}
    </Row>
  );
}
