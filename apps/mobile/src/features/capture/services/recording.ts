import { MEDIA } from '@ideas/contract';
import { clamp } from 'es-toolkit';
import type { NewMedia } from '@/features/sync/services/own-ideas';

const TICK_MS = 100;
const SHORTEST_MS = 500;
const SILENCE_DB = -55;

/** A microphone that is recording one take. */
export interface OpenMicrophone {
  pause(): void;
  resume(): void;
  /** `elapsedMs` leaves out pauses. */
  read(): { isRecording: boolean; elapsedMs: number; decibels: number };
  stop(): Promise<Uint8Array<ArrayBuffer>>;
}

export type Ending = 'user' | 'limit' | 'interruption';

export interface Progress {
  isPaused: boolean;
  elapsedMs: number;
  /** From 0 for silence to 1. */
  level: number;
}

interface Listeners {
  onProgress(progress: Progress): void;
  /** No take means that nothing usable was recorded. */
  onEnd(take: NewMedia | null, ending: Ending): void | Promise<void>;
}

/** One take. It ends by itself at the cap and when the system takes the microphone away. */
export class Recording {
  private isPaused = false;
  private elapsedMs = 0;
  private ended: Promise<void> | null = null;
  private readonly timer = setInterval(() => this.tick(), TICK_MS);

  constructor(
    private readonly microphone: OpenMicrophone,
    private readonly listeners: Listeners,
  ) {}

  togglePause(): void {
    if (this.ended) return;
    this.isPaused = !this.isPaused;
    if (this.isPaused) this.microphone.pause();
    else this.microphone.resume();
    this.tick();
  }

  finish(ending: Ending = 'user'): Promise<void> {
    this.ended ??= this.end(ending);
    return this.ended;
  }

  private tick(): void {
    const { isRecording, elapsedMs, decibels } = this.microphone.read();
    this.elapsedMs = Math.max(this.elapsedMs, elapsedMs);
    // iOS resumes a paused recorder when a call ends.
    if (this.isPaused && isRecording) this.microphone.pause();
    if (this.elapsedMs >= MEDIA.voiceMaxSec * 1000) void this.finish('limit');
    else if (!this.isPaused && !isRecording) void this.finish('interruption');
    const level = this.isPaused ? 0 : clamp(1 - decibels / SILENCE_DB, 0, 1);
    this.listeners.onProgress({ isPaused: this.isPaused, elapsedMs: this.elapsedMs, level });
  }

  private async end(ending: Ending): Promise<void> {
    clearInterval(this.timer);
    const elapsedMs = Math.max(this.elapsedMs, this.microphone.read().elapsedMs);
    const bytes = await this.microphone.stop().catch(() => null);
    const durationSec = clamp(Math.round(elapsedMs / 1000), 1, MEDIA.voiceMaxSec);
    const isUsable = bytes && bytes.length > 0 && elapsedMs >= SHORTEST_MS;
    await this.listeners.onEnd(isUsable ? { bytes, durationSec } : null, ending);
  }
}
