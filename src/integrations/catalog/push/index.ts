import type { Connector } from '../../connector-schema';

export const pushConnectors: Connector[] = [];
