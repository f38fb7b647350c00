import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_ID, PRO_PRODUCT_ID } from '@ideas/contract';
import Fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { temporaryFolder } from '../support';

const APPLE_STATUS = { active: 1, cancelled: 1, expired: 2, unpaid: 3, grace: 4, refunded: 5 };
const GOOGLE_STATE = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  unpaid: 'ON_HOLD',
  grace: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};
const PLAY = '/google/androidpublisher/v3/applications/:app/purchases';

const bearer = (request) => request.headers.authorization?.replace('Bearer ', '');
const pem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/** Both stores' server APIs, written from their published references. They check the keys. */
export async function startMockStores() {
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const sales = new Map();
  const control = {
    /** An HTTP status, or "garbled" or "cut". */
    outage: undefined,
    failsToAcknowledge: false,
    isReleased: true,
    requests: 0,
  };

  const server = Fastify({ forceCloseConnections: true });
  server.addHook('onRequest', async (request, reply) => {
    control.requests += 1;
    if (control.outage === 'cut') return reply.hijack() && request.socket.destroy();
    if (control.outage === 'garbled') return reply.type('text/html').send('<h1>Maintenance</h1>');
    if (control.outage) return reply.code(control.outage).send();
  });

  const signed = (claims) =>
    new SignJWT(claims).setProtectedHeader({ alg: 'ES256' }).sign(appleKeys.privateKey);

  server.get('/apple/:environment/inApps/v1/subscriptions/:id', async (request, reply) => {
    const { environment, id } = request.params;
    const { payload, protectedHeader } = await jwtVerify(bearer(request), appleKeys.publicKey, {
      issuer: 'issuer',
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      maxTokenAge: '1h',
    });
    const isOpen = control.isReleased || environment === 'Sandbox';
    if (!isOpen || payload.bid !== APP_ID || protectedHeader.kid !== 'key')
      return reply.code(401).send();
    const sale = sales.get(id);
    if (sale?.store !== 'apple' || sale.environment !== environment)
      return reply
        .code(404)
        .send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    const last = {
      status: APPLE_STATUS[sale.state],
      originalTransactionId: sale.receipt,
      signedTransactionInfo: await signed({
        originalTransactionId: sale.receipt,
        transactionId: id,
        bundleId: sale.app,
        productId: sale.product,
        expiresDate: sale.expiresAt.getTime(),
        appAccountToken: sale.buyerId,
        environment,
      }),
      signedRenewalInfo: await signed({
        autoRenewStatus: ['active', 'grace', 'unpaid'].includes(sale.state) ? 1 : 0,
        gracePeriodExpiresDate: sale.graceEndsAt?.getTime(),
      }),
    };
    const data = [{ subscriptionGroupIdentifier: '20879849', lastTransactions: [last] }];
    return { environment, bundleId: sale.app, data };
  });

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, text) => new URLSearchParams(text),
  );
  server.post('/google/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion'), googleKeys.publicKey, {
      issuer: 'api@example.com',
    });
    if (!payload.scope.endsWith('/auth/androidpublisher'))
      return reply.code(400).send({ error: 'invalid_scope' });
    return { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' };
  });

  const playRoute = (answer) => async (request, reply) => {
    if (bearer(request) !== accessToken) return reply.code(401).send();
    const sale = sales.get(request.params.token.replace(/:acknowledge$/, ''));
    if (sale?.store === 'google' && sale.app === request.params.app) return answer(sale, reply);
    return reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
  };
  server.get(
    `${PLAY}/subscriptionsv2/tokens/:token`,
    playRoute((sale) => ({
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: `SUBSCRIPTION_STATE_${GOOGLE_STATE[sale.state]}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      externalAccountIdentifiers: sale.buyerId && { obfuscatedExternalAccountId: sale.buyerId },
      lineItems: [
        {
          productId: sale.product,
          expiryTime: sale.state === 'pending' ? undefined : (sale.graceEndsAt ?? sale.expiresAt),
        },
      ],
    })),
  );
  server.post(
    `${PLAY}/subscriptions/${PRO_PRODUCT_ID}/tokens/:token`,
    playRoute((sale, reply) => {
      if (control.failsToAcknowledge) return reply.code(503).send();
      sale.acknowledged += 1;
      return reply.code(204).send();
    }),
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const folder = temporaryFolder();
  const file = (name, text) => {
    writeFileSync(join(folder.path, name), text);
    return join(folder.path, name);
  };
  const serviceAccount = {
    client_email: 'api@example.com',
    private_key: pem(googleKeys),
    token_uri: `${url}/google/token`,
  };

  return {
    control,
    env: {
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_KEY_FILE: file('apple.p8', pem(appleKeys)),
      APPLE_API_URL: `${url}/apple/Production`,
      APPLE_SANDBOX_URL: `${url}/apple/Sandbox`,
      GOOGLE_KEY_FILE: file('google.json', JSON.stringify(serviceAccount)),
      GOOGLE_API_URL: `${url}/google`,
    },
    /** A sale that the test may go on changing. */
    sell(store, fields) {
      const receipt = store === 'apple' ? String(randomInt(2 ** 47)) : `abc.AO-J1O_${randomUUID()}`;
      const usual = { state: 'active', app: APP_ID, product: PRO_PRODUCT_ID, acknowledged: 0 };
      const sale = { store, receipt, environment: 'Production', ...usual, ...fields };
      sales.set(receipt, sale);
      return sale;
    },
    /** Apple gives each renewal a transaction id of its own. */
    renewalOf(sale) {
      const receipt = String(randomInt(2 ** 47));
      sales.set(receipt, sale);
      return { store: sale.store, receipt };
    },
    async stop() {
      await server.close();
      folder.remove();
    },
  };
}
