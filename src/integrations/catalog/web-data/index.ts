import type { Connector } from '../../connector-schema';

export const webDataConnectors: Connector[] = [];
