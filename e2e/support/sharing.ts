import { befriend } from '@ideas/api/testing';
import { expect } from '@playwright/test';
import { button } from './steps';

export const dialog = (page, name) => page.getByRole('dialog', { name });

/** Names inside a sentence are wrapped in direction marks, which this skips. */
export const sentence = (...parts) => new RegExp(parts.join('\\W*'));

export const notice = (page, ...parts) =>
  page.getByRole('status').filter({ hasText: sentence(...parts) });

export async function openShareSheet(page) {
  await button(page, 'Share').click();
  return dialog(page, 'Share this idea');
}

export async function chooseFromMenu(page, item) {
  await button(page, 'More').click();
  await button(page.getByRole('dialog'), item).click();
}

/** Opens the app and waits for its event stream, so that what follows can only arrive live. */
export async function openLive(page, path = '/') {
  await Promise.all([page.waitForResponse('**/events'), page.goto(`/app${path}`)]);
}

/** Ada's idea, which she has shared with her friend Bob. */
export async function befriendAndShare(ada, bob, title = 'Solar kettle') {
  const [friendship] = await befriend(ada, bob);
  const idea = await ada.note(title);
  const [share] = await ada.share(idea, bob);
  return { friendship, idea, share };
}

export function expectRecipients(owner, idea, ...people) {
  const current = async () =>
    (await owner.all(`/shares?ideaId=${idea.id}`)).map((share) => share.recipientId).sort();
  return expect.poll(current).toEqual(people.map(({ id }) => id).sort());
}

/** "Friend 001" and so on. Written to the database, since each sign-up would hash a password. */
export function giveFriends(api, user, count) {
  return api.sql(
    `WITH added AS (
      INSERT INTO profile (id, auth_subject, display_name, handle, invite_code, created_at, trial_ends_at)
      SELECT gen_random_uuid(), 'friend-' || n, 'Friend ' || lpad(n::text, 3, '0'), 'friend_' || n,
        'F' || lpad(n::text, 5, '0'), now(), now()
      FROM generate_series(1, $2::int) n RETURNING id)
    INSERT INTO friendship (id, requester_id, addressee_id, status, created_at)
    SELECT gen_random_uuid(), $1, id, 'accepted', now() FROM added`,
    [user.id, count],
  );
}
