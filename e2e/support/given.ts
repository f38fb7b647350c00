import { randomUUID } from 'node:crypto';

export async function befriend(one, other) {
  const request = await one.post('/friends', { handle: other.handle });
  await other.patch(`/friends/${request.id}`, { status: 'accepted' });
}

export function writeNote(owner, title, fields = {}) {
  return owner.post('/ideas', { id: randomUUID(), type: 'note', title, ...fields });
}

export function shareWith(owner, idea, ...friends) {
  return owner.post('/shares', { ideaId: idea.id, recipientIds: friends.map(({ id }) => id) });
}
