import type { Operation, ParamOptions } from '../../connector-schema';

export const CURRENCY: ParamOptions = { type: 'id', example: 'USD' };
export const STOCK: ParamOptions = { type: 'id', example: 'IBM' };
export const CRYPTO_PAIR: ParamOptions = { type: 'id', example: 'BTCUSDT' };
export const COIN_ID: ParamOptions = { type: 'id', example: 'bitcoin' };
export const DATE_RANGE: Operation['params'] = { start: 'date', end: 'date' };

/** The output of a candle whose open, high, low and close have the given paths. */
export function defineCandle(
  time: [string, string | number],
  [open, high, low, close]: [string, string, string, string],
): Operation['output'] {
  return { time, open: [open, 101.5], high: [high, 104], low: [low, 100.25], close: [close, 103] };
}

/** Each side is a list of entries that start with a price and an amount. */
export function defineOrderBook(bidsPath: string, asksPath: string): Operation['output'] {
  return {
    bestBid: [`${bidsPath}.0.0`, 102.5],
    bestAsk: [`${asksPath}.0.0`, 103],
    bids: [bidsPath, [['102.5', '4']]],
    asks: [asksPath, [['103', '2']]],
  };
}
