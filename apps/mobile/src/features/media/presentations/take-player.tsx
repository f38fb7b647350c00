import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import type { ReactElement } from 'react';
import { Player, type RecordingProps } from './player';

export function TakePlayer({ uri, durationSec }: RecordingProps): ReactElement {
  const player = useAudioPlayer(uri, { updateInterval: 100 });
  const status = useAudioPlayerStatus(player);
  return (
    <Player
      durationSec={durationSec}
      fileDurationSec={status.duration}
      positionSec={status.currentTime}
      isPlaying={status.playing}
      isBroken={Boolean(status.error)}
      play={() => player.play()}
      pause={() => player.pause()}
      seek={(seconds) => void player.seekTo(seconds)}
    />
  );
}
