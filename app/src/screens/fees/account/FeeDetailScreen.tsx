import { formatPesos } from '@talaan/core/fees/words';
import { listName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { useStudentIdentity } from '../../../components/editor/StudentScreen';
import { Facts } from '../../../components/Facts';
import { Screen } from '../../../components/frame/Screen';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { dotted } from '../../../hooks/useFormat';
import { findIn, mapRead } from '../../../hooks/useRead';
import { useYear } from '../../../hooks/useYear';
import { LeadFigure } from '../Amounts';
import { useFeeAccount } from '../useFeeAccount';
import { feeLists, useFeeItems } from './feeItems';
import { FeeItemList } from './FeeLists';

export function FeeDetailScreen({ studentId, id }: { studentId?: string; id: string }) {
  const { t } = useTranslation();
  const student = useStudentIdentity(studentId);
  const lists = mapRead(useFeeAccount({ studentId }), useFeeItems());
  const items = mapRead(lists, (all) =>
    feeLists.flatMap((list) => all[list].map((item) => ({ ...item, list }))),
  );
  const read = findIn(items, (item) => item.id === id);

  return (
    <Screen
      title={t(read.data ? `fees.one_${read.data.list}` : 'fees.title')}
      subtitle={dotted(student && listName(student), useYear().year?.label)}
      read={read}
    >
      {({ title, chip, amount, facts, schedule }) => (
        <>
          <Card>
            <Row align="spread">
              <Text variant="heading">{title}</Text>
              {chip && <Chip {...chip} />}
            </Row>
            <LeadFigure label={t('fees.amount')} figure={formatPesos(amount)} />
            <Facts facts={facts.filter((fact): fact is [string, string] => fact[1] !== false)} />
          </Card>
          {schedule && (
            <Section title={t('fees.installments')}>
              <FeeItemList items={schedule} />
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
