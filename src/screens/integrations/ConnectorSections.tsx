import type { JSX } from 'react';
import { Linking, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';
import type { ConnectionRecord } from '../../integrations/connection-store';
import type { CatalogConnector } from '../../integrations/connector';
import { getCategoryTitle } from '../../integrations/connector-texts';
import { parseUrl } from '../../network/url';
import type { IconName } from '../../theme/tokens';
import { BrandTile } from '../../components/BrandTile';
import { ConnectionBadge } from './ConnectionBadge';
import { listOperationTitles } from './connector-list';

export function ConnectorCard({
  connector,
  record,
}: {
  connector: CatalogConnector;
  record?: ConnectionRecord;
}): JSX.Element {
  const isStacked = useIsLargeText();
  const badge = <ConnectionBadge connector={connector} record={record} />;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <BrandTile connectorId={connector.id} size="large" />
        <View className="flex-1">
          <Text variant="title">{connector.name}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {record?.accountName ?? getCategoryTitle(connector.category)}
          </Text>
          {isStacked && badge}
        </View>
        {!isStacked && <View>{badge}</View>}
      </View>
    </Card>
  );
}

export function LinkRow({
  title,
  url,
  icon,
}: {
  title: string;
  url: string;
  icon: IconName;
}): JSX.Element {
  const runCommand = useCommandRunner();
  return (
    <ListRow
      role="link"
      icon={icon}
      title={title}
      titleColor="link"
      trailing={<Icon name="external-link" color="faint" size={17} />}
      onPress={() => runCommand(() => Linking.openURL(url))}
    >
      <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {parseUrl(url).host}
      </Text>
    </ListRow>
  );
}

export function OperationsSection({ connector }: { connector: CatalogConnector }): JSX.Element {
  const translate = useTranslate();
  return (
    <>
      <SectionHeading title={translate('integrations.operations')} />
      <RowGroup>
        <RowContent>
          <View className="flex-row flex-wrap gap-2">
            {listOperationTitles(connector).map((title) => (
              <Badge key={title} label={title} tone="info" hasDot={false} />
            ))}
          </View>
          <Text variant="caption" color="muted" className="mt-2.5">
            {translate('integrations.operationsHint', { service: connector.name })}
          </Text>
        </RowContent>
        <LinkRow
          icon="book-open"
          title={translate('integrations.documentation')}
          url={connector.docsUrl}
        />
      </RowGroup>
    </>
  );
}
