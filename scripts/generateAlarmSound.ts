/**
 * Writes assets/sounds/alarm.wav: a five-note figure of struck, decaying tones. Official attention signals are
 * sustained chords, sweeps or evenly spaced pulses, and imitating them is unlawful in several countries.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(__dirname, '../assets/sounds/alarm.wav');

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_SAMPLE_VALUE = 0.95 * 0x7fff;

// Phone speakers are loudest between 1 and 4 kHz, where these notes and their harmonics lie.
const NOTES = [
  { frequencyHz: 1175, durationSeconds: 0.16 },
  { frequencyHz: 740, durationSeconds: 0.16 },
  { frequencyHz: 1480, durationSeconds: 0.32 },
  { frequencyHz: 1175, durationSeconds: 0.16 },
  { frequencyHz: 1760, durationSeconds: 0.56 },
];
const HARMONIC_AMPLITUDES = [1, 0.5, 0.3];
const FADE_SECONDS = 0.006;
const DECAY_PER_SECOND = 2.5;
const PAUSE_SECONDS = 0.24;
// iOS plays the default sound instead of one that lasts 30 s or more.
const REPETITION_COUNT = 5;

function synthesizeSamples(durationSeconds: number, getSample: (timeSeconds: number) => number): number[] {
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE_HZ);
  return Array.from({ length: sampleCount }, (_, index) => getSample(index / SAMPLE_RATE_HZ));
}

function synthesizeNote({ frequencyHz, durationSeconds }: (typeof NOTES)[number]): number[] {
  return synthesizeSamples(durationSeconds, (timeSeconds) => {
    const phase = 2 * Math.PI * frequencyHz * timeSeconds;
    const tone = HARMONIC_AMPLITUDES.reduce(
      (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase),
      0,
    );
    // An abrupt start or end would click.
    const fade = Math.min(1, timeSeconds / FADE_SECONDS, (durationSeconds - timeSeconds) / FADE_SECONDS);
    return tone * fade * Math.exp(-DECAY_PER_SECOND * timeSeconds);
  });
}

/** Encodes mono 16-bit PCM, normalized to `PEAK_SAMPLE_VALUE`. */
function encodeWav(samples: number[]): Buffer {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round((sample / peak) * PEAK_SAMPLE_VALUE), index * BYTES_PER_SAMPLE),
  );

  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // Channel count
  format.writeUInt32LE(SAMPLE_RATE_HZ, 4);
  format.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);

  const content = Buffer.concat([
    Buffer.from('WAVE'),
    encodeChunk('fmt ', format),
    encodeChunk('data', data),
  ]);
  return encodeChunk('RIFF', content);
}

function encodeChunk(chunkId: string, content: Buffer): Buffer {
  const byteCount = Buffer.alloc(4);
  byteCount.writeUInt32LE(content.length);
  return Buffer.concat([Buffer.from(chunkId), byteCount, content]);
}

const figure = [...NOTES.flatMap(synthesizeNote), ...synthesizeSamples(PAUSE_SECONDS, () => 0)];
writeFileSync(OUTPUT_PATH, encodeWav(Array.from({ length: REPETITION_COUNT }, () => figure).flat()));
