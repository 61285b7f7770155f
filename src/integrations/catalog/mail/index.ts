import type { Connector } from '../../connector-schema';

export const mailConnectors: Connector[] = [];
