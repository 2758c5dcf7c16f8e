import { libraryApi } from '@talaan/core/library/api';
import { usualDueDate } from '@talaan/core/library/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Choices } from '../../../components/Choices';
import { Screen } from '../../../components/frame/Screen';
import { useFormat } from '../../../hooks/useFormat';
import { useWrite } from '../../../hooks/useWrite';
import { AccessionBox } from './AccessionBox';
import { DeskLog } from './DeskLog';
import { DueDateInput } from './DueDateInput';
import { Lending } from './Lending';
import { deskTasks, useDeskLog, type DeskTask } from './useDeskLog';

export function LibraryDeskScreen() {
  const { t } = useTranslation();
  const write = useWrite();
  const [task, setTask] = useState<DeskTask>('lend');
  const [chosenDueAt, setDueAt] = useState<string>();
  const today = useFormat().today();
  const dueAt = chosenDueAt ?? usualDueDate(today);
  const { entries, handle } = useDeskLog(task);

  const changeLoan = (accessionNo: string) =>
    handle(accessionNo, () =>
      task === 'renew'
        ? write(libraryApi.renew, { accessionNo, dueAt })
        : write(libraryApi.takeBack, { accessionNo }),
    );
  const dueInput = <DueDateInput value={dueAt} onChange={setDueAt} />;

  return (
    <Screen title={t('library.desk')} subtitle={t('library.deskCaption')}>
      <Choices
        label={t('library.desk')}
        options={deskTasks.map((value) => ({ value, label: t(`library.task_${value}`) }))}
        chosen={task}
        onPress={setTask}
      />
      {task === 'lend' ? (
        <Lending dueAt={dueAt} dueInput={dueInput} handle={handle} />
      ) : (
        <Card key={task}>
          <AccessionBox hint={t('library.scanHint')} onEnter={changeLoan} />
          {task === 'renew' && dueInput}
        </Card>
      )}
      <DeskLog entries={entries} />
    </Screen>
  );
}
