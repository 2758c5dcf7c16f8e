import { RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';

import { useTheme } from '../theme/useTheme';

export interface PullToRefreshProps extends ScrollViewProps {
  refreshing: boolean;
  onRefresh?: () => void;
}

export function PullToRefresh({ refreshing, onRefresh, ...scrollProps }: PullToRefreshProps) {
  const { accent, card } = useTheme();
  return (
    <ScrollView
      {...scrollProps}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            tintColor={accent.text}
            colors={[accent.text]}
            progressBackgroundColor={card}
          />
        )
      }
    />
  );
}
