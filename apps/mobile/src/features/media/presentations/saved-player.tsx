import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Player, type RecordingProps } from './player';

const TICK_MS = 100;

export function SavedPlayer({ uri, durationSec }: RecordingProps): ReactElement {
  const player = useVideoPlayer(uri);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [positionSec, setPosition] = useState(0);

  useEventListener(player, 'playToEnd', () => {
    player.pause();
    setPosition(player.duration);
  });
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => setPosition(player.currentTime), TICK_MS);
    return () => clearInterval(timer);
  }, [player, isPlaying]);

  return (
    <View>
      <Player
        durationSec={durationSec}
        fileDurationSec={player.duration}
        positionSec={positionSec}
        isPlaying={isPlaying}
        isBroken={status === 'error'}
        play={() => player.play()}
        pause={() => player.pause()}
        seek={(seconds) => {
          player.currentTime = seconds;
          setPosition(seconds);
        }}
      />
      {/* The player stays at 0:00 unless a view is mounted, even for sound alone. */}
      <View aria-hidden className="pointer-events-none absolute size-px overflow-hidden opacity-0">
        <VideoView player={player} nativeControls={false} style={{ width: 1, height: 1 }} />
      </View>
    </View>
  );
}
