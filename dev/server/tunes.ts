const SAMPLE_RATE = 16_000;
const SAMPLES_PER_BEAT = 10_000;
const FADE_SAMPLES = 800;
const PEAK_AMPLITUDE = 5_000;
/** Relative amplitudes of the first harmonics, which sound like a soft organ stop. */
const HARMONICS = [1, 0.5, 0.2, 0.1];
/** MIDI numbers of the bass note under each pitch class of C major: the root of I, IV or V. */
const BASS_NOTES: Record<number, number> = { 0: 48, 2: 43, 4: 48, 5: 41, 7: 48, 9: 41, 11: 43 };

/** Each tune is four lines of MIDI note numbers in C major. */
export const TUNES = {
  'common-meter': [
    [60, 64, 65, 67, 69, 67, 65, 64],
    [67, 72, 71, 69, 65, 62],
    [64, 67, 69, 72, 71, 69, 65, 67],
    [69, 67, 64, 65, 62, 60],
  ],
  'long-meter': [
    [67, 64, 67, 72, 69, 65, 69, 67],
    [64, 65, 67, 69, 67, 64, 60, 62],
    [62, 64, 67, 69, 72, 74, 72, 71],
    [72, 69, 67, 65, 64, 65, 62, 60],
  ],
  'short-meter': [
    [64, 62, 60, 65, 69, 67],
    [67, 69, 72, 67, 64, 62],
    [64, 65, 69, 67, 72, 71, 69, 67],
    [65, 64, 69, 67, 59, 60],
  ],
};

export type TuneName = keyof typeof TUNES;

function synthesizeSample(midiNote: number, sampleIndex: number): number {
  const frequency = 440 * 2 ** ((midiNote - 69) / 12);
  const phase = (2 * Math.PI * frequency * sampleIndex) / SAMPLE_RATE;
  return HARMONICS.reduce((sum, level, index) => sum + level * Math.sin(phase * (index + 1)), 0);
}

function synthesizeNote(midiNote: number, beatCount: number): number[] {
  const length = beatCount * SAMPLES_PER_BEAT;
  const bassNote = BASS_NOTES[midiNote % 12] ?? midiNote;
  return Array.from({ length }, (_, index) => {
    const envelope = Math.min(1, index / FADE_SAMPLES, (length - index) / FADE_SAMPLES);
    const sample = synthesizeSample(midiNote, index) + synthesizeSample(bassNote, index) / 2;
    return PEAK_AMPLITUDE * envelope * sample;
  });
}

/** Returns the RIFF header of 16-bit mono PCM data. */
function createWavHeader(dataByteLength: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk length
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(dataByteLength, 40);
  return header;
}

/** Returns a WAV file of the tune, with the last note of each line held for three beats. */
export function createTuneWav(name: TuneName): Buffer {
  const samples = TUNES[name].flatMap((line) =>
    line.flatMap((midiNote, index) => synthesizeNote(midiNote, index === line.length - 1 ? 3 : 1))
  );
  const data = Buffer.from(Int16Array.from(samples).buffer);
  return Buffer.concat([createWavHeader(data.byteLength), data]);
}
