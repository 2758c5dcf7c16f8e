import type { Preview } from '@talaan/core/imports/api';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { ProgressBar } from './ProgressBar';
import type { Import } from './useImport';

/** The preview's main action, or what stands in its way. */
export function ConfirmBar({ state, preview }: { state: Import; preview: Preview }) {
  const { t } = useTranslation();
  const { savedRows: done, answers, refusal } = state;
  const total = preview.rows.length;
  const count = preview.rows.filter(({ outcome }) => outcome !== 'unchanged').length;
  const unanswered = preview.questions.some(({ name }) => !answers[name]);

  if (preview.badCells.length > 0)
    return <Button icon="folder-open" label={t('imports.chooseFixed')} onPress={state.choose} />;
  if (count === 0 && !unanswered) return <Banner tone="success" message={t('imports.nothingToDo')} />;
  return (
    <>
      {!!refusal && <Banner tone="danger" message={refusal} />}
      {done !== undefined && (
        <ProgressBar label={t('imports.saving', { done, total })} done={done} total={total} />
      )}
      {unanswered && (
        <Text variant="caption" centered>
          {t('imports.answerFirst')}
        </Text>
      )}
      <Button
        label={t('imports.confirm', { count })}
        disabled={unanswered}
        busy={state.reading}
        onPress={() => state.confirm(preview)}
      />
    </>
  );
}
