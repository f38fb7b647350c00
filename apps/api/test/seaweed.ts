import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { built, findSeaweed, freePort, temporaryFolder, until } from './support';

/** A real S3 server on loopback, with one bucket. */
export async function startS3() {
  const folder = temporaryFolder();
  const config = join(folder.path, 's3.json');
  const credentials = [{ accessKey: 'test-key', secretKey: 'test-secret' }];
  writeFileSync(
    config,
    JSON.stringify({
      identities: [{ name: 'api', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }],
    }),
  );
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const kind of ['port', 'port.grpc']) ports[`${part}.${kind}`] = await freePort();
  }
  const flags = {
    ...ports,
    dir: folder.path,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    'volume.minFreeSpace': '0',
  };
  const child = spawn(
    findSeaweed(),
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    { cwd: folder.path, stdio: 'ignore' },
  );
  const exited = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    folder.remove();
  }

  const env = {
    S3_ENDPOINT: `http://127.0.0.1:${ports['s3.port']}`,
    S3_REGION: 'eu-central-1',
    S3_BUCKET: 'media',
    S3_ACCESS_KEY_ID: 'test-key',
    S3_SECRET_ACCESS_KEY: 'test-secret',
  };
  const admin = new S3Client({
    endpoint: env.S3_ENDPOINT,
    region: env.S3_REGION,
    forcePathStyle: true,
    credentials: { accessKeyId: 'test-key', secretAccessKey: 'test-secret' },
  });
  const files = new (built('common/files/s3-store').S3Store)(env);
  try {
    await until(() => admin.send(new CreateBucketCommand({ Bucket: env.S3_BUCKET })));
    await until(() => files.write('probe/ready', Buffer.from('yes')).then(() => true));
  } catch (error) {
    await stop();
    throw error;
  }
  return { env, files, stop };
}
