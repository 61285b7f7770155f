import type { Connector } from '../../connector-schema';
import { deepl } from './deepl';
import { googleTranslate } from './google-translate';
import { nominatim } from './nominatim';
import { openMeteo } from './open-meteo';
import { openWeatherMap } from './open-weather-map';

export const webDataConnectors: Connector[] = [
  deepl,
  googleTranslate,
  nominatim,
  openMeteo,
  openWeatherMap,
];
