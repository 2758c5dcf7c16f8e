import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogLayer, type DialogLayerProps } from '../platform/DialogLayer';
import { useFocusReturn } from '../platform/focus';
import { radius, spacing } from '../theme/tokens';
import { themedStyles, useIsWide } from '../theme/useTheme';
import { Card } from './Card';
import { Row } from './Row';
import { Text } from './Text';

interface Props extends Pick<DialogLayerProps, 'topmost'> {
  title: string;
  /** Escape, or Android's Back. */
  onClose: () => void;
  actions: ReactNode;
  /** For a choice that takes one tap. On a phone it lies along the bottom edge, and a tap outside closes it. */
  sheet?: boolean;
  children?: ReactNode;
}

export function Dialog({ title, onClose, actions, sheet, topmost, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const atBottom = !useIsWide() && sheet;
  useFocusReturn();
  return (
    <DialogLayer topmost={topmost} aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          contentContainerStyle={atBottom ? styles.bottom : styles.centre}
          keyboardShouldPersistTaps="handled"
        >
          <Card style={[styles.card, atBottom && [styles.sheet, { paddingBottom: bottom + spacing.md }]]}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {children}
            <Row align="end" style={styles.actions}>
              {actions}
            </Row>
          </Card>
          {atBottom && (
            <Pressable
              role="button"
              aria-label={t('common.dismiss')}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </DialogLayer>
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
  bottom: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: 64 },
  card: {
    width: '100%',
    maxWidth: 440,
    padding: spacing.xl,
    borderRadius: radius.xl,
    boxShadow: theme.raised,
  },
  sheet: { zIndex: 1, paddingHorizontal: spacing.lg, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  actions: { marginTop: spacing.sm },
}));
