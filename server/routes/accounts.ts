import { createHash, randomBytes, randomUUID } from 'node:crypto';
import jwt from '@fastify/jwt';
import { accountRequestSchema, type Session } from '../../src/api/contract/schemas';
import { type Database, emptyLog, write } from '../database';
import { accountDeleted, ApiError } from '../errors';
import { findAccount } from '../records';
import { waitAtMost } from '../snapshot';
import type { Api, Services } from './api';

const RECOUNT_WAIT_MS = 1000;

const tokenKey = (db: Database) =>
  write(db, async (trx) => {
    const stored = await trx
      .selectFrom('secret')
      .select('value')
      .where('name', '=', 'tokenKey')
      .executeTakeFirst();
    const value = stored?.value ?? randomBytes(32).toString('hex');
    if (!stored) await trx.insertInto('secret').values({ name: 'tokenKey', value }).execute();
    return value;
  });

export async function signInRoute(api: Api, { db }: Services): Promise<void> {
  await api.register(jwt, { secret: await tokenKey(db), sign: { noTimestamp: true } });

  api.post('/accounts', { schema: { body: accountRequestSchema } }, async ({ body }): Promise<Session> => {
    const deviceHash = createHash('sha256').update(body.installId).digest('hex');
    const accountId = await write(db, async (trx) => {
      const known = await trx
        .selectFrom('account')
        .select('id')
        .where('deviceHash', '=', deviceHash)
        .executeTakeFirst();
      const id = known?.id ?? randomUUID();
      if (!known) await trx.insertInto('account').values({ id, deviceHash, createdAt: Date.now() }).execute();
      return id;
    });
    return { accountId, token: api.jwt.sign({ sub: accountId }) };
  });
}

/** Puts every route of this scope behind a token, and adds the route that deletes the account. */
export function accountRoutes(api: Api, { db, snapshots }: Services): void {
  api.decorateRequest('account');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { sub } = await request.jwtVerify<{ sub: string }>().catch(() => {
      throw new ApiError(401, 'unauthorized', 'Send a valid token as "Authorization: Bearer <token>".');
    });
    const account = await findAccount(db, sub);
    if (!account) throw accountDeleted();
    request.account = account;
  });

  api.delete('/accounts/me', async ({ account }, reply) => {
    await write(db, (trx) => trx.deleteFrom('account').where('seq', '=', account.seq).execute());
    snapshots.entrantsChanged();
    await Promise.all([
      emptyLog(db),
      waitAtMost(RECOUNT_WAIT_MS, snapshots.inBackground(snapshots.recount())),
    ]);
    return reply.status(202).send();
  });
}
