import type { Connector } from '../../connector-schema';
import { adafruitIo } from './adafruit-io';
import { govee } from './govee';
import { homeAssistant } from './home-assistant';
import { ifttt } from './ifttt';
import { kodi } from './kodi';
import { lifx } from './lifx';
import { nanoleaf } from './nanoleaf';
import { netatmo } from './netatmo';
import { nukiBridge } from './nuki-bridge';
import { openhab } from './openhab';
import { philipsHue } from './philips-hue';
import { sensibo } from './sensibo';
import { shelly } from './shelly';
import { smartThings } from './smart-things';
import { switchBot } from './switch-bot';
import { tasmota } from './tasmota';
import { tuya } from './tuya';
import { wled } from './wled';
import { yandexSmartHome } from './yandex-smart-home';

export const smartHomeConnectors: Connector[] = [
  adafruitIo,
  govee,
  homeAssistant,
  ifttt,
  kodi,
  lifx,
  nanoleaf,
  netatmo,
  nukiBridge,
  openhab,
  philipsHue,
  sensibo,
  shelly,
  smartThings,
  switchBot,
  tasmota,
  tuya,
  wled,
  yandexSmartHome,
];
