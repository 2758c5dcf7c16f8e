import { useRef, useState } from 'react';
import { ScrollView, View, type GestureResponderEvent } from 'react-native';

import { Icon } from '../components/Icon';
import { Spinner } from '../components/Spinner';
import { radius } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { verticalPanOnly } from './page';
import type { PullToRefreshProps } from './PullToRefresh';

const PULL_NEEDED = 90;
const DISC = 40;

/** The browser has no RefreshControl. */
export function PullToRefresh({ refreshing, onRefresh, ...scrollProps }: PullToRefreshProps) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const start = useRef<{ pageX: number; pageY: number }>(undefined);
  const [pulled, setPulled] = useState(0);

  function begin({ nativeEvent: { touches } }: GestureResponderEvent) {
    const atTop = scroller.current?.getScrollableNode().scrollTop <= 0;
    const touch = onRefresh && atTop && touches.length === 1 ? touches[0] : undefined;
    start.current = touch && { pageX: touch.pageX, pageY: touch.pageY };
  }

  function follow({ nativeEvent: { touches } }: GestureResponderEvent) {
    if (!start.current || !touches[0]) return;
    const down = touches[0].pageY - start.current.pageY;
    setPulled(
      down > Math.abs(touches[0].pageX - start.current.pageX) ? Math.min(down, 1.5 * PULL_NEEDED) : 0,
    );
  }

  function release() {
    if (pulled >= PULL_NEEDED && !refreshing) onRefresh?.();
    setPulled(0);
  }

  const shown = refreshing ? PULL_NEEDED : pulled;
  return (
    <View
      style={styles.frame}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      <ScrollView {...scrollProps} ref={scroller} style={verticalPanOnly} tabIndex={0} />
      {shown > 0 && (
        <View style={[styles.disc, { top: 0.6 * shown - DISC }]}>
          {refreshing ? (
            <Spinner />
          ) : (
            <Icon name={pulled >= PULL_NEEDED ? 'redo' : 'arrow-down'} tone="accent" />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { flex: 1, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: theme.card,
    boxShadow: theme.raised,
  },
}));
