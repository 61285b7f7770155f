import type { Connector } from '../../connector-schema';

export const cloudStorageConnectors: Connector[] = [];
