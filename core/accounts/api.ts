import * as z from 'zod';

import { done, endpoint, noInput } from '../api/endpoint';
import { saved } from '../api/records';
import { email, failsWith, id, instant, optional, text, version } from '../common/fields';
import { placement, schoolSettings, schoolYear } from '../school/api';
import { roles, staffRoles } from './permissions';
import { passwordStates } from './rules';

export const schoolCode = text(40);
export const login = text(40);
const anyPassword = z.string().min(1).max(200);
const newPassword = z.string().min(8).max(200);

const notice = z.object({
  id,
  kind: z.enum(['passwordReset', 'emailChanged']),
  byName: z.string().nullable(),
  at: instant,
});
export type Notice = z.infer<typeof notice>;

const me = z.object({
  id,
  name: z.string(),
  login: z.string(),
  roles: z.array(z.enum(roles)),
  passwordState: z.enum(passwordStates),
  notices: z.array(notice),
  school: schoolSettings,
  years: z.array(schoolYear),
  student: z
    .object({ id, firstName: z.string(), placements: z.array(placement.extend({ yearId: id })) })
    .nullable(),
});
export type Me = z.infer<typeof me>;

export const authApi = {
  signIn: endpoint('POST', '/auth/sign-in', {
    summary: 'Sign in',
    needs: 'nothing',
    input: z.object({
      schoolCode,
      login,
      password: anyPassword,
      device: z.enum(['phone', 'browser']).default('browser'),
      keepSignedIn: z.boolean().default(false),
    }),
    reply: z.object({ token: z.string(), role: z.enum(roles), user: me }),
  }),
  signOut: endpoint('POST', '/auth/sign-out', {
    summary: 'End this session',
    needs: 'self.manage',
    input: noInput,
    reply: done,
  }),
  requestReset: endpoint('POST', '/auth/reset-request', {
    summary: 'E-mail a reset code to the address on file',
    needs: 'nothing',
    input: z.object({ schoolCode, login }),
    reply: done,
  }),
  confirmReset: endpoint('POST', '/auth/reset-confirm', {
    summary: 'Set a new password with a reset code',
    needs: 'nothing',
    input: z.object({ code: text(40), password: newPassword }),
    reply: done,
  }),
  changePassword: endpoint('POST', '/auth/change-password', {
    summary: 'Change your password and end your other sessions',
    needs: 'self.manage',
    input: z
      .object({ currentPassword: anyPassword, password: newPassword })
      .refine((form) => form.password !== form.currentPassword, failsWith('samePassword', 'password')),
    reply: done,
  }),
  me: endpoint('GET', '/me', {
    summary: 'Your account, school and school years',
    needs: 'self.manage',
    input: noInput,
    reply: me,
  }),
  dismissNotice: endpoint('DELETE', '/me/notices/:id', {
    summary: 'Dismiss a notice about your account, until its password next changes',
    needs: 'self.manage',
    input: noInput,
    reply: done,
  }),
};

export const staffFields = z.object({
  name: text(120),
  login,
  email: optional(email),
  roles: z
    .array(z.enum(staffRoles))
    .min(1)
    .max(staffRoles.length)
    .overwrite((chosen) => staffRoles.filter((role) => chosen.includes(role))),
});
export type StaffFields = z.infer<typeof staffFields>;

const staffAccount = saved(staffFields).extend({ roles: z.array(z.enum(roles)), active: z.boolean() });

/** Shown once: the server keeps only the password's hash. */
export const issuedLogin = z.object({ name: z.string(), login: z.string(), password: z.string() });
export type IssuedLogin = z.infer<typeof issuedLogin>;

export const accountsApi = {
  list: endpoint('GET', '/accounts', {
    summary: 'List staff accounts',
    needs: 'accounts.write',
    input: noInput,
    reply: z.array(staffAccount),
  }),
  create: endpoint('POST', '/accounts', {
    summary: 'Add a staff account and issue its password',
    needs: 'accounts.write',
    input: staffFields.extend({ id: id.optional() }),
    reply: staffAccount.extend({ issued: optional(issuedLogin) }),
  }),
  update: endpoint('PUT', '/accounts/:id', {
    summary: 'Change a staff account or its roles',
    needs: 'accounts.write',
    input: staffFields.extend({ version }),
    reply: staffAccount,
  }),
  setActive: endpoint('PUT', '/accounts/:id/active', {
    summary: 'End or restore the access of a staff member or student',
    needs: 'accounts.write',
    input: z.object({ active: z.boolean() }),
    reply: done,
  }),
  resetPassword: endpoint('POST', '/accounts/:id/password', {
    summary: 'Issue a new password for an account',
    needs: 'accounts.write',
    input: noInput,
    reply: issuedLogin,
  }),
  ofStudent: endpoint('GET', '/students/:studentId/account', {
    summary: 'The state of a student’s account',
    needs: 'studentAccounts.write',
    input: noInput,
    reply: z.object({ id, active: z.boolean(), passwordState: z.enum(passwordStates).nullable() }),
  }),
  issueForStudent: endpoint('POST', '/students/:studentId/account', {
    summary: 'Issue or reset a student’s password',
    needs: 'studentAccounts.write',
    input: noInput,
    reply: issuedLogin,
  }),
};
