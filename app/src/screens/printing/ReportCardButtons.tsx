import { reachOf } from '@talaan/core/accounts/permissions';
import { printingApi } from '@talaan/core/printing/api';
import { sectionsApi, type Placement } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { DownloadButton } from '../../components/DownloadButton';
import { useStudentIdentity } from '../../components/editor/StudentScreen';
import { Row } from '../../components/Row';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useMe } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';

/** The section's id, if the user may read all of its grades. A teacher may only where they advise. */
function useReadableSection(placement: Placement | null | undefined): string | undefined {
  const me = useMe();
  const section = useRead(sectionsApi.list, { yearId: useYear().yearId }).data?.find(
    ({ gradeLevel, name }) => gradeLevel === placement?.gradeLevel && name === placement.sectionName,
  );
  return reachOf(me.roles, 'grades.read') === 'school' || section?.adviserId === me.id
    ? section?.id
    : undefined;
}

/** Without a student, it is the signed-in student's own. */
export function ReportCardButton({ studentId }: { studentId?: string }) {
  const { t } = useTranslation();
  const { yearId } = useYear();
  const sectionId = useReadableSection(useStudentIdentity(studentId)?.placement);
  if (studentId && !sectionId) return null;
  return (
    <Row align="end">
      <DownloadButton
        label={t('printing.saveCard')}
        endpoint={printingApi.reportCard}
        sent={{ studentId, yearId }}
      />
    </Row>
  );
}

export function SectionCardsButton({ placement }: { placement: Placement }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sectionId = useReadableSection(placement);
  if (!sectionId) return null;
  return (
    <DownloadButton
      label={t('printing.cards')}
      spokenLabel={dotted(t('printing.cards'), format.placement(placement))}
      endpoint={printingApi.reportCards}
      sent={{ sectionId }}
    />
  );
}
