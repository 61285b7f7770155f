import type { RandomSource } from '../../platform/core';

const MAX_BUFFERED_BYTE_COUNT = 16_384;
const SAMPLE_RANGE = 2 ** 53;

/** Returns a function that draws a uniform integer below its bound, which is at most 2^53. */
export function createIntegerSampler(random: RandomSource): (bound: number) => number {
  let buffer: DataView = new DataView(new ArrayBuffer(0));
  let offset = 0;

  function drawSample(): number {
    if (offset === buffer.byteLength) {
      // Each refill crosses to native code, so the buffer grows with demand.
      const bytes = random.getRandomBytes(
        Math.min(MAX_BUFFERED_BYTE_COUNT, buffer.byteLength * 2 + 8),
      );
      buffer = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
      offset = 0;
    }
    offset += 8;
    return (buffer.getUint32(offset - 8) >>> 11) * 2 ** 32 + buffer.getUint32(offset - 4);
  }

  return (bound) => {
    const unbiasedRange = SAMPLE_RANGE - (SAMPLE_RANGE % bound);
    let sample = drawSample();
    while (sample >= unbiasedRange) {
      sample = drawSample();
    }
    return sample % bound;
  };
}

/** Returns count items from distinct positions, in random order. */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  random: RandomSource,
): Item[] {
  const drawInteger = createIntegerSampler(random);
  const pool = [...items];
  for (let index = 0; index < count; index++) {
    const otherIndex = index + drawInteger(pool.length - index);
    [pool[index], pool[otherIndex]] = [pool[otherIndex]!, pool[index]!];
  }
  return pool.slice(0, count);
}
