import type { Connector } from '../../connector-schema';

export const noteConnectors: Connector[] = [];
