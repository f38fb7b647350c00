import { unzipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { startS3 } from '../seaweed';
import { findSeaweed, startApi } from '../support';
import { fullLife, settle, tablesWith } from './life';

test.runIf(findSeaweed())('export, erasure and the ledger work on an S3 store', async () => {
  const s3 = await startS3();
  onTestFinished(s3.stop);
  const api = await startApi({ env: s3.env });
  onTestFinished(api.stop);
  const { ada, ben, photo, traces } = await fullLife(api);
  await s3.files.write(`${ada.id}/without-a-record`, Buffer.from('stray'));

  const zip = unzipSync((await ada.send('GET', '/me/export')).bytes);
  const stored = await ada.send('GET', `/media/${photo.mediaKey}`);
  expect(stored.bytes.equals(zip[`media/${photo.id}.jpg`])).toBe(true);

  await ada.delete('/me');
  await (await api.signIn(ada)).post('/me/erase');
  await settle(api);

  expect([await tablesWith(api, traces), await s3.files.list(ada.id)]).toEqual([[], []]);
  expect(await s3.files.list(ben.id)).toHaveLength(1);
  expect((await s3.files.list('deletion-ledger')).join()).toContain('.erased');
});
