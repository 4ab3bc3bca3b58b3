import type { QueuedReport } from '@fitness/domain/schemas/reports';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { Platform } from 'react-native';

import { send } from '../../services/http/client';
import { useAnswer, usePages, type Pages } from '../useApi';

export const useNewReports = (): Pages<QueuedReport> => usePages('GET /admin/bug-reports');
export const useScreenshot = (id: string): UseQueryResult<{ uri: string }> =>
  useAnswer('GET /admin/bug-reports/:id/screenshot', { params: { id } });

/** Leaves out the device's own name, which often holds its owner's. */
export function describeDevice(): string {
  const system = Platform.OS === 'web' ? navigator.userAgent : `${Platform.OS} ${Platform.Version}`;
  return `${system} · ${Constants.expoConfig?.slug} ${Constants.expoConfig?.version}`.slice(0, 500);
}

/** If only the screenshot fails, sending again repeats the same report. */
export function useSendReport(): UseMutationResult<void, Error, { text: string; screenshot?: Uint8Array }> {
  const last = useRef({ text: '', clientId: '' });
  return useMutation({
    async mutationFn({ text, screenshot }) {
      if (last.current.text !== text) last.current = { text, clientId: randomUUID() };
      const { id } = await send('POST /bug-reports', { body: { ...last.current, device: describeDevice() } });
      if (screenshot) await send('PUT /bug-reports/:id/screenshot', { params: { id }, body: screenshot });
    },
  });
}
