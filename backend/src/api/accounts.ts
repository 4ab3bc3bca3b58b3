import type { Router } from './http/router.ts';
import { deleteAccount } from '../services/accounts/deletion.ts';
import { changePassword, resetPassword } from '../services/accounts/passwords.ts';
import { readProfile, setAvatar, updateProfile } from '../services/accounts/profile.ts';
import { signIn, signUp } from '../services/accounts/signIn.ts';
import { rotateTokens, signOut } from '../services/accounts/tokens.ts';

export function accountRoutes(route: Router): void {
  route.staged('POST /auth/sign-up', (store, { body }) => signUp(store, body));
  route.staged('POST /auth/sign-in', (store, { body }) => signIn(store, body));
  route.write('POST /auth/refresh', (ctx, { body }) => rotateTokens(ctx, body.refreshToken));
  route.write('POST /auth/sign-out', signOut);
  route.staged('POST /auth/reset', (store, { body }) => resetPassword(store, body));
  route.staged('POST /me/password', (store, { body }) => changePassword(store, body));
  route.staged('PUT /me/avatar', (store, { body }) => setAvatar(store, body));
  route.staged('DELETE /me', (store, { body }) => deleteAccount(store, body.password));
  route.read('GET /me', readProfile);
  route.write('PATCH /me', (ctx, { body }) => updateProfile(ctx, body));
}
