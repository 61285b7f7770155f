const SAMPLE_RATE = 32_000;
const HEADER_LENGTH = 44;
/** Without a fade, each beep starts and ends with a click. */
const FADE_SAMPLE_COUNT = 160;

/** A mono 16-bit WAV file. */
export function encodeWav(samples: Int16Array): Uint8Array {
  const bytes = new Uint8Array(HEADER_LENGTH + samples.byteLength);
  const header = new DataView(bytes.buffer);
  bytes.set(
    Array.from('RIFF    WAVEfmt                     data', (character) => character.charCodeAt(0)),
  );
  header.setUint32(4, bytes.length - 8, true);
  header.setUint32(16, 16, true); // Length of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * 2, true); // Bytes per second
  header.setUint16(32, 2, true); // Bytes per sample
  header.setUint16(34, 16, true); // Bits per sample
  header.setUint32(40, samples.byteLength, true);
  bytes.set(new Uint8Array(samples.buffer), HEADER_LENGTH);
  return bytes;
}

/** beepCount sine beeps with a pause of 150 ms between them. */
export function synthesizeTone(
  frequency: number,
  durationSeconds: number,
  beepCount: number,
): Uint8Array {
  const beep = new Int16Array(Math.round(durationSeconds * SAMPLE_RATE)).map(
    (_sample, index, { length }) => {
      const gain = Math.min(1, index / FADE_SAMPLE_COUNT, (length - index) / FADE_SAMPLE_COUNT);
      return 26_000 * gain * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE);
    },
  );
  const period = beep.length + SAMPLE_RATE * 0.15;
  const samples = new Int16Array(period * (beepCount - 1) + beep.length);
  for (let index = 0; index < beepCount; index++) {
    samples.set(beep, index * period);
  }
  return encodeWav(samples);
}
