import { useEffect, useRef, useState } from 'react';
import type { NewMedia } from '@/features/sync/services/own-ideas';
import { openMicrophone } from '../infra/microphone';
import { type Ending, type Progress, Recording } from '../services/recording';

export const METER_BARS = 40;

const NOTES: Record<Ending, string | null> = {
  user: null,
  limit: 'Recording stopped at the 5-minute limit.',
  interruption: 'The recording was interrupted. Everything up to then is kept.',
};

export interface LiveTake extends Progress {
  /** The latest levels, oldest first. */
  levels: number[];
}

export interface Recorder {
  /** Null while nothing is being recorded. */
  live: LiveTake | null;
  /** Why the last take ended, if the user did not end it. */
  note: string | null;
  start(): Promise<void>;
  togglePause(): void;
  /** Resolves once the take, if one is running, has been handed over. */
  finish(): Promise<void>;
}

/** `onEnd` gets null for an empty take. Leaving the screen ends a take and still hands it over. */
export function useRecorder(onEnd: (take: NewMedia | null) => Promise<void>): Recorder {
  const [live, setLive] = useState<LiveTake | null>(null);
  const [note, setNote] = useState<string | null>(null);
  const recording = useRef<Recording | null>(null);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      void recording.current?.finish();
    };
  }, []);

  async function start(): Promise<void> {
    const microphone = await openMicrophone(() => void take.finish('interruption'));
    const take: Recording = new Recording(microphone, {
      onProgress: (progress) =>
        setLive((last) => {
          const levels = last?.levels ?? [];
          const next = progress.isPaused ? levels : [...levels, progress.level].slice(-METER_BARS);
          return last && { ...progress, levels: next };
        }),
      async onEnd(media, ending) {
        await onEnd(media);
        setNote(media && NOTES[ending]);
        setLive(null);
      },
    });
    recording.current = take;
    setNote(null);
    setLive({ isPaused: false, elapsedMs: 0, level: 0, levels: [] });
    if (!isMounted.current) await take.finish();
  }

  return {
    live,
    note,
    start,
    togglePause: () => recording.current?.togglePause(),
    finish: async () => recording.current?.finish(),
  };
}
