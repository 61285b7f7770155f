import type { Connector } from '../../connector-schema';
import { alphaVantage } from './alpha-vantage';
import { binance } from './binance';
import { bybit } from './bybit';
import { cbr } from './cbr';
import { coinGecko } from './coin-gecko';
import { coinMarketCap } from './coin-market-cap';
import { coinbase } from './coinbase';
import { ecb } from './ecb';
import { finnhub } from './finnhub';
import { frankfurter } from './frankfurter';
import { fred } from './fred';
import { kraken } from './kraken';
import { massive } from './massive';
import { monobank } from './monobank';
import { nbp } from './nbp';
import { nbu } from './nbu';
import { openExchangeRates } from './open-exchange-rates';
import { twelveData } from './twelve-data';
import { whitebit } from './whitebit';

export const marketDataConnectors: Connector[] = [
  alphaVantage,
  binance,
  bybit,
  cbr,
  coinGecko,
  coinMarketCap,
  coinbase,
  ecb,
  finnhub,
  frankfurter,
  fred,
  kraken,
  massive,
  monobank,
  nbp,
  nbu,
  openExchangeRates,
  twelveData,
  whitebit,
];
