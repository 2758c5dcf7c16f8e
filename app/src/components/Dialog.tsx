import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Card } from './Card';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  /** Escape, or Android's Back. */
  onClose: () => void;
  actions: ReactNode;
  children?: ReactNode;
}

export function Dialog({ title, onClose, actions, children }: Props) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <Card style={styles.card}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {children}
            <Row align="end" style={styles.actions}>
              {actions}
            </Row>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 64,
  },
  card: {
    width: '100%',
    maxWidth: 440,
    padding: spacing.xl,
    borderRadius: radius.xl,
    boxShadow: theme.raised,
  },
  actions: { marginTop: spacing.sm },
}));
