import type { Body } from '@fitness/domain/schemas/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { send } from '../../services/http/client';
import { recorder } from '../../services/recorder';
import { saveTokens } from '../../services/signIn';
import { recordingStore } from '../../stores/recordingStore';
import { useAction, type Action } from '../useApi';
import { useAccount } from './useAccount';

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

export const useChangePassword = (): Action<'POST /me/password'> => useAction('POST /me/password', []);

export function useResetPassword(): UseMutationResult<void, Error, Body<'POST /auth/reset'>> {
  return useMutation({ mutationFn: async (body) => saveTokens(await send('POST /auth/reset', { body })) });
}

/** Also erases all that this device holds for the account. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { userId } = useAccount();
  return useMutation({
    async mutationFn(password) {
      await send('DELETE /me', { body: { password } });
      await saveTokens(null);
      if (recordingStore.getState().recording?.userId === userId) await recorder.discard();
      await AsyncStorage.multiRemove(
        (await AsyncStorage.getAllKeys()).filter((key) => key.includes(`:${userId}`)),
      );
    },
  });
}
