import {
  authResponseSchema,
  confirmPasswordResetRequestSchema,
  passwordResetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '../schemas/account.ts';
import { signIn, signUp } from '../services/auth/credentials.ts';
import { confirmPasswordReset, requestPasswordReset } from '../services/auth/passwordReset.ts';
import { revokeSession } from '../services/auth/sessions.ts';
import { definePublicRoute, defineRoute, type Route } from './defineRoute.ts';

export const authRoutes: Route[] = [
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/signup',
      summary: 'Create an account',
      body: signUpRequestSchema,
      response: authResponseSchema,
      status: 201,
    },
    (dependencies, { body }) => signUp(dependencies, body),
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/signin',
      summary: 'Sign in',
      body: signInRequestSchema,
      response: authResponseSchema,
    },
    (dependencies, { body }) => signIn(dependencies, body),
  ),
  defineRoute(
    { method: 'post', path: '/auth/signout', summary: 'Revoke the bearer token' },
    (dependencies, { tokenHash }) => revokeSession(dependencies, tokenHash),
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/password-reset',
      summary: 'Email a reset code; an unknown email gets the same response',
      body: passwordResetRequestSchema,
    },
    (dependencies, { body }) => requestPasswordReset(dependencies, body.email),
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/password-reset/confirm',
      summary: 'Set a new password, revoke every token and sign in',
      body: confirmPasswordResetRequestSchema,
      response: authResponseSchema,
    },
    (dependencies, { body }) => confirmPasswordReset(dependencies, body),
  ),
];
