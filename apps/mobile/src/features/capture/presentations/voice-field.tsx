import { MEDIA } from '@ideas/contract';
import { range } from 'es-toolkit';
import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { formatDuration, IdeaMedia, TakePlayer } from '@/features/media';
import type { LocalIdea } from '@/features/sync';
import { Button, Card, confirm, Icon, Text } from '@/shared/ui';
import { allowPlayback } from '../infra/microphone';
import type { DraftMedia } from '../repositories/draft-store';
import { useAccess } from './use-access';
import { type LiveTake, METER_BARS, type Recorder } from './use-recorder';

const METER_HEIGHT = 48;
const LIMIT = formatDuration(MEDIA.voiceMaxSec);

function LiveRecording({ live, recorder }: { live: LiveTake; recorder: Recorder }): ReactElement {
  const { isPaused, elapsedMs, levels } = live;
  const silentBars = METER_BARS - levels.length;
  return (
    <Card className="gap-4 pt-5">
      <View className="items-center gap-1">
        <View className="flex-row items-center gap-2">
          <View className={`size-2.5 rounded-full ${isPaused ? 'bg-edge' : 'bg-alert'}`} />
          <Text variant="label" color={isPaused ? 'soft' : 'alert'} aria-live="polite">
            {isPaused ? 'Paused' : 'Recording'}
          </Text>
        </View>
        <View className="flex-row items-baseline gap-1.5">
          <Text role="timer" variant="title" className="tabular-nums">
            {formatDuration(elapsedMs / 1000)}
          </Text>
          <Text color="soft">of {LIMIT}</Text>
        </View>
      </View>
      <View
        role="img"
        aria-label="Sound level"
        className="flex-row items-center justify-between"
        style={{ height: METER_HEIGHT }}
      >
        {range(METER_BARS).map((bar) => (
          <View
            key={bar}
            className={`w-1 rounded-full ${bar < silentBars || isPaused ? 'bg-hairline' : 'bg-star'}`}
            style={{ height: Math.max(4, (levels[bar - silentBars] ?? 0) * METER_HEIGHT) }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          kind="secondary"
          icon={isPaused ? 'mic' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={recorder.togglePause}
          className="grow basis-28 px-3"
        />
        <Button
          kind="danger"
          icon="stop"
          label="Stop"
          onPress={recorder.finish}
          className="grow basis-28 px-3"
        />
      </View>
    </Card>
  );
}

interface VoiceFieldProps {
  recorder: Recorder;
  take: DraftMedia | undefined;
  /** The idea being edited, whose recording plays until there is a new take. */
  saved: LocalIdea | null;
  onProblem: (message: string | null) => void;
}

export function VoiceField({ recorder, take, saved, onProblem }: VoiceFieldProps): ReactElement {
  const microphone = useAccess('microphone');
  const [isStarting, setStarting] = useState(false);
  useEffect(() => {
    allowPlayback().catch(() => undefined);
  }, []);

  async function start(): Promise<void> {
    setStarting(true);
    onProblem(null);
    try {
      if (await microphone.ask()) await recorder.start();
    } catch {
      onProblem('The microphone could not be started. Check that no other app is using it.');
    }
    setStarting(false);
  }

  async function retake(): Promise<void> {
    const message = 'The new recording takes the place of this one.';
    if (await confirm({ title: 'Record again?', message, action: 'Record again' })) await start();
  }

  if (recorder.live) return <LiveRecording live={recorder.live} recorder={recorder} />;

  const disabled = microphone.isDenied || isStarting;
  return (
    <View className="gap-2.5">
      {microphone.notice}
      {take || saved ? (
        <Card>
          {take?.uri && (
            <TakePlayer key={take.uri} uri={take.uri} durationSec={take.durationSec ?? 0} />
          )}
          {!take && saved && <IdeaMedia idea={saved} />}
          {recorder.note && (
            <Text role="status" variant="detail" color="soft">
              {recorder.note}
            </Text>
          )}
          <Button
            compact
            kind="secondary"
            icon="refresh"
            label="Retake"
            disabled={disabled}
            onPress={retake}
          />
        </Card>
      ) : (
        <Card className="items-center py-7">
          <Pressable
            role="button"
            aria-label="Record"
            disabled={disabled}
            onPress={start}
            className={`size-20 items-center justify-center rounded-full active:opacity-70 ${microphone.isDenied ? 'bg-well' : 'bg-alert'}`}
          >
            <Icon name="mic" size={36} color={microphone.isDenied ? 'edge' : 'on-alert'} />
          </Pressable>
          <Text color="soft" className="text-center">
            {microphone.isDenied ? 'Recording is off' : 'Tap to record, for up to 5 minutes'}
          </Text>
        </Card>
      )}
    </View>
  );
}
