import { createRequire } from 'node:module';

/** A module of the built server, loaded by Node itself, so that tests run what is shipped. */
export function built(path: string) {
  return createRequire(__filename)(`../../dist/${path}.js`);
}
