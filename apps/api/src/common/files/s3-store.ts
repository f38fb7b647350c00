import type { Readable } from 'node:stream';
import {
  DeleteObjectsCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import type { Variables } from '../config/settings';
import { type ByteRange, FileStore, unavailable } from './file-store';

const KEYS_PER_DELETE = 1000;

export class S3Store extends FileStore {
  private readonly client: S3Client;
  private readonly Bucket: string | undefined;

  constructor(env: Variables) {
    super();
    this.Bucket = env.S3_BUCKET;
    this.client = new S3Client({
      endpoint: env.S3_ENDPOINT,
      region: env.S3_REGION,
      forcePathStyle: true,
      credentials: {
        accessKeyId: env.S3_ACCESS_KEY_ID ?? '',
        secretAccessKey: env.S3_SECRET_ACCESS_KEY ?? '',
      },
      // Many S3-compatible stores refuse the checksums that the SDK otherwise adds.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      maxAttempts: 2,
      // Each download holds a socket for as long as the phone takes to read it.
      requestHandler: {
        connectionTimeout: 3000,
        requestTimeout: 20_000,
        throwOnRequestTimeout: true,
        httpAgent: { maxSockets: 1000 },
        httpsAgent: { maxSockets: 1000 },
      },
    });
  }

  async write(Key: string, Body: Buffer): Promise<void> {
    await this.client
      .send(new PutObjectCommand({ Bucket: this.Bucket, Key, Body }))
      .catch(unavailable);
  }

  async read(Key: string, range?: ByteRange): Promise<Readable | null> {
    const Range = range && `bytes=${range.start}-${range.end}`;
    try {
      const object = await this.client.send(
        new GetObjectCommand({ Bucket: this.Bucket, Key, Range }),
      );
      return object.Body as Readable;
    } catch (error) {
      return error instanceof NoSuchKey ? null : unavailable(error);
    }
  }

  async remove(paths: string[]): Promise<void> {
    for (let start = 0; start < paths.length; start += KEYS_PER_DELETE) {
      const Objects = paths.slice(start, start + KEYS_PER_DELETE).map((Key) => ({ Key }));
      const command = new DeleteObjectsCommand({
        Bucket: this.Bucket,
        Delete: { Objects, Quiet: true },
      });
      const { Errors } = await this.client.send(command).catch(unavailable);
      if (Errors?.length) unavailable(new Error('The store kept some files'));
    }
  }

  async list(folder: string): Promise<string[]> {
    const paths: string[] = [];
    const query = { Bucket: this.Bucket, Prefix: `${folder}/` };
    try {
      for await (const page of paginateListObjectsV2({ client: this.client }, query)) {
        paths.push(...(page.Contents ?? []).flatMap(({ Key }) => Key ?? []));
      }
    } catch (error) {
      unavailable(error);
    }
    return paths;
  }
}
