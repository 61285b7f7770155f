import type { Connector } from '../../connector-schema';

export const marketDataConnectors: Connector[] = [];
