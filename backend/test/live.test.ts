import { once } from 'node:events';

import { MINUTE_MS } from '@fitness/domain/rules/days';
import type { Said, ServerMessage } from '@fitness/domain/rules/liveRoom';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';

import { testWorld } from './support/testWorld.ts';

async function liveWorld() {
  const world = await testWorld({ env: { LIVE_BETA: 'true' } });
  const origin = await world.app.listen({ host: '127.0.0.1', port: 0 });
  const [host, member] = [await world.creator(), await world.member()];
  const community = await world.community();
  await member.join(community.id);
  const body = { clientId: 's', title: 'Lunch break', kind: 'qa', startsAt: '2027-03-10T12:15:00Z' } as const;
  const session = await host.call('POST /communities/:id/sessions', { params: community, body });

  async function enter(token: string | undefined) {
    const socket = new WebSocket(`${origin.replace('http', 'ws')}/live/${session.channel}`);
    onTestFinished(() => socket.terminate());
    const heard: ServerMessage[] = [];
    socket.on('message', (data) => heard.push(JSON.parse(String(data))));
    const closed = once(socket, 'close').then(([code]) => code);
    const say = (message: object) => socket.send(JSON.stringify(message));
    await once(socket, 'open');
    say({ type: 'join', token });
    return {
      heard,
      closed,
      say,
      hears: (part: object) => expect.poll(() => heard).toContainEqual(expect.objectContaining(part)),
    };
  }
  return { world, host, member, session, enter };
}

test('without the flag there are no sessions and no socket', async () => {
  const world = await testWorld();
  expect(
    (await (await world.member()).attempt('GET /communities/:id/sessions', { params: { id: 'x' } })).body
      .code,
  ).toBe('live_disabled');
  expect((await world.app.inject('/live/x')).statusCode).toBe(404);
});

test('only members get in, from 10 minutes before, and until the host closes it', async () => {
  const { world, host, member, session, enter } = await liveWorld();
  expect(await (await enter(member.accessToken())).closed).toBe(4403);
  world.clock.advance(6 * MINUTE_MS);
  expect([
    await (await enter('nonsense')).closed,
    await (await enter((await world.member()).accessToken())).closed,
  ]).toEqual([4401, 4403]);

  const guest = await enter(member.accessToken());
  await guest.hears({ type: 'join', present: 1 });
  expect(await host.call('DELETE /sessions/:id', { params: session })).toMatchObject({ status: 'cancelled' });
  guest.say({ type: 'chat', text: 'Anyone?' });
  expect(await guest.closed).toBe(4403);
});

test("a late joiner gets the room's state; the host's events, the size and the rate are guarded", async () => {
  const { world, host, member, enter } = await liveWorld();
  world.clock.advance(6 * MINUTE_MS);
  const guest = await enter(member.accessToken());
  guest.say({ type: 'question', text: 'How long?' });
  guest.say({ type: 'timer_start', seconds: 5 });
  await guest.hears({ detail: 'Only the host can do that.' });
  const { id } = guest.heard.find((message) => message.type === 'question') as Said;

  const stage = await enter(host.accessToken());
  for (const message of [
    { type: 'upvote', id },
    { type: 'answer', id, text: 'A minute' },
    { type: 'timer_start', seconds: 60 },
  ])
    stage.say(message);
  await guest.hears({ type: 'timer_start' });
  const late = await enter(member.accessToken());
  await late.hears({ type: 'state' });
  expect(late.heard[0]).toMatchObject({
    room: { questions: [{ votes: 1, answer: 'A minute' }], timer: { seconds: 60 } },
  });

  for (let count = 0; count < 9; count++) late.say({ type: 'chat', text: 'Go' });
  await late.hears({ detail: expect.stringContaining('too many') });
  late.say({ type: 'chat', text: 'x'.repeat(5000) });
  expect(await late.closed).toBe(1009);
  await stage.hears({ type: 'leave', present: 2 });
});

test('a member on two devices is one person', async () => {
  const { world, member, enter } = await liveWorld();
  world.clock.advance(6 * MINUTE_MS);
  await (await enter(member.accessToken())).hears({ type: 'join' });
  await (await enter(member.accessToken())).hears({ type: 'join', present: 1 });
});

test('a database fault drops one connection, and the room is there to come back to', async () => {
  const { world, member, enter } = await liveWorld();
  world.clock.advance(6 * MINUTE_MS);
  const guest = await enter(member.accessToken());
  guest.say({ type: 'chat', text: 'Before' });
  await guest.hears({ text: 'Before' });

  const logged = vi.spyOn(world.app.log, 'error').mockReturnValue();
  vi.spyOn(world.runtime, 'read').mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  guest.say({ type: 'chat', text: 'During' });
  expect([await guest.closed, logged.mock.calls.length]).toEqual([1011, 1]);
  const back = await enter(member.accessToken());
  await back.hears({ type: 'state' });
  expect(back.heard[0]).toMatchObject({ room: { messages: [{ text: 'Before' }] } });
});
