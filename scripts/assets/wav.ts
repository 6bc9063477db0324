/** Ample for tones up to 3 kHz, at a quarter of the usual size. */
export const SAMPLE_RATE_HZ = 11_025;

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

/** Samples from −1 to 1 as mono 16-bit PCM, which both systems take as a notification's sound. */
export function wavOf(samples: number[]): Buffer {
  const file = Buffer.alloc(HEADER_BYTES + samples.length * SAMPLE_BYTES);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // length of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * SAMPLE_BYTES, 28);
  file.writeUInt16LE(SAMPLE_BYTES, 32);
  file.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - HEADER_BYTES, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(Math.round(sample * 0x7fff), HEADER_BYTES + index * SAMPLE_BYTES);
  });
  return file;
}
