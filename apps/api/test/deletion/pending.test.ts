import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { contentsOf, onDatabases, outcome } from '../suite';
import { fileForm, fixture, listen, submitAuthorize, until } from '../support';
import { canSignIn, fullLife, settle, viewOf } from './life';

const DAY = 86_400_000;

onDatabases((api) => {
  async function submitPage(fields) {
    const body = new URLSearchParams(fields);
    const reply = await fetch(`${api.url}/delete-account`, { method: 'POST', body });
    return { status: reply.status, page: await reply.text() };
  }

  test('the preview counts what would go, and names a running subscription', async () => {
    const { ada, cy } = await fullLife(api);
    const { erasesAt, ...counts } = await ada.get('/me/deletion-preview');
    expect(counts).toEqual({
      ideas: 3,
      media: 2,
      comments: 5,
      ratings: 1,
      friends: 2,
      subscribedThrough: 'local',
    });
    expect(Math.round((Date.parse(erasesAt) - api.now()) / DAY)).toBe(14);
    expect(await cy.get('/me/deletion-preview')).toMatchObject({
      ideas: 0,
      subscribedThrough: null,
    });

    // A store that is retrying a payment gives no Pro, and may still charge.
    for (const [standing, expected] of [
      ['suspended', 'local'],
      ['last-period', null],
      ['ended', null],
    ]) {
      await api.sql(
        "UPDATE store_purchase SET standing = $2, expires_at = 'epoch' WHERE profile_id = $1",
        [ada.id, standing],
      );
      expect((await ada.get('/me/deletion-preview')).subscribedThrough).toBe(expected);
    }
  });

  test('a request ends every sign-in, code, device token and stream, and mails how to undo it', async () => {
    const { ada, ben } = await fullLife(api);
    const { email, password } = ada;
    const tablet = await api.signIn(ada);
    const halfway = await submitAuthorize(api.url, { intent: 'sign-in', email, password });
    const [hers, his] = [await listen(api.url, tablet.token), await listen(api.url, ben.token)];

    const { deletionRequestedAt, erasesAt } = await ada.delete('/me');

    expect(Date.parse(erasesAt) - Date.parse(deletionRequestedAt)).toBe(14 * DAY);
    for (const device of [ada, tablet]) {
      const { status, body } = await device.send('GET', '/me');
      expect([status, body.code, body.erasesAt]).toEqual([401, 'ACCOUNT_DELETED', erasesAt]);
    }
    const { code, codeVerifier } = halfway;
    const late = await api.anonymous.send('POST', '/auth/session', { code, codeVerifier });
    expect(outcome(late)).toBe('400 WRONG_CODE');
    expect(await api.sql('SELECT FROM device_token WHERE user_id = $1', [ada.id])).toEqual([]);
    await until(() => hers.ended && his.events.length > 1);
    expect(his.events.at(-1)).toEqual({ type: 'everything' });
    his.close();
    expect((await api.mails(email)).at(-1).text).toContain('Keep my account');
  });

  test('the account vanishes for everyone at once, and keeping it brings back every view', async () => {
    const { ada, ben, cy, pest, hater, asker, traces, photo, bens } = await fullLife(api);
    const views = () => Promise.all([ben, cy, pest, hater, asker].map(viewOf));
    const [before, herOwn] = [await views(), await viewOf(ada)];
    expect(before[0]['/ideas?view=top'].items).toHaveLength(2);

    await ada.delete('/me');

    const hidden = await views();
    expect(traces.filter((trace) => JSON.stringify(hidden).includes(trace))).toEqual([]);
    expect(hidden[0]['/ideas?view=top'].items).toEqual([]);
    expect(hidden[0][`/ideas/${bens.id}`]).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
      commentCount: 2,
      shareCount: 1,
    });
    const refused = [
      await ben.send('GET', `/media/${photo.mediaKey}`),
      await pest.send('POST', '/friends', { handle: ada.handle }),
      await pest.send('PUT', '/me/profile', { displayName: 'Pest', handle: ada.handle }),
    ];
    expect(refused.map(outcome)).toEqual([
      '404 NOT_FOUND',
      '404 NO_SUCH_PERSON',
      '409 HANDLE_TAKEN',
    ]);

    const again = await api.signIn(ada);
    expect(await again.post('/me/restore')).toMatchObject({ erasesAt: null });
    expect(await views()).toEqual(before);
    expect(await viewOf(again)).toEqual(herOwn);
  });

  test('while it is pending, every other route refuses and writes nothing', async () => {
    const { ada, photo } = await fullLife(api);
    const { erasesAt } = await ada.delete('/me');
    const again = await api.signIn(ada);
    await settle(api);
    const before = await contentsOf(api);
    const open = /^(\w+ \/auth\/|GET \/(health|info|me|me\/export)$|POST \/me\/(restore|erase)$)/;
    const routes = Object.entries((await api.anonymous.get('/docs-json')).paths)
      .flatMap(([path, methods]) => Object.keys(methods).map((m) => `${m.toUpperCase()} ${path}`))
      .filter((route) => !open.test(route));
    expect(routes.length).toBeGreaterThan(40);

    for (const route of routes) {
      const [method, path] = route.replace(/\{\w+\}/g, randomUUID()).split(' ');
      expect([route, outcome(await again.send(method, path))]).toEqual([
        route,
        '403 DELETION_PENDING',
      ]);
    }
    const file = fileForm(fixture('sideways-with-location.jpg'));
    const upload = await again.send('POST', `/ideas/${photo.id}/media`, file);
    expect(outcome(upload)).toBe('403 DELETION_PENDING');
    expect((await again.get('/me')).erasesAt).toBe(erasesAt);
    expect(await contentsOf(api)).toEqual(before);
  });

  test('keep and erase now refuse an account that has not asked for deletion', async () => {
    const ada = await api.signUp('Ada');
    for (const path of ['/me/restore', '/me/erase']) {
      expect(outcome(await ada.send('POST', path))).toBe('409 NO_DELETION_PENDING');
    }
    expect((await ada.get('/me')).erasesAt).toBeNull();
  });

  test('the web page takes the password and a tick, and a repeat never moves the date', async () => {
    const ada = await api.signUp('Ada');
    const form = { email: ` ${ada.email.toUpperCase()} `, password: ada.password, confirm: 'on' };
    expect((await submitPage({ ...form, password: 'a wrong one' })).status).toBe(403);
    expect((await submitPage({ ...form, confirm: '' })).page).toContain('Tick the box');
    expect((await submitPage({ email: '"><script>' })).page).not.toContain('<script>');
    expect((await ada.get('/me')).erasesAt).toBeNull();

    const first = await submitPage(form);
    expect(first.page).toContain('Deletion pending');
    const { erasesAt } = (await ada.send('GET', '/me')).body;
    api.advanceDays(3);
    expect(await submitPage(form)).toEqual(first);
    expect((await (await api.signIn(ada)).get('/me')).erasesAt).toBe(erasesAt);
    const notices = (await api.mails(ada.email)).filter((mail) => /deleted/.test(mail.subject));
    expect(notices).toHaveLength(1);
  });

  test('erasure waits 14 days, and spares an account that was kept', async () => {
    const [leaver, stayer] = [await api.signUp('Leaver'), await api.signUp('Stayer')];
    for (const person of [leaver, stayer]) await person.delete('/me');
    api.advanceDays(13.99);
    await settle(api);
    expect(await canSignIn(api, leaver)).toBe(true);
    await (await api.signIn(stayer)).post('/me/restore');
    api.advanceDays(0.01);
    await settle(api);
    expect([await canSignIn(api, leaver), await canSignIn(api, stayer)]).toEqual([false, true]);

    expect(outcome(await leaver.send('GET', '/me'))).toBe('401 ACCOUNT_DELETED');
    api.advanceDays(76);
    expect(outcome(await leaver.send('GET', '/me'))).toBe('401 SIGNED_OUT');
  });
});
