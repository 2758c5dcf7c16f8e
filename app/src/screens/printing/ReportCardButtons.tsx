import { printingApi } from '@talaan/core/printing/api';
import type { Placement } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { DownloadButton } from '../../components/DownloadButton';
import { useStudentIdentity } from '../../components/editor/StudentScreen';
import { Row } from '../../components/Row';
import { useCoveredSection } from '../../hooks/useCoveredSections';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useYear } from '../../hooks/useYear';

/** Without a student, it is the signed-in student's own. */
export function ReportCardButton({ studentId }: { studentId?: string }) {
  const { t } = useTranslation();
  const { yearId } = useYear();
  const section = useCoveredSection('grades.read', useStudentIdentity(studentId)?.placement);
  if (studentId && !section) return null;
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
  const section = useCoveredSection('grades.read', placement);
  if (!section) return null;
  return (
    <DownloadButton
      label={t('printing.cards')}
      spokenLabel={dotted(t('printing.cards'), format.placement(placement))}
      endpoint={printingApi.reportCards}
      sent={{ sectionId: section.id }}
    />
  );
}
