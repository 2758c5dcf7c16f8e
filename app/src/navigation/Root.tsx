import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { authApi, type Me } from '@talaan/core/accounts/api';
import { may } from '@talaan/core/accounts/permissions';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { readOptions } from '../api/queries';
import { Button } from '../components/Button';
import { Unloaded } from '../components/frame/Unloaded';
import { SignedInContext } from '../hooks/useSession';
import { ChangePasswordScreen } from '../screens/accounts/ChangePasswordScreen';
import { ForgotPasswordScreen } from '../screens/accounts/ForgotPasswordScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { WelcomeFrame } from '../screens/accounts/WelcomeFrame';
import { StaffHomeScreen } from '../screens/home/StaffHomeScreen';
import { useSessionStore, type Session } from '../stores/session';
import { AppStack, type StackScreens } from './AppStack';
import { areas } from './areas';
import { ModulesContext } from './modules';
import { withSideBar } from './SideBar';
import { StudentTabs, tabPaths } from './StudentTabs';

const signedOutScreens: StackScreens = {
  SignIn: { component: SignInScreen, path: 'sign-in' },
  ForgotPassword: { component: ForgotPasswordScreen, path: 'forgot-password' },
};

function screensFor({ roles, student, passwordState }: Me): StackScreens {
  if (passwordState === 'mustChange')
    return { ChangePassword: { component: ChangePasswordScreen, path: 'choose-password' } };

  const allowed = areas
    .flatMap((area) => Object.entries(area.screens))
    .filter(
      ([, { needs }]) =>
        needs === 'nothing' || (needs === 'student' ? student : !student && may(roles, needs)),
    );
  const home: StackScreens = student
    ? { Tabs: { component: StudentTabs, path: { screens: tabPaths } } }
    : { StaffHome: { component: StaffHomeScreen, path: '' } };
  return { ...home, ...Object.fromEntries(allowed) };
}

function AccountStack({ session, me }: { session: Session; me: Me }) {
  const signedIn = useMemo(() => ({ session, me }), [session, me]);
  const screens = useMemo(() => screensFor(me), [me]);
  const modules = useMemo(
    () => areas.flatMap((area) => area.modules ?? []).filter(({ needs }) => may(me.roles, needs)),
    [me.roles],
  );
  return (
    <SignedInContext value={signedIn}>
      <ModulesContext value={modules}>
        <AppStack key={Object.keys(screens)[0]} screens={screens} layout={screens.StaffHome && withSideBar} />
      </ModulesContext>
    </SignedInContext>
  );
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
      <SignedIn session={session} />
    </QueryClientProvider>
  );
}
