import type { Connector } from '../../connector-schema';

export const smartHomeConnectors: Connector[] = [];
