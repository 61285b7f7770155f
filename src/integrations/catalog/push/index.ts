import type { Connector } from '../../connector-schema';
import { gotify } from './gotify';
import { ntfy } from './ntfy';
import { pushbullet } from './pushbullet';
import { pushover } from './pushover';

export const pushConnectors: Connector[] = [gotify, ntfy, pushbullet, pushover];
