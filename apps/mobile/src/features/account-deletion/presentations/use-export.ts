import { useMutation } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '@/features/auth';
import type { ExportProgress } from '../models/export-file';
import { downloadExport } from '../services/download-export';

const REDRAW_MS = 150;
const NOTHING_YET: ExportProgress = { bytes: 0, percent: 0 };

export interface Export {
  status: 'idle' | 'pending' | 'success' | 'error';
  progress: ExportProgress;
  error: unknown;
  start(): void;
  cancel(): void;
}

/** Leaving the screen cancels the download. */
export function useExport(): Export {
  const { api } = useAccount();
  const [progress, setProgress] = useState(NOTHING_YET);
  const running = useRef<AbortController>(null);
  const { status, error, mutate, reset } = useMutation({
    meta: { quiet: true },
    mutationFn() {
      running.current = new AbortController();
      setProgress(NOTHING_YET);
      const { signal } = running.current;
      return downloadExport(api, signal, throttle(setProgress, REDRAW_MS, { signal }));
    },
  });
  useEffect(() => () => running.current?.abort(), []);
  return {
    status,
    progress,
    error,
    start: () => mutate(),
    cancel() {
      reset();
      running.current?.abort();
    },
  };
}
