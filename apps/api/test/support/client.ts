import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_REDIRECT_URI } from '@ideas/contract';
import { REPOSITORY } from './machine';

export function fixture(name: string) {
  return readFileSync(join(REPOSITORY, 'fixtures', name));
}

export function fileForm(bytes: Uint8Array, name = 'file', type = 'application/octet-stream') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), name);
  return form;
}

/** `send` answers status and body. The verbs answer the body, and throw unless it is a success. */
export function clientOf(url: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(String(bytes)) : undefined,
    };
  }
  const verb = (method: string) => async (path: string, body?: unknown) => {
    const reply = await send(method, path, body);
    if (reply.status < 300) return reply.body;
    const error = new Error(`${method} ${path}: ${reply.status} ${reply.bytes}`);
    throw Object.assign(error, { status: reply.status, code: reply.body?.code });
  };
  const get = verb('GET');
  const post = verb('POST');
  return {
    send,
    get,
    post,
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
    /** Every item of a paged list. */
    async all(path: string, limit = 100) {
      const items = [];
      for (let cursor = ''; cursor !== null; ) {
        const page = await get(
          `${path}${path.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`,
        );
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return items;
    },
    note: (title = 'A note', fields = {}) =>
      post('/ideas', { id: randomUUID(), type: 'note', title, body: `About ${title}`, ...fields }),
    async withMedia(type: 'photo' | 'voice', title = `A ${type}`, fields = {}) {
      const { id } = await post('/ideas', { id: randomUUID(), type, title, ...fields });
      const file = fixture(type === 'photo' ? 'sideways-with-location.jpg' : 'voice-10s.m4a');
      return post(`/ideas/${id}/media`, fileForm(file));
    },
    async share(idea: { id: string }, ...recipients: { id: string }[]) {
      return (
        await post('/shares', { ideaId: idea.id, recipientIds: recipients.map(({ id }) => id) })
      ).items;
    },
    comment: (idea: { id: string }, text = 'A comment', parentId?: string) =>
      post(`/ideas/${idea.id}/comments`, { id: randomUUID(), text, parentId }),
    rate: (idea: { id: string }, stars: number) =>
      verb('PUT')(`/ideas/${idea.id}/rating`, { stars }),
    upgrade: () => post('/me/purchase', { store: 'local', receipt: randomUUID() }),
  };
}

/** Submits the hosted page's form as a browser would. */
export async function submitAuthorize(url: string, fields: Record<string, string>, headers = {}) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const response = await fetch(`${url}/auth/authorize`, {
    method: 'POST',
    redirect: 'manual',
    headers,
    body: new URLSearchParams({
      redirect_uri: APP_REDIRECT_URI,
      state: 'state',
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      ...fields,
    }),
  });
  const location = response.headers.get('location');
  const code = location && new URL(location).searchParams.get('code');
  return { status: response.status, page: await response.text(), location, code, codeVerifier };
}

async function enter(
  url: string,
  intent: string,
  { email, password }: { email: string; password: string },
) {
  const { status, code, codeVerifier } = await submitAuthorize(url, {
    intent,
    email,
    password,
    terms: 'on',
  });
  if (!code) throw new Error(`${intent} answered ${status}`);
  const { token } = await clientOf(url).post('/auth/session', { code, codeVerifier });
  const client = clientOf(url, token);
  const { id, handle, displayName } = await client.get('/me');
  return {
    ...client,
    id: id as string,
    email,
    password,
    token: token as string,
    handle: handle as string,
    displayName: displayName as string,
  };
}

export type TestUser = Awaited<ReturnType<typeof enter>>;

export function signIn(url: string, login: { email: string; password: string }) {
  return enter(url, 'sign-in', login);
}

/** A new account with a profile. Handle and address are unique unless given. */
export async function signUp(
  url: string,
  displayName: string,
  given: { handle?: string; email?: string; password?: string } = {},
): Promise<TestUser> {
  const stem = displayName
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .slice(0, 10);
  const {
    handle = `${stem}_${randomBytes(4).toString('hex')}`,
    email = `${handle}@example.com`,
    password = 'correct horse',
  } = given;
  const user = await enter(url, 'sign-up', { email, password });
  await user.put('/me/profile', { displayName, handle });
  return { ...user, handle, displayName };
}

/** Makes each of the others a friend of the first, and answers the friendships. */
export async function befriend(user: TestUser, ...others: TestUser[]) {
  const friendships = [];
  for (const other of others) {
    const { id } = await other.post('/friends', { handle: user.handle });
    friendships.push(await user.patch(`/friends/${id}`, { status: 'accepted' }));
  }
  return friendships;
}

/** Collects `GET /events`. It resolves once the stream is open. */
export async function listen(url: string, token: string) {
  const abort = new AbortController();
  const response = await fetch(`${url}/events`, {
    headers: { authorization: `Bearer ${token}` },
    signal: abort.signal,
  });
  if (!response.ok || !response.body) throw new Error(`/events answered ${response.status}`);
  const stream = {
    events: [] as { type: string; ideaId?: string }[],
    ended: false,
    close: () => abort.abort(),
  };
  const read = async (body: ReadableStream<Uint8Array>) => {
    let rest = '';
    for await (const text of body.pipeThrough(new TextDecoderStream())) {
      const frames = (rest + text).split('\n\n');
      rest = frames.pop() ?? '';
      for (const frame of frames)
        if (frame.startsWith('data: ')) stream.events.push(JSON.parse(frame.slice(6)));
    }
  };
  const end = () => {
    stream.ended = true;
  };
  read(response.body).then(end, end);
  return stream;
}
