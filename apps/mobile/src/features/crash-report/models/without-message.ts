const FRAME = /^\s+at .+:\d+:\d+\)?$/;

/** A message can quote what someone wrote, so a report keeps only the error's kind and frames. */
export function withoutMessage(error: unknown): Error {
  const { name = 'Error', message = '', stack = '' } = error instanceof Error ? error : {};
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => FRAME.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}
