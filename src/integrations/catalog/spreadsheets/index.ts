import type { Connector } from '../../connector-schema';
import { googleSheets } from './google-sheets';

export const spreadsheetConnectors: Connector[] = [googleSheets];
