import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

export function Pager({
  page,
  hasMore,
  onTurn,
}: {
  page: number;
  hasMore: boolean;
  onTurn: (page: number) => void;
}) {
  const { t } = useTranslation();
  if (page === 1 && !hasMore) return null;
  return (
    <Row align="spread">
      <Button
        kind="soft"
        label={t('common.previous')}
        disabled={page === 1}
        onPress={() => onTurn(page - 1)}
      />
      <Text variant="caption">{t('common.page', { page })}</Text>
      <Button kind="soft" label={t('common.next')} disabled={!hasMore} onPress={() => onTurn(page + 1)} />
    </Row>
  );
}
