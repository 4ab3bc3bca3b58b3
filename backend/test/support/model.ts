import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

/** A chat-completions server on loopback. A numeric `reply` is a failing status, and null never answers. */
export async function mockModel(reply: string | number | null) {
  const mock = { reply, requests: [] as { url?: string; authorization?: string; body: string }[] };
  const server = createServer(async (request, response) => {
    mock.requests.push({
      url: request.url,
      authorization: request.headers.authorization,
      body: JSON.stringify(await json(request)),
    });
    if (typeof mock.reply === 'number') response.writeHead(mock.reply).end();
    else if (mock.reply !== null)
      response.end(
        JSON.stringify({ choices: [{ index: 0, message: { role: 'assistant', content: mock.reply } }] }),
      );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(mock, {
    env: {
      COACH_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      COACH_MODEL: 'mock',
      COACH_KEY: 'key',
    },
  });
}
