import { hash } from 'node:crypto';

import { importsApi, type ImportKind, type Preview } from '@talaan/core/imports/api';
import { MAX_ROWS } from '@talaan/core/imports/limits';
import { importWordsIn, type ImportWord } from '@talaan/core/imports/words';
import PQueue from 'p-queue';

import { takeTurn } from '../db/records';
import type { Column } from '../files/workbook';
import { fileRoute } from '../http/fileRoute';
import { Refusal } from '../http/refusal';
import type { Call, Route } from '../http/route';
import { slowRoute, type SlowCall } from '../http/slowRoute';
import { inWorker } from '../workers';
import type { Plan } from './plan';
import { saveWithProgress } from './progress';
import type { ReadingOf } from './readImport';
import { isLarge, readInThread, type Upload } from './readInThread';

// However many arrive together, imports take a bounded share of the memory and of the database's connections.
// A class list never waits behind a large file.
const smallImports = new PQueue({ concurrency: 2 });
const largeImports = new PQueue({ concurrency: 1 });

/** The preview, confirmation and template of one kind of file. */
export function importRoutes<Kind extends ImportKind>(
  kind: Kind,
  planOf: (call: Call, content: ReadingOf<Kind>) => Promise<Plan>,
  templateColumns: [heading: ImportWord, width: number, kind?: Column['kind']][],
): Route[] {
  const endpoints = importsApi[kind as ImportKind];

  function withPlan<Result>(
    slow: SlowCall,
    upload: Upload,
    use: (preview: Preview, plan: Plan) => Promise<Result>,
  ) {
    return (isLarge(upload) ? largeImports : smallImports).add(async () => {
      const { fileHash, content } = await readInThread(kind, slow, upload);
      return slow.transaction(async (call) => {
        await takeTurn(call.db, `import ${kind}`);
        const plan = await planOf(call, content);
        const rows = plan.batches.flatMap((batch) => batch.rows);
        const badCells = [...content.badCells, ...plan.badCells]
          .sort((one, other) => (one.sheet ?? '').localeCompare(other.sheet ?? '') || one.row - other.row)
          .slice(0, MAX_ROWS);
        const revision = hash('sha256', JSON.stringify([fileHash, call.yearId, rows]));
        const { questions, ignoredColumns } = content;
        return use(
          { revision, rows, badCells, questions, ignoredColumns, notes: [...plan.notes, ...content.notes] },
          plan,
        );
      });
    });
  }

  return [
    slowRoute(endpoints.preview, (call, upload) => withPlan(call, upload, async (preview) => preview)),

    slowRoute(endpoints.confirm, (call, upload) =>
      withPlan(call, upload, async ({ revision, rows, badCells, questions }, plan) => {
        if (badCells.length > 0) throw Refusal.at('file', 'fixBadRows');
        const unanswered = questions.find(({ name }) => !upload[name]);
        if (unanswered) throw Refusal.at(unanswered.name, 'required');
        // So a confirmation whose reply was lost can be sent again.
        if (rows.every(({ outcome }) => outcome === 'unchanged')) return {};
        if (revision !== upload.revision) throw new Refusal(409, 'previewOutdated');
        await saveWithProgress(call, plan);
        return {};
      }),
    ),

    fileRoute(endpoints.template, async ({ language }) => {
      const t = importWordsIn(language);
      const columns = templateColumns.map(([word, width, cellKind]) => ({
        heading: t(word),
        width,
        kind: cellKind,
      }));
      return {
        name: t('template', { kind: t(kind) }),
        write: () => inWorker('writeWorkbook', { name: t(kind), columns }),
      };
    }),
  ];
}
