import type { ReactElement } from 'react';
import { useColor } from '@/shared/ui';
import type { SeekBarProps } from './seek-bar.types';

export function SeekBar({ value, max, words, onSeek }: SeekBarProps): ReactElement {
  return (
    <input
      type="range"
      aria-label="Position"
      aria-valuetext={words}
      max={max}
      step="any"
      value={value}
      onChange={({ target }) => onSeek(target.valueAsNumber)}
      style={{ width: '100%', height: 44, margin: 0, accentColor: useColor('amber') }}
    />
  );
}
