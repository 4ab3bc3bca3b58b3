import type { TokenPair } from '@fitness/domain/schemas/accounts';
import type { Answer, Route, SentArguments } from '@fitness/domain/schemas/api';
import type { ProblemDetail } from '@fitness/domain/schemas/fields';
import { locate, type RequestParts } from '@fitness/domain/schemas/request';
import axios, { isAxiosError } from 'axios';

import { SERVER_URL } from '../../config/server';
import { t } from '../../i18n';
import { signInStore } from '../../stores/signInStore';
import { noteServerDate } from '../clock';
import { RequestFailure } from '../failure';
import { loadTokens, saveTokens } from '../signIn';

const http = axios.create({
  baseURL: SERVER_URL,
  // Longer than the server waits for the coach's model.
  timeout: 30_000,
  headers: { 'content-type': 'application/json' },
});

http.interceptors.response.use(undefined, (error: unknown) => {
  const answer = isAxiosError<ProblemDetail | undefined>(error) ? error.response?.data : undefined;
  // A proxy's or a hotspot's error page is not the server's word.
  throw answer?.code
    ? new RequestFailure(answer.errors?.map(({ message }) => message).join('. ') ?? answer.detail, answer)
    : new RequestFailure(t('common.unreachable'));
});

// Files take longer to send, and to import.
const FILE_TIMEOUT_MS = 120_000;

async function transmit<Result>(route: Route, parts: RequestParts, token?: string): Promise<Result> {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const content =
    parts.body instanceof Uint8Array
      ? {
          data: parts.body.slice().buffer,
          timeout: FILE_TIMEOUT_MS,
          headers: { ...headers, 'content-type': 'application/octet-stream' },
        }
      : { data: parts.body, headers };
  const response = await http.request<Result>({ ...locate(route, parts), ...content });
  noteServerDate(response.headers.date);
  return response.data;
}

const isSignedOut = (error: unknown): boolean =>
  error instanceof RequestFailure && error.problem?.code === 'signed_out';

async function renew(stale: TokenPair): Promise<TokenPair | null> {
  // Another request or browser tab may have done it already.
  const stored = await loadTokens();
  if (stored?.refreshToken !== stale.refreshToken) return stored;
  const fresh = await transmit<TokenPair>('POST /auth/refresh', {
    body: { refreshToken: stale.refreshToken },
  }).catch((error: unknown) => {
    if (isSignedOut(error)) return null;
    throw error;
  });
  if (signInStore.getState().tokens?.refreshToken === stale.refreshToken) await saveTokens(fresh);
  return fresh;
}

let renewal: Promise<TokenPair | null> | undefined;

/** Sends as one account, and never as whoever has signed in since. A 401 gets one refresh, shared by all callers. */
export async function sendAs<Result>(
  userId: string | undefined,
  route: Route,
  parts: RequestParts,
): Promise<Result> {
  const { tokens } = signInStore.getState();
  if (tokens?.userId !== userId) throw new RequestFailure(t('common.unreachable'));
  try {
    return await transmit<Result>(route, parts, tokens?.accessToken);
  } catch (error) {
    if (!tokens || !isSignedOut(error)) throw error;
    const fresh = await (renewal ??= renew(tokens).finally(() => (renewal = undefined)));
    if (fresh?.userId !== tokens.userId) throw error;
    return transmit<Result>(route, parts, fresh.accessToken);
  }
}

export function send<R extends Route>(route: R, ...[sent]: SentArguments<R>): Promise<Answer<R>> {
  return sendAs(signInStore.getState().tokens?.userId, route, (sent ?? {}) as RequestParts);
}
