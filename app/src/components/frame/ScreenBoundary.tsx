import { onlineManager } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../../stores/session';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from './Screen';

/** Stands in for what threw while it was being drawn. */
export function Broken() {
  const { t } = useTranslation();
  const { session } = useSessionStore();
  const { resetBoundary } = useErrorBoundary();

  function retry() {
    // A cached reply may be the cause. Offline it is the only copy, so it stays.
    if (onlineManager.isOnline()) session?.queryClient.removeQueries({ type: 'inactive' });
    resetBoundary();
  }
  return (
    <EmptyState
      icon="exclamation-triangle"
      tone="warning"
      title={t('home.broken')}
      hint={t('home.brokenHint')}
    >
      <Button kind="soft" label={t('common.retry')} onPress={retry} />
      {session && <Button kind="plain" label={t('accounts.signOut')} onPress={session.signOut} />}
    </EmptyState>
  );
}

const brokenScreen = (
  <Screen title="Talaan">
    <Broken />
  </Screen>
);

/** A navigator's `screenLayout`: a screen that throws leaves the others, and the way to them, working. */
export const withBoundary = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary fallback={brokenScreen}>{children}</ErrorBoundary>
);
