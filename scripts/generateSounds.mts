import { writeFile } from "node:fs/promises";

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.8 * 0x7fff;
const WAV_HEADER_BYTES = 44;

/** Fades each tone in and out, since an abrupt edge is heard as a click. */
const FADE_SECONDS = 0.008;

interface Tone {
  frequencyHz: number;
  durationSeconds: number;
  /** The exponential decay of the amplitude per second; 0 holds it. */
  decayRate: number;
}

/** A rising two-note chime. */
const REQUEST_TONES: Tone[] = [
  { frequencyHz: 659, durationSeconds: 0.14, decayRate: 6 },
  { frequencyHz: 988, durationSeconds: 0.5, decayRate: 7 },
];

/** A high-low siren. */
const ALARM_TONES: Tone[] = [960, 720, 960, 720, 960, 720].map((frequencyHz) => ({
  frequencyHz,
  durationSeconds: 0.17,
  decayRate: 0,
}));

function synthesizeTone({ frequencyHz, durationSeconds, decayRate }: Tone): number[] {
  return Array.from({ length: durationSeconds * SAMPLE_RATE_HZ }, (_value, sampleIndex) => {
    const seconds = sampleIndex / SAMPLE_RATE_HZ;
    const fade = Math.min(1, seconds / FADE_SECONDS, (durationSeconds - seconds) / FADE_SECONDS);
    const amplitude = PEAK_AMPLITUDE * fade * Math.exp(-decayRate * seconds);
    return Math.round(amplitude * Math.sin(2 * Math.PI * frequencyHz * seconds));
  });
}

/** Encodes `samples` as 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE),
  );
  return wav;
}

await writeFile("assets/sounds/request.wav", encodeWav(REQUEST_TONES.flatMap(synthesizeTone)));
await writeFile("assets/sounds/alarm.wav", encodeWav(ALARM_TONES.flatMap(synthesizeTone)));
