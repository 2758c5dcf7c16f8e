import { useNavigation } from '@react-navigation/native';
import { importsApi, type ImportKind, type Preview } from '@talaan/core/imports/api';
import { MAX_FILE_MEGABYTES, MAX_ROWS, MAX_UNPACKED_MEGABYTES } from '@talaan/core/imports/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DownloadButton } from '../../components/DownloadButton';
import { EmptyState } from '../../components/EmptyState';
import { NoYearNotice } from '../../components/frame/NoYearNotice';
import { Screen } from '../../components/frame/Screen';
import { IconSquare } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { replaceWith } from '../../navigation/routes';
import { ConfirmBar } from './ConfirmBar';
import { ImportPreview } from './ImportPreview';
import { useImport, type Import } from './useImport';

interface Props {
  kind: ImportKind;
  /** Offered once the file is in. */
  nextStep?: ReactNode;
}

function Start({ kind, state }: { kind: ImportKind; state: Import }) {
  const { t } = useTranslation();
  const limits = { size: MAX_FILE_MEGABYTES, unpacked: MAX_UNPACKED_MEGABYTES, rows: MAX_ROWS };
  return (
    <>
      {!!state.refusal && <Banner tone="danger" message={state.refusal} />}
      <EmptyState icon="file-import" title={t(`imports.${kind}Start`)} hint={t('imports.startHint')}>
        <Button icon="folder-open" label={t('imports.choose')} onPress={state.choose} />
        <DownloadButton label={t('imports.template')} endpoint={importsApi[kind].template} sent={{}} />
      </EmptyState>
      <ListCard>
        <ListRow
          leading={<IconSquare name="columns" tone="info" />}
          title={t('imports.columns')}
          detail={t(`imports.${kind}Columns`)}
        />
        <ListRow
          leading={<IconSquare name="redo" tone="success" />}
          title={t('imports.again')}
          detail={t(`imports.${kind}Again`)}
        />
        <ListRow
          leading={<IconSquare name="file-excel" tone="neutral" />}
          title={t('imports.formats')}
          detail={t('imports.limits', limits)}
        />
      </ListCard>
    </>
  );
}

function Imported({ preview, children }: { preview: Preview; children: ReactNode }) {
  const { t } = useTranslation();
  const countOf = (wanted: string) => preview.rows.filter(({ outcome }) => outcome === wanted).length;
  const hint = t('imports.importedHint', { added: countOf('new'), changed: countOf('changed') });
  return (
    <EmptyState icon="check" tone="success" title={t('imports.imported')} hint={hint}>
      {children}
    </EmptyState>
  );
}

function ImportScreen({ kind, nextStep }: Props) {
  const { t } = useTranslation();
  const state = useImport(kind);
  const { preview, imported, fileName } = state;
  const isOfYear = kind !== 'staff';

  function content() {
    if (preview) return <ImportPreview state={state} preview={preview} />;
    if (state.reading) {
      return (
        <EmptyState icon="file-import" title={t('imports.reading')} hint={fileName}>
          <Spinner size="large" />
        </EmptyState>
      );
    }
    if (!imported) return <Start kind={kind} state={state} />;
    return (
      <Imported preview={imported}>
        {nextStep}
        <Button kind="soft" label={t('imports.importAnother')} onPress={state.choose} />
      </Imported>
    );
  }

  return (
    <Screen
      title={t('imports.import')}
      subtitle={t(`imports.${kind}`)}
      top={isOfYear && <NoYearNotice />}
      yearPicker={isOfYear && state.savedRows === undefined}
      footer={preview && <ConfirmBar state={state} preview={preview} />}
    >
      {content()}
    </Screen>
  );
}

function SlipsStep({ group }: { group: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="id-card"
      label={t('imports.goToSlips')}
      onPress={() => navigation.dispatch(replaceWith('SignInSlips', { group }))}
    />
  );
}

export const ImportStudentsScreen = () => (
  <ImportScreen kind="students" nextStep={<SlipsStep group="students" />} />
);
export const ImportStaffScreen = () => <ImportScreen kind="staff" nextStep={<SlipsStep group="staff" />} />;
export const ImportBalancesScreen = () => <ImportScreen kind="balances" />;
