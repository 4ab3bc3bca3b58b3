import type { Body } from '@fitness/domain/schemas/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from './useAccount';
import { send } from '../../services/http/client';
import { saveTokens } from '../../services/signIn';

export type EntryMode = 'signIn' | 'signUp';

export function useSignIn(mode: EntryMode): UseMutationResult<void, Error, Body<'POST /auth/sign-in'>> {
  return useMutation({
    async mutationFn(body) {
      const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
      await saveTokens(
        await (mode === 'signIn'
          ? send('POST /auth/sign-in', { body })
          : send('POST /auth/sign-up', { body: { ...body, timezone } })),
      );
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { persistence } = useAccount();
  return useMutation({
    async mutationFn() {
      // Signing out works offline too: the device forgets its tokens either way.
      await Promise.allSettled([send('POST /auth/sign-out')]);
      await saveTokens(null);
      await persistence.persister.removeClient();
    },
  });
}
