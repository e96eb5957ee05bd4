// Signing up, in and out.

import * as z from 'zod';
import { endpoint } from './endpoint';
import {
  currentPasswordField,
  displayNameField,
  emailField,
  handleField,
  newPasswordField,
} from './fields';
import { accountSchema } from './models';

/** A browser sends this header to keep its refresh token in an HttpOnly cookie, out of the body. */
export const COOKIE_SESSION_HEADER = 'x-cookie-session';

/** Set by a page that has signed out, until it can reach the server to end the session. */
export const SIGNED_OUT_COOKIE = 'tm_signed_out';

export const sessionSchema = z.object({
  user: accountSchema,
  accessToken: z.string(),
  refreshToken: z.string().optional(),
});
export type Session = z.infer<typeof sessionSchema>;

const refreshTokenBody = z.object({ refreshToken: z.string().max(1000).optional() });

export const accountsApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    body: z.object({
      email: emailField,
      password: newPasswordField,
      handle: handleField,
      displayName: displayNameField,
    }),
    response: sessionSchema,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in',
    body: z.object({ email: emailField, password: currentPasswordField }),
    response: sessionSchema,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshTokenBody,
    response: sessionSchema,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/signout',
    summary: 'End this session',
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account',
    response: accountSchema,
  }),
};
