import { findPostgres, findSeaweed } from './support/machine';

/** Says which suites this machine cannot run. Under CI that is a failure. */
export function setup() {
  const skipped = [
    !findPostgres() && 'Skipped the suites on PostgreSQL. To get it: apt install postgresql',
    !findSeaweed() &&
      "Skipped the suites with an S3 server. To get it: put SeaweedFS's `weed` on the PATH (conda-forge: seaweedfs)",
  ]
    .filter(Boolean)
    .join('\n');
  if (skipped && process.env.CI === 'true') throw new Error(skipped);
  if (skipped) console.warn(skipped);
}
