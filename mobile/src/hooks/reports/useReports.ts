import type { BugReport, QueuedReport } from '@fitness/domain/schemas/reports';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { Platform } from 'react-native';

import { send } from '../../services/http/client';
import { useAction, useAnswer, usePages, type Action, type Pages } from '../useApi';

export const useNewReports = (): Pages<QueuedReport> => usePages('GET /admin/bug-reports');
export const useScreenshot = (id: string): UseQueryResult<{ uri: string }> =>
  useAnswer('GET /admin/bug-reports/:id/screenshot', { params: { id } });

/** Leaves out the device's own name, which often holds its owner's. */
export function describeDevice(): string {
  const model = Platform.OS === 'android' ? ` on ${Platform.constants.Model}` : '';
  const system = Platform.OS === 'web' ? navigator.userAgent : `${Platform.OS} ${Platform.Version}${model}`;
  return `${system} · ${Constants.expoConfig?.slug} ${Constants.expoConfig?.version}`.slice(0, 500);
}

/** Sending the same text again after a failure repeats the same report. */
export function useSendReport(): UseMutationResult<BugReport, Error, string> {
  const last = useRef({ text: '', clientId: '' });
  return useMutation({
    mutationFn(text) {
      if (last.current.text !== text) last.current = { text, clientId: randomUUID() };
      return send('POST /bug-reports', { body: { ...last.current, device: describeDevice() } });
    },
  });
}

export const useAttachScreenshot = (): Action<'PUT /bug-reports/:id/screenshot'> =>
  useAction('PUT /bug-reports/:id/screenshot', []);
