import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '../../components/Gradient';
import { IconSquare } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { LanguagePicker } from './LanguagePicker';

/** The frame of the screens before sign-in. */
export function WelcomeFrame({ help, children }: { help?: string; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + spacing.xl }}
      >
        <Gradient style={{ paddingTop: top + spacing.lg }}>
          <View style={[styles.column, styles.hero]}>
            <Row align="end">
              <LanguagePicker pill="onFill" />
            </Row>
            <IconSquare name="book-open" tone="onFill" size={60} />
            <Text variant="display" tone="onFill" role="heading" aria-level={1} style={styles.name}>
              Talaan
            </Text>
            <Text tone="onFill">{t('accounts.tagline')}</Text>
          </View>
        </Gradient>
        <View style={[styles.column, styles.body]}>
          {children}
          <Text variant="caption" centered>
            {help}
          </Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  column: { width: '100%', maxWidth: 460, alignSelf: 'center', paddingHorizontal: spacing.lg },
  hero: { paddingLeft: spacing.xl, paddingBottom: 68 },
  name: { marginTop: spacing.md },
  body: { gap: spacing.md, marginTop: -36 },
}));
