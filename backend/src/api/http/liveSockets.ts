import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@fitness/domain/rules/days';
import { MAX_LIVE_TEXT } from '@fitness/domain/rules/liveRoom';
import { clientMessage, type ClientMessage } from '@fitness/domain/schemas/live';
import type { FastifyInstance } from 'fastify';

import { LiveHub, tell, type Peer } from '../../services/live/hub.ts';
import type { Runtime } from '../../services/runtime.ts';

const MAX_MESSAGE_BYTES = 4096;
const MAX_UNSENT_BYTES = 1_000_000;
const JOIN_WITHIN_MS = 5000;
const SWEEP_EVERY_MS = 5000;
const CONNECTIONS_A_MINUTE = 600;
// Far above what the hub lets through: past this a client isn't listening to its refusals.
const FRAMES_A_SWEEP = 50;

function parseMessage(text: string): ClientMessage | undefined {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export async function liveSockets(app: FastifyInstance, { runtime }: { runtime: Runtime }): Promise<void> {
  const hub = new LiveHub(runtime, (error) => app.log.error(error));
  const frames = new Map<Peer, number>();
  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });

  const timer = setInterval(() => {
    hub.sweep();
    frames.clear();
    // Keeps a proxy from closing a quiet room.
    for (const socket of app.websocketServer.clients) socket.ping();
  }, SWEEP_EVERY_MS).unref();
  app.addHook('preClose', () => clearInterval(timer));

  const rateLimit = {
    max: Math.ceil(CONNECTIONS_A_MINUTE * runtime.settings.RATE_LIMIT_SCALE),
    timeWindow: MINUTE_MS,
  };
  app.get<{ Params: { channel: string } }>(
    '/live/:channel',
    { websocket: true, schema: { hide: true }, config: { rateLimit } },
    (socket, request) => {
      const peer: Peer = {
        send: (text) => (socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(text)),
        close: (code, reason) => socket.close(code, reason),
      };
      setTimeout(() => hub.isSeated(peer) || socket.terminate(), JOIN_WITHIN_MS).unref();
      socket.on('close', () => hub.leave(peer));
      socket.on('message', (data) => {
        const count = (frames.get(peer) ?? 0) + 1;
        frames.set(peer, count);
        if (count > FRAMES_A_SWEEP) return socket.terminate();
        const message = parseMessage(String(data));
        if (message) hub.receive(peer, request.params.channel, message);
        else
          tell(peer, {
            type: 'refusal',
            detail: `Send one of the room's events, with one line of at most ${MAX_LIVE_TEXT} characters.`,
          });
      });
    },
  );
}
