import { CONNECTORS } from '../../integrations/catalog';
import type { ConnectionRecords } from '../../integrations/connection-store';
import {
  CONNECTOR_CATEGORIES,
  type CatalogConnector,
  type ConnectorCategory,
} from '../../integrations/connector';
import { getCategoryTitle, getOperationTitle } from '../../integrations/connector-texts';
import { translate } from '../../i18n/i18n';

export interface ConnectorListRow {
  connector: CatalogConnector;
  /** Set on the first row of a section. */
  heading?: string;
  isLast: boolean;
}

export function listOperationTitles(connector: CatalogConnector): string[] {
  return Object.keys(connector.operations).map(getOperationTitle);
}

function matchesQuery(connector: CatalogConnector, query: string): boolean {
  const { name, keywords, category } = connector;
  const text = [name, keywords, getCategoryTitle(category), ...listOperationTitles(connector)]
    .join(' ')
    .toLowerCase();
  return query.split(/\s+/).every((word) => text.includes(word));
}

/** Connected services come first, then those whose name matches the query, then each category. */
export function listConnectorRows(
  records: ConnectionRecords,
  searchText: string,
  selectedCategory: ConnectorCategory | undefined,
): ConnectorListRow[] {
  const query = searchText.trim().toLowerCase();
  const connectors = CONNECTORS.filter(
    (connector) =>
      connector.category === (selectedCategory ?? connector.category) &&
      (query === '' || matchesQuery(connector, query)),
  );
  const getSection = ({ id, name, category }: CatalogConnector): string => {
    if (records[id]) {
      return 'connected';
    }
    return query !== '' && name.toLowerCase().includes(query) ? 'bestMatches' : category;
  };
  const sections = [
    ['connected', translate('integrations.yourServices')],
    ['bestMatches', translate('integrations.bestMatches')],
    ...CONNECTOR_CATEGORIES.map((category) => [category, getCategoryTitle(category)]),
  ];
  return sections.flatMap(([section, heading]) =>
    connectors
      .filter((connector) => getSection(connector) === section)
      .map((connector, index, { length }) => ({
        connector,
        heading: index === 0 ? heading : undefined,
        isLast: index === length - 1,
      })),
  );
}
