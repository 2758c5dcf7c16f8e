import type { Me } from '@talaan/core/accounts/api';
import { may, type Permission } from '@talaan/core/accounts/permissions';
import { createContext, use } from 'react';

import type { Session } from '../stores/session';

export const SignedInContext = createContext<{ session: Session; me: Me } | null>(null);

function useSignedIn() {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('This screen needs a signed-in user');
  return signedIn;
}

export const useSession = () => useSignedIn().session;
export const useMe = () => useSignedIn().me;

/** For what to show. The server decides for itself, from the same table. */
export const useMay = (permission: Permission) => may(useMe().roles, permission);
