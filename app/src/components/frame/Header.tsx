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
          <View style={styles.words}>
            <Text variant="title" tone="onFill" role="heading" aria-level={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" tone="onFill" maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            )}
          </View>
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
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
