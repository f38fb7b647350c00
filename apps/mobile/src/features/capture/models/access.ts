export type Resource = 'camera' | 'gallery' | 'microphone';

/** `open` covers both granted and not yet asked. */
export type Access = 'open' | 'denied';
