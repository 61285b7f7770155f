import type { Connector } from '../../connector-schema';

export const calendarConnectors: Connector[] = [];
