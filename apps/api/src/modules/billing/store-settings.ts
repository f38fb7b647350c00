import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A store's reply is trusted because of TLS, so plain http is for this machine alone. */
const storeAddress = z
  .url()
  .regex(/^(https:\/\/|http:\/\/127\.0\.0\.1[:/])/, 'must be an https address')
  .transform((url) => url.replace(/\/$/, ''));

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string().refine((key) => createPrivateKey(key).asymmetricKeyType === 'rsa'),
  token_uri: storeAddress,
});
export type ServiceAccount = z.infer<typeof serviceAccount>;

function fileOf<Content>(kind: string, parse: (text: string) => Content): z.ZodType<Content> {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path, 'utf8'));
    } catch {
      context.addIssue(`must be the path of a readable ${kind}`);
      return z.NEVER;
    }
  });
}

/** The settings of the app stores' server APIs. A key's path is replaced by the key. */
export const storeVariables = {
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: fileOf('.p8 key', createPrivateKey).optional(),
  APPLE_API_URL: storeAddress.default('https://api.storekit.apple.com'),
  APPLE_SANDBOX_URL: storeAddress.default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_KEY_FILE: fileOf('service account key in JSON', (text) =>
    serviceAccount.parse(JSON.parse(text)),
  ).optional(),
  GOOGLE_API_URL: storeAddress.default('https://androidpublisher.googleapis.com'),
};
