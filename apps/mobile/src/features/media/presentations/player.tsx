import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef } from 'react';
import { View } from 'react-native';
import { Banner, IconButton, Text } from '@/shared/ui';
import { formatDuration } from '../models/duration';
import { SeekBar } from './seek-bar';

/** Play this close to the end means "again". */
const END_MARGIN_SEC = 0.3;

export interface RecordingProps {
  uri: string;
  /** As measured when it was recorded. It stands in until the file tells its own. */
  durationSec: number;
}

interface PlayerProps extends Pick<RecordingProps, 'durationSec'> {
  fileDurationSec: number;
  positionSec: number;
  isPlaying: boolean;
  isBroken: boolean;
  play: () => void;
  pause: () => void;
  seek: (seconds: number) => void;
}

export function Player(props: PlayerProps): ReactElement {
  const { fileDurationSec, isPlaying, isBroken, play, pause, seek } = props;
  const isMeasured = Number.isFinite(fileDurationSec) && fileDurationSec > 0;
  const length = isMeasured ? fileDurationSec : props.durationSec;
  const position = Math.min(props.positionSec, length);
  const elapsed = formatDuration(position);
  const total = formatDuration(props.durationSec || length);

  // A screen stays mounted beneath the next one, and must not keep talking from there.
  const silence = useRef<(() => void) | null>(null);
  silence.current = isPlaying ? pause : null;
  useFocusEffect(
    useCallback(
      () => () => {
        try {
          silence.current?.();
        } catch {
          // When the screen is closed, its player has been released already.
        }
      },
      [],
    ),
  );

  if (isBroken) return <Banner tone="danger" title="This recording cannot be played here" />;

  const start = (): void => {
    if (position >= length - END_MARGIN_SEC) seek(0);
    play();
  };
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        color="on-marigold"
        onPress={isPlaying ? pause : start}
        className="size-14 bg-marigold"
      />
      <View className="flex-1">
        <SeekBar value={position} max={length} words={`${elapsed} of ${total}`} onSeek={seek} />
        <View aria-hidden className="pointer-events-none -mt-2 flex-row justify-between">
          <Text variant="detail" color="soft" className="tabular-nums">
            {elapsed}
          </Text>
          <Text variant="detail" color="soft" className="tabular-nums">
            {total}
          </Text>
        </View>
      </View>
    </View>
  );
}
