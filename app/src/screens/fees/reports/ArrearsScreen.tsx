import { useNavigation } from '@react-navigation/native';
import { feesApi, type Arrears } from '@talaan/core/fees/api';
import { formatPesos } from '@talaan/core/fees/words';
import { printingApi } from '@talaan/core/printing/api';
import { listName } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '../../../components/Card';
import { DownloadButton } from '../../../components/DownloadButton';
import { Screen } from '../../../components/frame/Screen';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Select } from '../../../components/Select';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { useYear } from '../../../hooks/useYear';
import { AmountLine, LeadFigure, RowAmount } from '../Amounts';

type SectionArrears = Arrears['sections'][number];

function Debtors({ students }: Pick<SectionArrears, 'students'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <ListCard>
      {students.map(({ student, overdue, overdueSince, earlier }) => (
        <ListRow
          key={student.id}
          title={listName(student)}
          detail={dotted(
            student.studentNo,
            overdueSince && t('fees.since', { date: format.date(overdueSince) }),
            earlier > 0 && t('fees.earlierOf', { amount: formatPesos(earlier) }),
          )}
          trailing={<RowAmount amount={overdue + earlier} />}
          onPress={() => navigation.navigate('StudentFees', { studentId: student.id })}
        />
      ))}
    </ListCard>
  );
}

export function ArrearsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { year, yearId } = useYear();
  const [openName, setOpenName] = useState('');
  const nameOf = ({ placement }: SectionArrears) =>
    placement ? format.placement(placement) : t('students.notEnrolled');

  return (
    <Screen
      title={t('fees.arrears')}
      subtitle={format.date(format.today())}
      yearPicker
      read={useRead(feesApi.arrears, { yearId })}
      empty={{
        when: ({ sections }) => sections.length === 0,
        icon: 'check-circle',
        tone: 'success',
        title: t('fees.noArrears'),
      }}
    >
      {(arrears) => {
        const open = arrears.sections.find((section) => nameOf(section) === openName);
        const { overdue, earlier } = open ?? arrears;
        const names = arrears.sections.map(nameOf).map((name) => ({ value: name, label: name }));
        return (
          <>
            <Row align="spread">
              <Select
                pill="accent"
                label={t('school.section')}
                options={[{ value: '', label: t('students.allSections') }, ...names]}
                value={open ? openName : ''}
                onChange={setOpenName}
              />
              {!open && (
                <DownloadButton
                  label={t('printing.saveSheet')}
                  endpoint={printingApi.arrears}
                  sent={{ yearId }}
                />
              )}
            </Row>
            <Card>
              <LeadFigure label={t('fees.status_overdue')} figure={formatPesos(overdue + earlier)} />
              <AmountLine label={t('fees.schoolYearOf', { year: year?.label })} amount={overdue} />
              <AmountLine label={t('fees.earlierYears')} amount={earlier} />
            </Card>
            {open ? (
              <Debtors students={open.students} />
            ) : (
              <ListCard>
                {arrears.sections.map((section) => (
                  <ListRow
                    key={nameOf(section)}
                    title={nameOf(section)}
                    detail={t('students.count', { count: section.students.length })}
                    trailing={<RowAmount amount={section.overdue + section.earlier} />}
                    onPress={() => setOpenName(nameOf(section))}
                  />
                ))}
              </ListCard>
            )}
          </>
        );
      }}
    </Screen>
  );
}
