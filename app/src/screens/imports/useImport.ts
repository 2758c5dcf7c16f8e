import { skipToken, useQuery } from '@tanstack/react-query';
import { explain } from '@talaan/core/api/errors';
import {
  importProgress,
  importsApi,
  type Answers,
  type ImportKind,
  type Preview,
} from '@talaan/core/imports/api';
import { MAX_FILE_MEGABYTES, MEGABYTE } from '@talaan/core/imports/limits';
import { useState } from 'react';

import type { ApiError } from '../../api/api';
import { readOptions } from '../../api/queries';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { useYear } from '../../hooks/useYear';
import { newId } from '../../platform/newId';
import { usePickFile } from '../../platform/usePickFile';

/** A file on its way from the picker, through its preview, to the school's records. */
export function useImport(kind: ImportKind) {
  const endpoints = importsApi[kind];
  const session = useSession();
  const write = useWrite();
  const pickFile = usePickFile();
  const { language } = useFormat();
  const { yearId } = useYear();
  const [chosen, setChosen] = useState<{ key: string; file: File }>();
  const [answers, setAnswers] = useState<Answers>({});
  const [refusal, setRefusal] = useState<string>();
  const [saving, setSaving] = useState(false);
  const [imported, setImported] = useState<Preview>();

  const sent = chosen && { ...answers, yearId, file: chosen.file };
  const preview = useQuery({
    queryKey: [endpoints.preview.path, chosen?.key, answers, yearId],
    queryFn: sent ? async () => (await session.send(endpoints.preview, sent)).reply : skipToken,
    placeholderData: (last, query) => (query?.queryKey[1] === chosen?.key ? last : undefined),
    // Asking again means uploading again, so nothing but a change of the key does it.
    staleTime: 'static',
    gcTime: 0,
  });
  const progress = useQuery({
    ...readOptions(session, importProgress, {}),
    enabled: saving,
    refetchInterval: 500,
  });

  async function choose() {
    const picked = await pickFile(['.xlsx', '.xls', '.csv']);
    if (!picked) return;
    const tooLarge = picked.size > MAX_FILE_MEGABYTES * MEGABYTE;
    // A copy, so that what is confirmed is what was previewed, even if the file is edited meanwhile.
    setChosen(
      tooLarge ? undefined : { key: newId(), file: new File([await picked.arrayBuffer()], picked.name) },
    );
    setRefusal(tooLarge ? explain('fileTooLarge', language, { limit: MAX_FILE_MEGABYTES }) : undefined);
    setAnswers({});
    setImported(undefined);
  }

  async function confirm(previewed: Preview) {
    setRefusal(undefined);
    setSaving(true);
    await write(endpoints.confirm, { revision: previewed.revision, ...sent! }).then(
      () => {
        setImported(previewed);
        setChosen(undefined);
      },
      (error: ApiError) => {
        setRefusal(error.message);
        if (error.status === 400 || error.status === 409) void preview.refetch();
      },
    );
    setSaving(false);
  }

  return {
    fileName: chosen?.file.name,
    reading: preview.isFetching,
    preview: preview.error ? undefined : preview.data,
    refusal: preview.error?.reply.message ?? refusal,
    answers,
    savedRows: saving ? (progress.data?.reply.savedRows ?? 0) : undefined,
    imported,
    choose,
    answer: setAnswers,
    confirm,
  };
}

export type Import = ReturnType<typeof useImport>;
