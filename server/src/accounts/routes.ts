import type { Area } from '../http/route';
import { managementRoutes } from './management';
import { ownAccountRoutes } from './ownAccount';
import { resetRoutes } from './resetCodes';
import { signInRoute } from './signIn';

export const accountsArea: Area = {
  routes: [signInRoute, ...resetRoutes, ...ownAccountRoutes, ...managementRoutes],
  unique: { users_login_key: ['login', 'loginTaken'] },
};
