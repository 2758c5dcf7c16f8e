import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../stores/settings';
import { accentNames, accents } from '../../theme/colors';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';

export function AccentPicker() {
  const { t } = useTranslation();
  const chosen = useSettings((settings) => settings.accent);
  return (
    <View role="radiogroup" aria-label={t('accounts.accent')} style={styles.swatches}>
      {accentNames.map((accent) => (
        <Touchable
          key={accent}
          role="radio"
          aria-checked={accent === chosen}
          onPress={() => useSettings.setState({ accent })}
          style={styles.choice}
        >
          <Gradient colors={[accents[accent].from, accents[accent].to]} style={styles.swatch}>
            {accent === chosen && <Icon name="check" tone="onFill" />}
          </Gradient>
          <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.name}>
            {accent}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingVertical: spacing.xs },
  choice: { width: '33.3%', maxWidth: 109, alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
  },
  name: { textTransform: 'capitalize' },
});
