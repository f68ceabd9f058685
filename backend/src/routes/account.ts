import {
  accountSchema,
  changePasswordRequestSchema,
  updateAccountRequestSchema,
} from '../schemas/account.ts';
import { accountExportSchema } from '../schemas/accountExport.ts';
import { onboardingRequestSchema } from '../schemas/onboarding.ts';
import { deleteAccount, getAccount, updateAccount } from '../services/account/account.ts';
import { completeOnboarding } from '../services/account/completeOnboarding.ts';
import { exportAccount } from '../services/account/exportAccount.ts';
import { changePassword } from '../services/auth/passwords.ts';
import { defineRoute, type Route } from './defineRoute.ts';

export const accountRoutes: Route[] = [
  defineRoute(
    { method: 'get', path: '/account', summary: 'Get the account', response: accountSchema },
    (dependencies, { userId }) => getAccount(dependencies, userId),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/account',
      summary: 'Change the display name or email',
      body: updateAccountRequestSchema,
      response: accountSchema,
    },
    (dependencies, { userId, body }) => updateAccount(dependencies, userId, body),
  ),
  defineRoute(
    { method: 'delete', path: '/account', summary: 'Erase the account and all of its data' },
    (dependencies, { userId }) => deleteAccount(dependencies, userId),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/account/password',
      summary: 'Change the password and revoke the other tokens',
      body: changePasswordRequestSchema,
    },
    (dependencies, { userId, tokenHash, body }) =>
      changePassword(dependencies, { userId, tokenHash }, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/account/export',
      summary: 'Export the user’s data',
      response: accountExportSchema,
    },
    (dependencies, { userId }) => exportAccount(dependencies, userId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/onboarding',
      summary: 'Add the answers to memory and finish onboarding; an empty body skips it',
      body: onboardingRequestSchema,
      response: accountSchema,
    },
    (dependencies, { userId, body }) => completeOnboarding(dependencies, userId, body),
  ),
];
