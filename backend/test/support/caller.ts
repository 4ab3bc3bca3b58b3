import { randomUUID } from 'node:crypto';

import type { Kind } from '@fitness/domain/rules/kinds';
import type { OfferId } from '@fitness/domain/rules/prices';
import type { Answer, Route, Sent, SentArguments } from '@fitness/domain/schemas/api';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { TypedCode } from '@fitness/domain/schemas/queue';
import { locate, type RequestParts } from '@fitness/domain/schemas/request';
import type { Reward } from '@fitness/domain/schemas/rewards';
import type { FastifyInstance } from 'fastify';

/** Sends requests into the real app, signed in or not. */
export class Visitor {
  constructor(
    private readonly app: FastifyInstance,
    readonly accessToken: () => string | undefined = () => undefined,
  ) {}

  /** Takes any input, and returns a refusal as it does a success. */
  async attempt(route: Route, parts: RequestParts = {}) {
    const { method, url } = locate(route, parts);
    const token = this.accessToken();
    const isFile = parts.body instanceof Uint8Array;
    const response = await this.app.inject({
      method: method as 'GET',
      url,
      headers: {
        'content-type': isFile ? 'application/octet-stream' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      payload: isFile ? Buffer.from(parts.body as Uint8Array) : JSON.stringify(parts.body),
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  /** Throws unless the request succeeds. */
  async call<R extends Route>(route: R, ...[sent]: SentArguments<R>): Promise<Answer<R>> {
    const { status, body } = await this.attempt(route, sent as RequestParts);
    if (status >= 300) throw new Error(`${route} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}

export class Member extends Visitor {
  constructor(
    app: FastifyInstance,
    accessToken: () => string,
    readonly id: string,
    readonly email: string,
  ) {
    super(app, accessToken);
  }

  me() {
    return this.call('GET /me');
  }

  today() {
    return this.call('GET /today');
  }

  join(communityId: string) {
    return this.call('PUT /communities/:id/membership', { params: { id: communityId } });
  }

  add({ id }: Challenge, occurredAt?: string) {
    return this.call('PUT /me/challenges/:challengeId', {
      params: { challengeId: id },
      body: { occurredAt },
    });
  }

  remove({ id }: Challenge, occurredAt?: string) {
    return this.call('DELETE /me/challenges/:challengeId', {
      params: { challengeId: id },
      body: { occurredAt },
    });
  }

  /** Joins each challenge's community and adds the challenge. */
  async take(...challenges: Challenge[]) {
    for (const challenge of challenges) {
      await this.join(challenge.communityId);
      await this.add(challenge);
    }
  }

  log(kind: Kind, value: number, rest: Partial<Sent<'POST /progress'>['body']> = {}) {
    return this.call('POST /progress', {
      body: { clientId: randomUUID(), kind, value, source: 'manual', ...rest },
    });
  }

  importCodes(
    { id }: Reward,
    file: string | Buffer,
    query: Sent<'POST /admin/rewards/:id/codes'>['query'] = {},
  ) {
    return this.call('POST /admin/rewards/:id/codes', { params: { id }, query, body: Buffer.from(file) });
  }

  fulfil({ id }: { id: string }, body: TypedCode = {}) {
    return this.call('POST /admin/redemptions/:id/fulfil', { params: { id }, body });
  }

  buy(offerId: OfferId) {
    return this.call('POST /billing/entitlements', { body: { clientId: randomUUID(), offerId } });
  }

  reveal({ id }: { id: string }) {
    return this.call('POST /redemptions/:id/reveal', { params: { id } });
  }

  redeem({ id, coinCost }: Reward, rest: Partial<Sent<'POST /redemptions'>['body']> = {}) {
    return this.call('POST /redemptions', {
      body: { clientId: randomUUID(), rewardId: id, coinCost, ...rest },
    });
  }
}
