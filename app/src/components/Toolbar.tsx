import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '../theme/useTheme';
import { Button, usePress, type Action } from './Button';
import { Dialog } from './Dialog';
import { IconSquare } from './Icon';
import { ListRow } from './ListRow';
import { Row } from './Row';

function ActionMenu({ actions }: { actions: Action[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { running, press } = usePress();
  const close = () => setOpen(false);

  function choose({ onPress }: Action) {
    close();
    void press(onPress);
  }

  return (
    <>
      <Button
        kind="plain"
        icon="ellipsis-h"
        label={t('home.more')}
        spokenLabel={t('common.moreActions')}
        busy={running}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          sheet
          title={t('common.moreActions')}
          onClose={close}
          actions={<Button kind="plain" label={t('common.cancel')} onPress={close} />}
        >
          <View>
            {actions.map((action) => (
              <ListRow
                key={action.label}
                leading={<IconSquare name={action.icon} />}
                title={action.label}
                onPress={() => choose(action)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

/** The line above a list: its filters, then its lesser actions. On a phone, several fold into a menu. */
export function Toolbar({ actions, children }: { actions: Action[]; children?: ReactNode }) {
  const folded = !useIsWide() && actions.length > 1;
  return (
    <Row align="spread" style={folded ? styles.oneLine : styles.close}>
      <Row style={styles.filters}>{children}</Row>
      <Row style={styles.close}>
        {folded ? (
          <ActionMenu actions={actions} />
        ) : (
          actions.map((action) => <Button key={action.label} kind="plain" {...action} />)
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  oneLine: { flexWrap: 'nowrap' },
  filters: { flexShrink: 1 },
  close: { rowGap: 0 },
});
