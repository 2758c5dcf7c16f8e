import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { Gradient } from '../Gradient';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { longestWord, Words } from '../Words';

/** The header doesn't scroll away, so a title with more letters than this is set smaller. */
const LONG_TITLE = 28;
const LETTER_WIDTH = 14;

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  column: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Header({ title, subtitle, leading, column, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState(({ type, routes }) => type === 'stack' && routes[0]?.key !== key);
  const isLong = title.length > LONG_TITLE;

  return (
    <Gradient role="banner" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View style={[column, styles.bar]}>
        {isPushed ? (
          <IconButton
            icon="chevron-left"
            tone="onFill"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        ) : (
          leading
        )}
        <Row style={styles.rest}>
          <Words room={isLong ? 200 : Math.max(128, longestWord(title) * LETTER_WIDTH)}>
            <Text
              variant={isLong ? 'heading' : 'title'}
              tone="onFill"
              role="heading"
              aria-level={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" tone="onFill" maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            )}
          </Words>
          <Row>{children}</Row>
        </Row>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 88,
    paddingVertical: spacing.lg,
  },
  rest: { flex: 1 },
});
