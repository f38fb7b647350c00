import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { contentsOf, onDatabases, outcome, signUpAll } from './suite';
import { befriend, fileForm, fixture } from './support';

const OK = 'allowed';
const LISTED = 'listed';
const ABSENT = 'not listed';
const NONE = '404 NOT_FOUND';
const PRO = '403 PRO_REQUIRED';
const PAUSED = '403 SHARE_PAUSED';
const OWNER = '403 OWNER_ONLY';
const OWN = '403 OWN_IDEA';
const AUTHOR = '403 AUTHOR_ONLY';

const VIEWERS = [
  'Pro owner',
  'free owner',
  'active recipient',
  'paused recipient',
  'removed recipient',
  'friend without a share',
  'blocked person',
  'stranger',
  'signed out',
];

/** The outcomes for the four who can see the idea, and then for everyone else who is signed in. */
const row = (route, request, seeing, others = NONE) => ({
  route,
  request,
  expected: [...seeing, others, others, others, others, '401 SIGNED_OUT'],
});
const list = (route, path, seeing) => ({
  ...row(route, () => [path], seeing, ABSENT),
  isList: true,
});
const at =
  (tail, body?) =>
  ({ idea }) => [`/ideas/${idea.id}${tail}`, body];

const TABLE = [
  row('GET /ideas/{id}', at(''), [OK, OK, OK, OK]),
  row('PATCH /ideas/{id}', at('', { title: 'Changed' }), [OK, OK, OWNER, OWNER]),
  row('DELETE /ideas/{id}', at(''), [OK, OK, OWNER, OWNER]),
  row(
    'POST /ideas',
    ({ idea }) => ['/ideas', { id: idea.id, type: 'voice', title: 'Again' }],
    [OK, OK, '409 ID_TAKEN', '409 ID_TAKEN'],
    '409 ID_TAKEN',
  ),
  row('POST /ideas/{id}/media', at('/media', fileForm(fixture('voice-10s.m4a'))), [
    OK,
    OK,
    OWNER,
    OWNER,
  ]),
  row('GET /media/{key}', ({ idea }) => [`/media/${idea.mediaKey}`], [OK, OK, OK, OK]),
  row('PUT /ideas/{id}/placement', at('/placement', { groupId: null }), [OWN, OWN, OK, OK]),
  row('POST /ideas/{id}/opened', at('/opened'), [OWN, OWN, OK, OK]),
  row('PUT /ideas/{id}/rating', at('/rating', { stars: 2 }), [OWN, OWN, OK, PAUSED]),
  row('DELETE /ideas/{id}/rating', at('/rating'), [OWN, OWN, OK, PAUSED]),
  row('GET /ideas/{id}/ratings', at('/ratings'), [OK, PRO, OWNER, OWNER]),
  row('GET /ideas/{id}/comments', at('/comments'), [OK, OK, OK, OK]),
  row(
    'POST /ideas/{id}/comments',
    (scene) => at('/comments', { id: randomUUID(), text: 'Hi' })(scene),
    [OK, PRO, OK, PAUSED],
  ),
  row('DELETE /comments/{id}', ({ comment }) => [`/comments/${comment.id}`], [
    AUTHOR,
    AUTHOR,
    OK,
    OK,
  ]),
  row(
    'POST /shares',
    ({ idea, recipient }) => ['/shares', { ideaId: idea.id, recipientIds: [recipient.id] }],
    [OK, PRO, OWNER, OWNER],
  ),
  row('GET /shares', ({ idea }) => [`/shares?ideaId=${idea.id}`], [OK, OK, OWNER, OWNER]),
  row('DELETE /shares/{id}', ({ share }) => [`/shares/${share.id}`], [OK, OK, OK, OK]),
  row('GET /friends/{id}/shares', ({ friendship }) => [`/friends/${friendship.id}/shares`], [
    OK,
    OK,
    OK,
    OK,
  ]),
  row('POST /reports', ({ idea }) => ['/reports', { ideaId: idea.id }], [OWN, OWN, OK, OK]),
  list('GET /ideas', '/ideas?view=own', [LISTED, LISTED, ABSENT, ABSENT]),
  list('GET /ideas', '/ideas?view=shared', [ABSENT, ABSENT, LISTED, LISTED]),
  list('GET /ideas', '/ideas?view=top', [LISTED, LISTED, LISTED, LISTED]),
  list('GET /ideas/changes', '/ideas/changes', [LISTED, LISTED, ABSENT, ABSENT]),
  list('GET /search', '/search?q=secret', [LISTED, LISTED, LISTED, LISTED]),
  list('GET /notifications', '/notifications', [LISTED, LISTED, LISTED, LISTED]),
  list('GET /me/comments', '/me/comments', [ABSENT, ABSENT, LISTED, LISTED]),
];

/** Routes that reach no idea by its id and answer none of its content, with where each is tested. */
const OTHERS = {
  auth: [
    'POST /auth/session',
    'DELETE /auth/session',
    'GET /me',
    'PUT /me/profile',
    'PUT /me/device',
    'PUT /me/email',
    'POST /me/email/confirm',
    'POST /me/email/resend',
  ],
  ideas: [
    'GET /groups',
    'POST /groups',
    'PATCH /groups/{id}',
    'DELETE /groups/{id}',
    'GET /groups/{id}/members',
  ],
  friends: [
    'GET /friends',
    'POST /friends',
    'PATCH /friends/{id}',
    'DELETE /friends/{id}',
    'GET /invites/{code}',
    'POST /me/invite-code',
    'GET /blocks',
    'POST /blocks',
    'DELETE /blocks/{userId}',
  ],
  sharing: [
    'GET /shares/last',
    'GET /me/summary',
    'POST /notifications/read',
    'GET /events',
    'PUT /me/alerts',
  ],
  billing: ['POST /me/purchase'],
  deletion: [
    'GET /me/export',
    'GET /me/deletion-preview',
    'DELETE /me',
    'POST /me/restore',
    'POST /me/erase',
  ],
  server: ['GET /health', 'GET /info'],
};

onDatabases((api) => {
  test('every route is in the table, or known to touch no idea', async () => {
    const { paths } = await api.anonymous.get('/docs-json');
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect(new Set(routes)).toEqual(
      new Set([...TABLE.map(({ route }) => route), ...Object.values(OTHERS).flat()]),
    );
  });

  const cast = {};
  const setPro = (pro) =>
    api.sql("UPDATE profile SET trial_ends_at = now() + $2 * interval '1 day' WHERE id = $1", [
      cast.owner.id,
      pro ? 1 : -1,
    ]);
  beforeAll(async () => {
    const [owner, recipient, removed, blocked, friend, stranger] = await signUpAll(
      api,
      'Owner',
      'Recipient',
      'Removed',
      'Blocked',
      'Friend',
      'Stranger',
    );
    const [friendship] = await befriend(owner, recipient, removed, friend);
    Object.assign(cast, { owner, recipient, removed, blocked, friend, stranger, friendship });
  });

  /** A rated and discussed idea. The removed and the blocked once had it too, and took part. */
  async function stage() {
    const { owner, recipient, removed, blocked, friendship } = cast;
    await befriend(owner, blocked);
    const idea = await owner.withMedia('voice', `Secret ${randomUUID()}`);
    const shares = await owner.share(idea, recipient, removed, blocked);
    const shareTo = ({ id }) => shares.find(({ recipientId }) => recipientId === id);
    for (const rater of [recipient, removed, blocked]) await rater.rate(idea, 5);
    for (const author of [removed, blocked]) await author.comment(idea);
    const comment = await recipient.comment(idea);
    await owner.delete(`/shares/${shareTo(removed).id}`);
    await owner.post('/blocks', { userId: blocked.id });
    return { idea, comment, recipient, friendship, share: shareTo(recipient) };
  }

  test.each(TABLE)(
    '%#: $route answers each kind of viewer rightly, and a refusal writes nothing',
    async ({ route, request, expected, isList }) => {
      const outcomes = {};
      for (const pro of [true, false]) {
        await setPro(true);
        await cast.owner.delete(`/blocks/${cast.blocked.id}`);
        for (const { id } of await cast.owner.all('/ideas'))
          await cast.owner.delete(`/ideas/${id}`);
        const viewers = pro
          ? {
              'signed out': api.anonymous,
              stranger: cast.stranger,
              'blocked person': cast.blocked,
              'friend without a share': cast.friend,
              'removed recipient': cast.removed,
              'active recipient': cast.recipient,
              'Pro owner': cast.owner,
            }
          : { 'paused recipient': cast.recipient, 'free owner': cast.owner };
        const scene = await stage();
        await setPro(pro);
        await api.runJobs();
        for (const [name, viewer] of Object.entries(viewers)) {
          const before = await contentsOf(api);
          const reply = await viewer.send(route.split(' ')[0], ...request(scene));
          const shows = reply.bytes.includes(scene.idea.title);
          if (reply.status >= 300) expect([shows, await contentsOf(api)]).toEqual([false, before]);
          outcomes[name] =
            reply.status >= 300 ? outcome(reply) : isList ? (shows ? LISTED : ABSENT) : OK;
        }
      }
      expect(outcomes).toEqual(
        Object.fromEntries(VIEWERS.map((name, index) => [name, expected[index]])),
      );
    },
  );
});
