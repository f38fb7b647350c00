import { expect, test } from 'vitest';
import { onDatabases, outcome, signUpAll } from './suite';
import { befriend } from './support';

const seen = async (user, view = 'all') =>
  (await user.all(`/friends?view=${view}`, 1)).map(
    ({ user, status }) => `${user.displayName} ${status}`,
  );

onDatabases((api) => {
  test('a request by handle or code, as typed, is answered by its addressee alone', async () => {
    const [ada, ben, cleo] = await signUpAll(api, 'Ada', 'Ben', 'Cleo');
    const { inviteCode } = await ada.get('/me');
    const request = await ben.post('/friends', { handle: ` @${ada.handle.toUpperCase()} ` });
    expect(request.user).toEqual({ id: ada.id, displayName: 'Ada', handle: ada.handle });
    expect(await ben.post('/friends', { inviteCode })).toEqual(request);
    expect(await cleo.get(`/invites/${inviteCode.toLowerCase()}`)).toEqual(request.user);
    await cleo.post('/friends', { inviteCode: ` ${inviteCode.toLowerCase()} ` });
    expect((await ada.get('/me/summary')).incomingRequests).toBe(2);

    const accept = (user) => user.send('PATCH', `/friends/${request.id}`, { status: 'accepted' });
    expect([
      outcome(await accept(ben)),
      outcome(await accept(cleo)),
      outcome(await accept(ada)),
    ]).toEqual(['403 NOT_YOUR_REQUEST', '404 NOT_FOUND', '200']);
    expect([
      await seen(ada, 'accepted'),
      await seen(ada, 'incoming'),
      await seen(cleo, 'outgoing'),
    ]).toEqual([['Ben accepted'], ['Cleo pending'], ['Ada pending']]);
  });

  test('a look-up is exact, and a renewed code replaces the old one', async () => {
    const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
    const { inviteCode } = await ada.get('/me');
    await ada.post('/me/invite-code');
    for (const request of [{ inviteCode }, { handle: ada.handle.slice(0, -1) }])
      expect(outcome(await ben.send('POST', '/friends', request))).toBe('404 NO_SUCH_PERSON');
    expect(outcome(await ben.send('POST', '/friends', { handle: ben.handle }))).toBe('400 INVALID');
  });

  test('a decline is silent, and a cancelled request is gone', async () => {
    const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
    const request = await ben.post('/friends', { handle: ada.handle });
    await ada.patch(`/friends/${request.id}`, { status: 'declined' });
    expect(await ben.post('/friends', { handle: ada.handle })).toEqual(request);
    expect([await seen(ada), await seen(ben)]).toEqual([[], ['Ada pending']]);
    await ben.delete(`/friends/${request.id}`);
    expect((await ada.post('/friends', { handle: ben.handle })).status).toBe('pending');
  });

  test('unfriending ends shares both ways, and befriending again revives none', async () => {
    const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
    const [{ id }] = await befriend(ada, ben);
    await ada.share(await ada.note('Sent'), ben);
    await ben.share(await ben.note('Received'), ada);
    expect(await ada.get(`/friends/${id}/shares`)).toMatchObject({
      sentCount: 1,
      receivedCount: 1,
      items: [
        { direction: 'received', idea: { title: 'Received' } },
        { direction: 'sent', idea: { title: 'Sent' } },
      ],
    });
    await ben.delete(`/friends/${id}`);
    await befriend(ada, ben);
    for (const user of [ada, ben]) {
      expect([await user.all('/ideas?view=shared'), await user.all('/notifications')]).toEqual([
        [],
        [],
      ]);
      expect(await user.all('/ideas')).toMatchObject([{ shareCount: 0 }]);
    }
  });

  test("blocking unfriends, hides the two's comments from each other, and drops requests silently", async () => {
    const [ada, ben, host] = await signUpAll(api, 'Ada', 'Ben', 'Host');
    await befriend(ada, ben, host);
    await befriend(host, ben);
    const idea = await host.note();
    await host.share(idea, ada, ben);
    await ada.comment(idea, 'by Ada');
    await ben.comment(idea, 'by Ben');
    await ada.post('/blocks', { userId: ben.id });
    await ben.comment(idea, 'by Ben again');
    const thread = async (user) =>
      (await user.all(`/ideas/${idea.id}/comments`)).map(({ text }) => text);

    expect([await thread(ada), await thread(ben), (await thread(host)).length]).toEqual([
      ['by Ada'],
      ['by Ben', 'by Ben again'],
      3,
    ]);
    expect(await ada.all('/notifications')).toMatchObject([{ kind: 'shared' }]);
    expect((await ben.post('/friends', { handle: ada.handle })).status).toBe('pending');
    expect([await seen(ada), await seen(ben, 'outgoing')]).toEqual([
      ['Host accepted'],
      ['Ada pending'],
    ]);
    expect(outcome(await ada.send('POST', '/friends', { handle: ben.handle }))).toBe('409 BLOCKED');
    expect([await ada.all('/blocks'), await ben.all('/blocks')]).toMatchObject([
      [{ id: ben.id }],
      [],
    ]);

    await ada.delete(`/blocks/${ben.id}`);
    await ben.post('/friends', { handle: ada.handle });
    expect([await seen(ada, 'incoming'), (await thread(ada)).length]).toEqual([['Ben pending'], 3]);
  });

  test('blocking someone whose request is open makes it impossible to accept', async () => {
    const [ada, ben] = await signUpAll(api, 'Ada', 'Ben');
    const { id } = await ben.post('/friends', { handle: ada.handle });
    await ada.post('/blocks', { userId: ben.id });
    expect((await ada.send('PATCH', `/friends/${id}`, { status: 'accepted' })).status).toBe(404);
    expect(await seen(ben)).toEqual(['Ada pending']);
  });
});
