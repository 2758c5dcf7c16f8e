import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToast } from '../stores/toast';
import { spacing } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Banner } from './Banner';
import { Button } from './Button';

export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.tone === 'success' ? 2500 : 6000);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { tone, message, action } = toast;
  function act() {
    hideToast();
    action?.onPress();
  }
  return (
    <View style={[styles.layer, action && styles.pressable, { top: top + spacing.md }]}>
      <Banner
        role="alert"
        tone={tone}
        message={message}
        style={styles.toast}
        trailing={action && <Button kind="plain" label={action.label} onPress={act} />}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pressable: { pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: 420, minHeight: 52, boxShadow: theme.raised },
}));
