import { CONNECTOR_CATEGORIES, type CatalogConnector, type ConnectorCategory } from '../connector';
import type { Connector } from '../connector-schema';
import { calendarConnectors } from './calendar';
import { cloudStorageConnectors } from './cloud-storage';
import { mailConnectors } from './mail';
import { marketDataConnectors } from './market-data';
import { messengerConnectors } from './messengers';
import { noteConnectors } from './notes';
import { pushConnectors } from './push';
import { smartHomeConnectors } from './smart-home';
import { spreadsheetConnectors } from './spreadsheets';
import { trackerConnectors } from './trackers';
import { webDataConnectors } from './web-data';

const CONNECTORS_BY_CATEGORY: Record<ConnectorCategory, Connector[]> = {
  messengers: messengerConnectors,
  mail: mailConnectors,
  spreadsheets: spreadsheetConnectors,
  trackers: trackerConnectors,
  cloudStorage: cloudStorageConnectors,
  smartHome: smartHomeConnectors,
  marketData: marketDataConnectors,
  notes: noteConnectors,
  calendar: calendarConnectors,
  push: pushConnectors,
  webData: webDataConnectors,
};

/**
 * Read this only inside functions. Metro evaluates an imported module on first use, so a start that
 * needs no connector then loads none.
 */
export const CONNECTORS: CatalogConnector[] = CONNECTOR_CATEGORIES.flatMap((category) =>
  CONNECTORS_BY_CATEGORY[category].map((connector) => ({ ...connector, category })),
);

export function findConnector(connectorId: string | undefined): CatalogConnector | undefined {
  return CONNECTORS.find(({ id }) => id === connectorId);
}
