import { APP_REDIRECT_URI } from '@ideas/contract';
import { describe, expect, test } from 'vitest';
import { onDatabases, outcome } from './suite';
import { listen, submitAuthorize, until } from './support';

onDatabases(
  (api) => {
    const postForm = (path, fields) =>
      fetch(api.url + path, { method: 'POST', body: new URLSearchParams(fields) });
    const authorize = ({ email, password }, fields = {}, headers = {}) =>
      submitAuthorize(api.url, { intent: 'sign-in', email, password, ...fields }, headers);
    const trade = ({ code, codeVerifier }) =>
      api.anonymous.send('POST', '/auth/session', { code, codeVerifier });
    const lastMail = async (to) => (await api.mails(to)).at(-1).text;
    const mailedCode = async (to) => /\d{6}/.exec(await lastMail(to))[0];

    test('sign-up starts a 14-day trial, which the clock alone ends', async () => {
      const ada = await api.signUp('Ada');
      const me = await ada.get('/me');
      expect(me).toMatchObject({
        plan: 'trial',
        trialDaysLeft: 14,
        emailConfirmed: false,
        erasesAt: null,
      });
      expect(Date.parse(me.trialEndsAt) - Date.parse(me.createdAt)).toBe(14 * 86_400_000);
      expect((await api.sql('SELECT password_hash FROM credential'))[0].password_hash).toMatch(
        /^\$argon2id\$/,
      );
      api.advanceDays(14);
      expect(await ada.get('/me')).toMatchObject({ plan: 'free', trialDaysLeft: 0 });
    });

    test('the form names what is wrong, and shows what was typed as text', async () => {
      const ada = await api.signUp('Ada');
      const signUp = (email, password, terms) =>
        authorize({ email, password }, { intent: 'sign-up', ...(terms && { terms }) });
      expect(await signUp('new@example.com', 'long enough')).toMatchObject({
        status: 400,
        page: expect.stringContaining('Accept the terms'),
      });
      expect((await signUp('new@example.com', 'short', 'on')).page).toContain('at least 8');
      expect(await signUp(` ${ada.email.toUpperCase()} `, 'long enough', 'on')).toMatchObject({
        status: 409,
        code: null,
      });
      const { page } = await signUp('"><script>alert(1)</script>', 'long enough', 'on');
      expect(page).toContain('&quot;&gt;&lt;script&gt;');
      expect(page).not.toContain('<script>');
    });

    test('only the registered redirects get a code, with their state', async () => {
      const ada = await api.signUp('Ada');
      for (const redirect_uri of [APP_REDIRECT_URI, `${api.url}/app/callback`]) {
        const { location } = await authorize(ada, { redirect_uri, state: 'a&b=c' });
        expect(location.startsWith(`${redirect_uri}?`)).toBe(true);
        expect(new URL(location).searchParams.get('state')).toBe('a&b=c');
      }
      for (const fields of [
        { redirect_uri: `${api.url}/app/callback/x` },
        { redirect_uri: 'https://other.example/app/callback' },
        { code_challenge_method: 'plain' },
      ]) {
        expect(await authorize(ada, fields)).toMatchObject({ status: 400, location: null });
      }
    });

    test('a code works once, briefly, and only with its verifier', async () => {
      const ada = await api.signUp('Ada');
      const grant = await authorize(ada);
      expect((await Promise.all([trade(grant), trade(grant)])).map(outcome).sort()).toEqual([
        '201',
        '400 WRONG_CODE',
      ]);
      expect(
        outcome(await trade({ ...(await authorize(ada)), codeVerifier: grant.codeVerifier })),
      ).toBe('400 WRONG_CODE');
      const late = await authorize(ada);
      api.advanceDays(3 / 1440);
      expect(outcome(await trade(late))).toBe('400 WRONG_CODE');
    });

    test('signing out ends that sign-in and its stream, and no other', async () => {
      const phone = await api.signUp('Ada');
      const tablet = await api.signIn(phone);
      const [ending, staying] = await Promise.all(
        [phone, tablet].map(({ token }) => listen(api.url, token)),
      );
      await phone.put('/me/device', { token: 'push-1', platform: 'ios' });
      await phone.delete('/auth/session');
      await until(() => ending.ended);
      expect(outcome(await phone.send('GET', '/me'))).toBe('401 SIGNED_OUT');
      expect(await api.sql('SELECT FROM device_token')).toEqual([]);
      const { id } = await tablet.note();
      await until(() => staying.events.some(({ ideaId }) => ideaId === id));
    });

    test('a push token moves with the account that registers it', async () => {
      const [ada, ben] = [await api.signUp('Ada'), await api.signUp('Ben')];
      for (const user of [ada, ben])
        await user.put('/me/device', { token: 'one phone', platform: 'android' });
      expect(await api.sql("SELECT user_id FROM device_token WHERE token = 'one phone'")).toEqual([
        { user_id: ben.id },
      ]);
    });

    test('a sign-in ends after 90 idle days', async () => {
      const ada = await api.signUp('Ada');
      for (const [days, status] of [
        [89, 200],
        [89, 200],
        [90, 401],
      ]) {
        api.advanceDays(days);
        expect((await ada.send('GET', '/me')).status).toBe(status);
      }
    });

    test('a handle is unique however it is typed', async () => {
      const [ada, ben] = [await api.signUp('Ada'), await api.signUp('Ben')];
      const taken = await ben.send('PUT', '/me/profile', {
        displayName: 'Ben',
        handle: ` @${ada.handle.toUpperCase()}`,
      });
      expect(outcome(taken)).toBe('409 HANDLE_TAKEN');
    });

    test('only a confirmed address resets the password, which ends every sign-in', async () => {
      const ada = await api.signUp('Ada');
      const code = await mailedCode(ada.email);
      await postForm('/auth/forgot', { email: ada.email });
      expect(await api.mails(ada.email)).toHaveLength(1);

      expect(outcome(await ada.send('POST', '/me/email/confirm', { code: '000000' }))).toBe(
        '400 WRONG_CODE',
      );
      expect(
        (await ada.post('/me/email/confirm', { code: ` ${code.slice(0, 3)} ${code.slice(3)}` }))
          .emailConfirmed,
      ).toBe(true);
      await postForm('/auth/forgot', { email: ada.email });
      const [, token] = /token=(\S+)/.exec(await lastMail(ada.email));
      const stream = await listen(api.url, ada.token);
      expect((await postForm('/auth/reset', { token, password: 'a new password' })).status).toBe(
        200,
      );
      expect((await postForm('/auth/reset', { token, password: 'yet another one' })).status).toBe(
        400,
      );

      await until(() => stream.ended);
      expect((await ada.send('GET', '/me')).status).toBe(401);
      expect((await authorize(ada)).code).toBeNull();
      expect((await api.signIn({ email: ada.email, password: 'a new password' })).id).toBe(ada.id);
      expect(await api.sql('SELECT FROM outgoing_mail')).toEqual([]);
    });

    test("changing the address takes the password, and the old address's code no longer counts", async () => {
      const [ada, ben] = [await api.signUp('Ada'), await api.signUp('Ben')];
      const oldCode = await mailedCode(ada.email);
      const change = (email, password) => ada.send('PUT', '/me/email', { email, password });
      expect(outcome(await change('moved@example.com', 'not my password'))).toBe(
        '403 WRONG_PASSWORD',
      );
      expect(outcome(await change(ben.email, ada.password))).toBe('409 EMAIL_TAKEN');
      expect((await change('Moved@example.com', ada.password)).body).toMatchObject({
        email: 'moved@example.com',
        emailConfirmed: false,
      });
      expect((await ada.send('POST', '/me/email/confirm', { code: oldCode })).status).toBe(400);
      await ada.post('/me/email/confirm', { code: await mailedCode('moved@example.com') });
      await change('again@example.com', ada.password);
      expect(await lastMail('moved@example.com')).toContain('another email address');
    });

    describe('limits', () => {
      test('wrong passwords are throttled for a while, whatever address a header claims', async () => {
        const ada = await api.signUp('Ada');
        const guesses = await Promise.all(
          Array.from({ length: 14 }, (_, n) =>
            authorize(
              { ...ada, password: `guess ${n}` },
              {},
              { 'x-forwarded-for': `203.0.113.${n}` },
            ),
          ),
        );
        expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);
        expect((await authorize(ada)).status).toBe(429);
        api.advanceDays(16 / 1440);
        for (let n = 0; n < 12; n++) expect((await authorize(ada)).status).toBe(303);
      });

      test('look-ups are throttled', async () => {
        const ada = await api.signUp('Ada');
        for (let n = 0; n < 60; n++)
          expect((await ada.send('POST', '/friends', { handle: 'nobody' })).status).toBe(404);
        expect(outcome(await ada.send('GET', '/invites/ABC234'))).toBe('429 TOO_FAST');
      });

      test('a rate limit holds one account and says when to return', async () => {
        const [ada, ben] = [await api.signUp('Ada'), await api.signUp('Ben')];
        const rename = (user) => user.send('PUT', '/me/profile', user);
        const replies = await Promise.all(Array.from({ length: 70 }, () => rename(ada)));
        expect(
          Number(replies.find(({ status }) => status === 429).headers.get('retry-after')),
        ).toBeGreaterThan(0);
        expect((await rename(ben)).status).toBe(200);
      });
    });

    test('logs hold no content, address, token or id', async () => {
      const ada = await api.signUp('Ada');
      const idea = await ada.note('marmalade');
      await ada.get(`/ideas/${idea.id}`);
      await ada.get('/search?q=marmalade');
      await ada.send('GET', `/no-such-route/${ada.handle}`);
      await until(() => api.logs.at(-1).includes('"status":404'));
      const logs = api.logs.join('');
      expect(logs).toContain('"route":"/ideas/:id"');
      for (const secret of [
        'marmalade',
        '@example.com',
        ada.token,
        ada.id,
        ada.handle,
        ada.password,
        idea.id,
      ])
        expect(logs).not.toContain(secret);
    });
  },
  { env: { RATE_LIMIT_FACTOR: '1' } },
);
