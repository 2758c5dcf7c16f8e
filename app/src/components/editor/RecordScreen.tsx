import type { Endpoint, ReplyOf, Sent } from '@talaan/core/api/endpoint';
import { listName } from '@talaan/core/students/names';
import { useState, type ReactNode } from 'react';

import { findIn, type Read } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { newId } from '../../platform/newId';
import { Card } from '../Card';
import { FormScreen } from '../form/FormScreen';
import { useScreenForm, type NextStep } from '../form/useScreenForm';
import { DeleteButton } from './DeleteButton';
import { useStudentIdentity } from './StudentScreen';

interface Props<Create extends Endpoint> {
  /** From `recordEndpoints`. Without `remove` there is no Delete. */
  api: { create: Create; update: Endpoint; remove?: Endpoint };
  title: string;
  submitLabel?: string;
  /** Missing for a new record. */
  id: string | undefined;
  /** The list that holds the record. */
  records: Read<{ id: string }[]>;
  /** What a new record starts with. Its `studentId` also names the student in the header. */
  blank: Partial<Sent<Create>> & { studentId?: string };
  /** `blank` is worked out from `records`, so a new record's form waits for them. */
  blankNeedsRecords?: boolean;
  onCreated?: (record: ReplyOf<Create>, sent: Sent<Create>) => NextStep | Promise<NextStep>;
  /** Where to go after a delete, instead of back. */
  onDeleted?: () => void;
  /** What follows the card of fields. */
  below?: ReactNode;
  children: ReactNode;
}

/** The editor's last step: one form to create or change a record, with Save and Delete. */
export function RecordScreen<Create extends Endpoint>(props: Props<Create>) {
  const { api, title, id, records, blank, onCreated, onDeleted, below, children } = props;
  const write = useWrite();
  const student = useStudentIdentity(blank.studentId);
  // Chosen once, so that a save that times out and is sent again makes one record.
  const [idIfNew] = useState(newId);
  // Once sent, the new record may be among `records`, and must not become the one after it.
  const [sentBlank, setSentBlank] = useState<typeof blank>();
  const record = id ? findIn(records, (one) => one.id === id) : undefined;

  const form = useScreenForm({
    schema: (id ? api.update : api.create).input,
    values: record ? record.data : (sentBlank ?? blank),
    save(checked, { version }) {
      setSentBlank(sentBlank ?? blank);
      return write<Endpoint>(version ? api.update : api.create, { ...checked, id: id ?? idIfNew, version });
    },
    afterSave: (reply, sent) =>
      id ? undefined : onCreated?.(reply as ReplyOf<Create>, sent as Sent<Create>),
  });

  const { remove } = api;
  return (
    <FormScreen<unknown>
      form={form}
      title={title}
      submitLabel={props.submitLabel}
      subtitle={student && listName(student)}
      read={record ?? (props.blankNeedsRecords ? records : undefined)}
      actions={
        record &&
        remove && <DeleteButton onDelete={() => write(remove, { id }).then(() => form.leave(onDeleted))} />
      }
    >
      <Card>{children}</Card>
      {below}
    </FormScreen>
  );
}
