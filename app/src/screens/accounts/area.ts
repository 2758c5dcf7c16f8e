import type { AppArea } from '../../navigation/area';
import { AccountFormScreen } from './AccountFormScreen';
import { AccountListScreen } from './AccountListScreen';
import { AuditLogScreen } from '../audit/AuditLogScreen';

export type AccountRoutes = {
  AccountList: undefined;
  AccountForm: { id?: string };
  AuditLog: undefined;
};

export const accountsArea: AppArea<AccountRoutes> = {
  screens: {
    AccountList: { component: AccountListScreen, path: 'accounts', needs: 'accounts.write' },
    AccountForm: { component: AccountFormScreen, path: 'account/:id?', needs: 'accounts.write' },
    AuditLog: { component: AuditLogScreen, path: 'audit-log', needs: 'audit.read' },
  },
  modules: [
    {
      title: 'accounts.title',
      caption: 'accounts.caption',
      icon: 'user-shield',
      tone: 'neutral',
      needs: 'accounts.write',
      route: 'AccountList',
    },
    {
      title: 'audit.title',
      caption: 'audit.caption',
      icon: 'history',
      tone: 'neutral',
      needs: 'audit.read',
      route: 'AuditLog',
    },
  ],
};
