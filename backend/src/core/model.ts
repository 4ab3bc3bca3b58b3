import { z } from 'zod';

import { Problem } from './errors.ts';
import type { Settings } from './settings.ts';

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string | ({ type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } })[];
}

const MAX_REPLY_TOKENS = 800;
const choice = z.object({ message: z.object({ content: z.string().trim().min(1) }) });
const completion = z.object({ choices: z.tuple([choice], z.unknown()) });

export function modelUnavailable(cause: unknown): Problem {
  return Object.assign(new Problem(503, 'coach_unavailable', 'Coach is unavailable, try again'), { cause });
}

/** Asks the operator's chat-completions server. `COACH_URL` is its base address, or that of the route itself. */
export async function askModel(
  { COACH_URL = '', COACH_MODEL, COACH_KEY, COACH_TIMEOUT_MS }: Settings,
  messages: ModelMessage[],
): Promise<string> {
  try {
    const url = new URL(COACH_URL);
    url.pathname = url.pathname.replace(/(\/chat\/completions)?\/?$/, '/chat/completions');
    const response = await fetch(url, {
      method: 'POST',
      redirect: 'error',
      signal: AbortSignal.timeout(COACH_TIMEOUT_MS),
      headers: {
        'content-type': 'application/json',
        ...(COACH_KEY && { authorization: `Bearer ${COACH_KEY}` }),
      },
      body: JSON.stringify({ model: COACH_MODEL, messages, max_tokens: MAX_REPLY_TOKENS }),
    });
    if (!response.ok) throw new Error(`The model's server answered ${response.status}`);
    return completion.parse(await response.json()).choices[0].message.content;
  } catch (error) {
    throw modelUnavailable(error);
  }
}
