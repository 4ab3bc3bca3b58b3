import { expect, test } from 'vitest';

import { Visitor } from './support/caller.ts';
import { testWorld } from './support/testWorld.ts';

const account = { email: 'Zoë@Example.com', password: 'long enough', timezone: 'Europe/Paris' };

test('emails and names are unique whatever their case or composition', async () => {
  const { visitor, member } = await testWorld();
  await visitor.call('POST /auth/sign-up', { body: account });
  const email = ' zoe\u0308@example.COM ';
  await expect(visitor.call('POST /auth/sign-up', { body: { ...account, email } })).rejects.toThrow(
    'email_taken',
  );
  await expect(visitor.call('POST /auth/sign-in', { body: { email, password: 'wrong' } })).rejects.toThrow(
    'wrong_credentials',
  );
  expect(await visitor.call('POST /auth/sign-in', { body: { ...account, email } })).toHaveProperty(
    'accessToken',
  );
  await member({ displayName: 'Straße' });
  for (const displayName of ['STRASSE', 'former MEMBER'])
    await expect(member({ displayName })).rejects.toThrow('name_taken');
});

test('tokens expire, rotate with a grace for a lost reply, and end at sign-out', async () => {
  const { app, visitor, clock } = await testWorld();
  const first = await visitor.call('POST /auth/sign-up', { body: account });
  clock.advance(31 * 60_000);
  await expect(new Visitor(app, () => first.accessToken).call('GET /me')).rejects.toThrow('signed_out');
  await visitor.call('POST /auth/refresh', { body: first });
  const second = await visitor.call('POST /auth/refresh', { body: first });
  clock.advance(61_000);
  await expect(visitor.call('POST /auth/refresh', { body: first })).rejects.toThrow('signed_out');
  await new Visitor(app, () => second.accessToken).call('POST /auth/sign-out');
  await expect(visitor.call('POST /auth/refresh', { body: second })).rejects.toThrow('signed_out');
});
