import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';

import { warnBeforeClosing } from '../platform/page';
import { ask } from '../stores/dialog';

type Wording = Partial<Parameters<typeof ask>[0]>;

function askToDiscard(wording?: Wording): Promise<boolean> {
  return ask({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
    ...wording,
  });
}

/** Asks before a changed screen is left. Gives a function that leaves unasked, for after a save. */
export function useLeaveGuard(changed: boolean, wording?: Wording) {
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    if (finished.current || (await askToDiscard(wording))) navigation.dispatch(data.action);
  });
  useEffect(() => (changed ? warnBeforeClosing() : undefined), [changed]);

  return (go = () => navigation.goBack()) => {
    finished.current = true;
    if (navigation.isFocused()) go();
  };
}
