import { sumBy } from 'es-toolkit';
import type { OpenMicrophone } from '../services/recording';

export async function allowPlayback(): Promise<void> {}

function askBeforeLeaving(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** Not expo-audio's web recorder, which drops the take when the microphone goes away. */
export async function openMicrophone(onInterrupted: () => void): Promise<OpenMicrophone> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const mimeType = MediaRecorder.isTypeSupported('audio/webm') ? 'audio/webm' : undefined;
  const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: 64_000 });
  const take = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.onstop = onInterrupted;

  const audio = new AudioContext();
  const analyser = audio.createAnalyser();
  audio.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  let earlierMs = 0;
  let runningSince: number | null = performance.now();
  const elapsedMs = (): number =>
    earlierMs + (runningSince === null ? 0 : performance.now() - runningSince);
  recorder.start();
  window.addEventListener('beforeunload', askBeforeLeaving);

  return {
    pause() {
      earlierMs = elapsedMs();
      runningSince = null;
      recorder.pause();
    },
    resume() {
      runningSince = performance.now();
      recorder.resume();
    },
    read() {
      analyser.getFloatTimeDomainData(samples);
      const power = sumBy([...samples], (sample) => sample ** 2) / samples.length;
      const isRecording = recorder.state === 'recording';
      return { isRecording, elapsedMs: elapsedMs(), decibels: 10 * Math.log10(power) };
    },
    async stop() {
      window.removeEventListener('beforeunload', askBeforeLeaving);
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      void audio.close();
      return new Uint8Array(await (await take).arrayBuffer());
    },
  };
}
