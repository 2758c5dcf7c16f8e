import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isOffline } from '../../api/api';
import type { Read } from '../../hooks/useRead';
import { FocusScope } from '../../platform/focus';
import { hasMouse, verticalPanOnly } from '../../platform/page';
import { PullToRefresh } from '../../platform/PullToRefresh';
import { READABLE_WIDTH, spacing, TABLE_WIDTH } from '../../theme/tokens';
import { themedStyles, useIsWide } from '../../theme/useTheme';
import { Button, type Action } from '../Button';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { IconButton } from '../IconButton';
import { YearPicker } from '../YearPicker';
import { Footer } from './Footer';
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
  /** What the screen is mostly used for. It is under the thumb on a phone, and in the header at a desk. */
  mainAction?: Action | false;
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
    mainAction,
    footer,
    children,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { refreshing, refresh } = useRefresh();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const column = [styles.column, { maxWidth: wide ? TABLE_WIDTH : READABLE_WIDTH }];
  const data = read?.data as Data;
  const loaded = !read || data !== undefined;

  function content() {
    if (!loaded) return <Unloaded failure={read.failure} onRetry={refresh} />;
    if (empty && (empty.when?.(data) ?? (Array.isArray(data) && data.length === 0)))
      return <EmptyState {...empty} />;
    return typeof children === 'function' ? children(data) : children;
  }

  return (
    <FocusScope>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.page, verticalPanOnly, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <Header title={title} subtitle={subtitle} leading={leading} column={column}>
          {isWide && mainAction && <Button kind="soft" {...mainAction} />}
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
        <Footer column={column}>
          {!isWide && mainAction ? <Button {...mainAction} /> : loaded && footer}
        </Footer>
      </KeyboardAvoidingView>
    </FocusScope>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  content: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xl },
}));
