import type { Connector } from '../../connector-schema';

export const trackerConnectors: Connector[] = [];
