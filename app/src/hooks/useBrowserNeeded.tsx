import { t } from 'i18next';

import { Text } from '../components/Text';
import { useServices } from '../services';
import { ask } from '../stores/dialog';

/** Gives what the phone app does in place of picking or saving a file: it says where to open Talaan. */
export function useBrowserNeeded() {
  const { address } = useServices().api;
  return async () => {
    await ask({
      title: t('common.browserNeededTitle'),
      message: t('common.browserNeededMessage'),
      body: (
        <Text variant="strong" tone="accent" selectable>
          {address}
        </Text>
      ),
      confirmLabel: t('common.done'),
      cancelLabel: null,
    });
  };
}
