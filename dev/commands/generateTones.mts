// Writes the files of assets/sounds. Run it with `npx tsx dev/commands/generateTones.mts`.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 30_000;
/** Without a fade, each beep starts and ends with a click. */
const FADE_DURATION_S = 0.008;
const PAUSE_DURATION_S = 0.04;

function synthesizeBeep(frequencyHz: number, durationS: number): number[] {
  const sampleCount = Math.round((durationS + PAUSE_DURATION_S) * SAMPLE_RATE_HZ);
  return Array.from({ length: sampleCount }, (_sample, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const edgeDistanceS = Math.max(0, Math.min(timeS, durationS - timeS));
    const gain = Math.min(1, edgeDistanceS / FADE_DURATION_S);
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin(2 * Math.PI * frequencyHz * timeS));
  });
}

function createChunk(id: string, content: Buffer): Buffer {
  const size = Buffer.alloc(4);
  size.writeUInt32LE(content.length);
  return Buffer.concat([Buffer.from(id), size, content]);
}

function encodeWav(samples: number[]): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // Channel count
  format.writeUInt32LE(SAMPLE_RATE_HZ, 4);
  format.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(8 * BYTES_PER_SAMPLE, 14);
  const data = Buffer.from(Int16Array.from(samples).buffer);
  return createChunk(
    'RIFF',
    Buffer.concat([Buffer.from('WAVE'), createChunk('fmt ', format), createChunk('data', data)])
  );
}

function writeTone(name: string, frequenciesHz: number[], beepDurationS: number): void {
  const samples = frequenciesHz.flatMap((frequencyHz) =>
    synthesizeBeep(frequencyHz, beepDurationS)
  );
  writeFileSync(new URL(`../../assets/sounds/${name}.wav`, import.meta.url), encodeWav(samples));
}

writeTone('warning', [2400, 1800, 2400, 1800], 0.16);
writeTone('confirmation', [1568, 2093], 0.09);
