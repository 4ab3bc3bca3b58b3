import type { Router } from './http/router.ts';
import { readProfile, updateProfile } from '../services/accounts/profile.ts';
import { signIn, signUp } from '../services/accounts/signIn.ts';
import { rotateTokens, signOut } from '../services/accounts/tokens.ts';

export function accountRoutes(route: Router): void {
  route.staged('POST /auth/sign-up', (store, { body }) => signUp(store, body));
  route.staged('POST /auth/sign-in', (store, { body }) => signIn(store, body));
  route.write('POST /auth/refresh', (ctx, { body }) => rotateTokens(ctx, body.refreshToken));
  route.write('POST /auth/sign-out', signOut);
  route.read('GET /me', readProfile);
  route.write('PATCH /me', (ctx, { body }) => updateProfile(ctx, body));
}
