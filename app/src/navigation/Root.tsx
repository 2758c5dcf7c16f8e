import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { authApi, type Me } from '@talaan/core/accounts/api';
import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { readOptions } from '../api/queries';
import { Button } from '../components/Button';
import { Broken } from '../components/frame/ScreenBoundary';
import { Unloaded } from '../components/frame/Unloaded';
import { SignedInContext } from '../hooks/useSession';
import { ChangePasswordScreen } from '../screens/accounts/ChangePasswordScreen';
import { ForgotPasswordScreen } from '../screens/accounts/ForgotPasswordScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { WelcomeFrame } from '../screens/accounts/WelcomeFrame';
import { useSessionStore, type Session } from '../stores/session';
import { AppStack, type StackScreens } from './AppStack';
import { ownRecordScreens, settingsScreens } from './ownScreens';
import { StaffLoader } from './StaffLoader';
import { StudentTabs, tabPaths } from './StudentTabs';

const signedOutScreens: StackScreens = {
  SignIn: { component: SignInScreen, path: 'sign-in' },
  ForgotPassword: { component: ForgotPasswordScreen, path: 'forgot-password' },
};

const firstPasswordScreens: StackScreens = {
  ChangePassword: { component: ChangePasswordScreen, path: 'choose-password' },
};

const studentScreens: StackScreens = {
  Tabs: { component: StudentTabs, path: { screens: tabPaths } },
  ...ownRecordScreens,
  ...settingsScreens,
};

function stackFor({ student, passwordState }: Me) {
  if (passwordState === 'mustChange') return <AppStack key="password" screens={firstPasswordScreens} />;
  return student ? <AppStack screens={studentScreens} /> : <StaffLoader />;
}

function AccountStack({ session, me }: { session: Session; me: Me }) {
  const signedIn = useMemo(() => ({ session, me }), [session, me]);
  return <SignedInContext value={signedIn}>{stackFor(me)}</SignedInContext>;
}

function SignedIn({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery(readOptions(session, authApi.me, {}));
  if (data) return <AccountStack session={session} me={data.reply} />;
  if (!error) return <Unloaded failure={null} onRetry={refetch} />;
  return (
    <WelcomeFrame>
      <Unloaded failure={error} onRetry={refetch} />
      <Button kind="plain" label={t('accounts.signOut')} onPress={session.signOut} />
    </WelcomeFrame>
  );
}

export function Root() {
  const { session } = useSessionStore();
  if (!session) return <AppStack screens={signedOutScreens} />;
  return (
    <QueryClientProvider key={session.token} client={session.queryClient}>
      <ErrorBoundary
        fallback={
          <WelcomeFrame>
            <Broken />
          </WelcomeFrame>
        }
      >
        <SignedIn session={session} />
      </ErrorBoundary>
    </QueryClientProvider>
  );
}
