export interface SeekBarProps {
  value: number;
  max: number;
  /** The position as a screen reader says it. */
  words: string;
  onSeek: (seconds: number) => void;
}
