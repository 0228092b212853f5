const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const SECONDS = 0.95;
const ATTACK_SECONDS = 0.002;
const FADE_SECONDS = 0.15;
const PEAK = 0.9 * 0x7fff;

/** G6 then C7: a rising fourth, above most of the energy in voices and music. */
const STRIKES = [
  { at: 0, hertz: 1568 },
  { at: 0.19, hertz: 2093 },
];

/** The detuned twin makes the ring shimmer, and the inharmonic 2.76 makes it metal. */
const PARTIALS = [
  { ratio: 1, level: 1, decay: 5 },
  { ratio: 1.003, level: 0.3, decay: 4.5 },
  { ratio: 2, level: 0.3, decay: 9 },
  { ratio: 2.76, level: 0.25, decay: 15 },
  { ratio: 4.1, level: 0.12, decay: 32 },
];

function ring(hertz: number, age: number): number {
  if (age < 0) return 0;
  const tone = PARTIALS.reduce(
    (sum, { ratio, level, decay }) =>
      sum + level * Math.exp(-decay * age) * Math.sin(2 * Math.PI * hertz * ratio * age),
    0,
  );
  return tone * Math.min(1, age / ATTACK_SECONDS);
}

function wavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Mono
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

export function serviceBellWav(): Buffer {
  const samples = Array.from({ length: Math.floor(SAMPLE_RATE * SECONDS) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const fade = Math.min(1, (SECONDS - time) / FADE_SECONDS);
    return fade * STRIKES.reduce((sum, { at, hertz }) => sum + ring(hertz, time - at), 0);
  });
  const loudest = Math.max(...samples.map(Math.abs));
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round((sample / loudest) * PEAK), index * BYTES_PER_SAMPLE),
  );
  return Buffer.concat([wavHeader(data.length), data]);
}
