import type { Connector } from '../../connector-schema';
import { telegram } from './telegram';
import { slack } from './slack';

export const messengerConnectors: Connector[] = [telegram, slack];
