import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { race } from '../race';
import { onPostgres, outcome, signUpAll } from '../suite';
import { befriend, fileForm, fixture } from '../support';
import { canSignIn, residueOf, settle } from './life';

const ROUNDS = 12;
const REFUSED = ['401 ACCOUNT_DELETED', '403 DELETION_PENDING'];

onPostgres((api) => {
  /** Each round has a new Ada, to whom Ben has shared an idea. */
  async function rounds(play) {
    const [ben, cy] = await signUpAll(api, 'Ben', 'Cy');
    await befriend(ben, cy);
    for (let round = 0; round < ROUNDS; round++) {
      const ada = await api.signUp('Ada');
      await befriend(ben, ada);
      const idea = await ben.note();
      await ben.share(idea, ada, cy);
      const against = async (write) => {
        const [written, requested] = await race(round, write, () => ada.send('DELETE', '/me'));
        expect(requested).toBe('200');
        return written;
      };
      const totals = ({ id } = idea) => ben.get(`/ideas/${id}`);
      const keep = async () => {
        const again = await api.signIn(ada);
        await again.post('/me/restore');
        return again;
      };
      await play({ ada, ben, cy, idea, round, against, totals, keep });
    }
  }

  test('her rating against the request counts only once she is back, and only if it was taken', () =>
    rounds(async ({ ada, idea, against, totals, keep }) => {
      const rated = await against(() => ada.send('PUT', `/ideas/${idea.id}/rating`, { stars: 5 }));
      expect(['200', ...REFUSED]).toContain(rated);
      expect(await totals()).toMatchObject({ ratingCount: 0, ratingAvg: null });
      await keep();
      expect((await totals()).ratingCount).toBe(rated === '200' ? 1 : 0);
    }));

  test('her comment against the request counts only once she is back, and only if it was taken', () =>
    rounds(async ({ ada, idea, against, totals, keep }) => {
      const comment = { id: randomUUID(), text: 'Hello' };
      const posted = await against(() => ada.send('POST', `/ideas/${idea.id}/comments`, comment));
      expect(['201', ...REFUSED]).toContain(posted);
      expect((await totals()).commentCount).toBe(0);
      await keep();
      expect((await totals()).commentCount).toBe(posted === '201' ? 1 : 0);
    }));

  test("a friend's rating against the request leaves an average without her", () =>
    rounds(async ({ ada, cy, idea, against, totals }) => {
      await ada.rate(idea, 1);
      expect(await against(() => cy.send('PUT', `/ideas/${idea.id}/rating`, { stars: 5 }))).toBe(
        '200',
      );
      expect(await totals()).toMatchObject({ ratingCount: 1, ratingAvg: 5 });
    }));

  test('a first share with her against the request leaves her uncounted', () =>
    rounds(async ({ ada, cy, against }) => {
      await befriend(cy, ada);
      const { id } = await cy.note();
      const shared = await against(() =>
        cy.send('POST', '/shares', { ideaId: id, recipientIds: [ada.id] }),
      );
      expect(['201', '403 NOT_FRIENDS']).toContain(shared);
      expect((await cy.get(`/ideas/${id}`)).shareCount).toBe(0);
    }));

  test('an upload against the request is either whole or leaves no file', () =>
    rounds(async ({ ada, against, keep }) => {
      const { id } = await ada.post('/ideas', { id: randomUUID(), type: 'voice', title: 'Hum' });
      const file = fileForm(fixture('voice-10s.m4a'));
      const uploaded = await against(() => ada.send('POST', `/ideas/${id}/media`, file));
      expect(['200', '201', '404 NOT_FOUND', ...REFUSED]).toContain(uploaded);
      await settle(api);
      const { mediaKey } = await (await keep()).get(`/ideas/${id}`);
      const files = api.mediaFiles().filter((path) => path.includes(ada.id));
      expect(files).toEqual(uploaded.startsWith('2') ? [expect.stringContaining(mediaKey)] : []);
    }));

  async function expectWholeOrGone(ada, kept: boolean, voice, totals) {
    await settle(api);
    expect((await totals()).ratingCount).toBe(kept ? 1 : 0);
    expect(await canSignIn(api, ada)).toBe(kept);
    if (!kept) return expect(await residueOf(api, [ada.id, ada.email])).toEqual([]);
    const again = await api.signIn(ada);
    expect(outcome(await again.send('GET', `/media/${voice.mediaKey}`))).toBe('200');
  }

  test.each(['erase now', 'the job'])('keep against %s ends whole or gone', (rival) =>
    rounds(async ({ ada, idea, round, totals }) => {
      const voice = await ada.withMedia('voice');
      await ada.rate(idea, 5);
      await ada.delete('/me');
      const again = await api.signIn(ada);
      const keep = () => again.send('POST', '/me/restore');
      const job = () => api.runJobs().then(() => ({ status: 204 }));
      if (rival === 'the job') {
        await api.sql("UPDATE profile SET deletion_requested_at = 'epoch' WHERE id = $1", [ada.id]);
      }

      const erase = rival === 'the job' ? job : () => again.send('POST', '/me/erase');
      const [kept, erased] = await race(round, keep, erase);

      expect(['200', '409 ERASURE_STARTED', '401 ACCOUNT_DELETED']).toContain(kept);
      if (rival === 'erase now')
        expect(erased).toBe(kept === '200' ? '409 NO_DELETION_PENDING' : '204');
      await expectWholeOrGone(ada, kept === '200', voice, totals);
    }),
  );
});
