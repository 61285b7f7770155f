import { DEFAULT_MAX_ITEM_COUNT } from '../connector';
import type { ParamOptions } from '../connector-schema';

/** The parameter `maxItems` of a list that comes in one response of at most maxCount rows. */
export function defineItemLimit(
  maxCount: number,
  defaultCount = DEFAULT_MAX_ITEM_COUNT,
): ParamOptions {
  return { type: 'integer', min: 1, max: maxCount, default: defaultCount };
}
