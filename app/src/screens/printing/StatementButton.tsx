import { printingApi } from '@talaan/core/printing/api';
import { useTranslation } from 'react-i18next';

import { DownloadButton } from '../../components/DownloadButton';
import { Row } from '../../components/Row';
import { useYear } from '../../hooks/useYear';

/** Without a student, it is the signed-in student's own. */
export function StatementButton({ studentId }: { studentId?: string }) {
  const { t } = useTranslation();
  const { yearId } = useYear();
  if (!yearId) return null;
  return (
    <Row align="end">
      <DownloadButton
        label={t('printing.statement')}
        endpoint={printingApi.statement}
        sent={{ studentId, yearId }}
      />
    </Row>
  );
}
