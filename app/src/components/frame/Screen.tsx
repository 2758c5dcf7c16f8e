import { useIsFocused, useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isOffline } from '../../api/api';
import type { Read } from '../../hooks/useRead';
import { hasMouse, verticalPanOnly } from '../../platform/page';
import { PullToRefresh } from '../../platform/PullToRefresh';
import { READABLE_WIDTH, spacing, TABLE_WIDTH } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { IconButton } from '../IconButton';
import { YearPicker } from '../YearPicker';
import { Header } from './Header';
import { OfflineBar } from './OfflineBar';
import { Unloaded } from './Unloaded';
import { useRefresh } from './useRefresh';

export interface ScreenProps<Data> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  headerAction?: ReactNode;
  yearPicker?: boolean;
  /** Room for a table, instead of a readable column. */
  wide?: boolean;
  read?: Read<Data>;
  /** Shown instead of the children when the data is an empty list, or `when` says so. */
  empty?: EmptyStateProps & { when?: (data: Data) => boolean };
  /** Stays while the data loads, as a search box must. */
  top?: ReactNode;
  /** Which page of a long list shows. Turning it scrolls back to the top. */
  page?: number;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode | ((data: Data) => ReactNode);
}

/** The one frame: header, year picker, loading, empty and error states, offline bar and pull-to-refresh. */
export function Screen<Data>(props: ScreenProps<Data>) {
  const {
    title,
    subtitle,
    leading,
    headerAction,
    yearPicker,
    wide,
    read,
    empty,
    top,
    page,
    footer,
    children,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { refreshing, refresh } = useRefresh();
  const insets = useSafeAreaInsets();
  const overTabBar = useNavigationState(({ type }) => type === 'tab');
  const column = [styles.column, { maxWidth: wide ? TABLE_WIDTH : READABLE_WIDTH }];
  // Keeps the keyboard's focus out of the tabs beside this one.
  const inert = !useIsFocused();
  const data = read?.data as Data;
  const loaded = !read || data !== undefined;

  function content() {
    if (!loaded) return <Unloaded failure={read.failure} onRetry={refresh} />;
    if (empty && (empty.when?.(data) ?? (Array.isArray(data) && data.length === 0)))
      return <EmptyState {...empty} />;
    return typeof children === 'function' ? children(data) : children;
  }

  return (
    <KeyboardAvoidingView
      {...{ inert }}
      behavior="padding"
      style={[styles.page, verticalPanOnly, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Header title={title} subtitle={subtitle} leading={leading} column={column}>
        {yearPicker && <YearPicker />}
        {headerAction}
        {read && hasMouse && (
          <IconButton icon="sync-alt" tone="onFill" label={t('common.refresh')} onPress={refresh} />
        )}
      </Header>
      <PullToRefresh
        key={page}
        role="main"
        refreshing={refreshing}
        onRefresh={read && refresh}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[column, styles.content]}>
          {top}
          {content()}
        </View>
      </PullToRefresh>
      {loaded && read && isOffline(read.failure) && <OfflineBar updatedAt={read.updatedAt} />}
      <View style={[loaded && !!footer && styles.footer, !overTabBar && { paddingBottom: insets.bottom }]}>
        {loaded && !!footer && <View style={[column, styles.footerContent]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  content: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xl },
  footer: { borderTopWidth: 1, borderTopColor: theme.line, backgroundColor: theme.card },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
}));
