import { useCallback, useState, type JSX } from 'react';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Notice, type NoticeProps } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useSnackbar } from '../../components/Snackbar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import {
  describeConnectionFailure,
  listDependentMacros,
  testConnection,
} from '../../integrations/connect-service';
import type { ConnectionRecord } from '../../integrations/connection-store';
import { getFields, needsConnection, type CatalogConnector } from '../../integrations/connector';
import { ConnectorCard, OperationsSection } from './ConnectorSections';

const MAX_LISTED_MACRO_COUNT = 8;

export interface ConnectionOverviewProps {
  connector: CatalogConnector;
  record: ConnectionRecord | undefined;
  onEdit(): void;
}

export function ConnectionOverview({
  connector,
  record,
  onEdit,
}: ConnectionOverviewProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const runCommand = useCommandRunner();
  const { integrations, macroRepository } = useRuntime();
  const [isTesting, setIsTesting] = useState(false);
  const [testResult, setTestResult] = useState<NoticeProps>();
  const loadMacros = useCallback(
    async () => listDependentMacros(await macroRepository.listMacros(), connector.id),
    [macroRepository, connector],
  );
  const { data: macros = [] } = useAsyncData(loadMacros, macroRepository.subscribeToChanges);
  const service = connector.name;
  const isExpired = record?.status === 'expired';

  async function runTest(): Promise<void> {
    setIsTesting(true);
    setTestResult(undefined);
    try {
      await testConnection(await integrations.openSession(connector));
      setTestResult({
        tone: 'success',
        message: translate('integrations.testPassed', { service }),
      });
    } catch (error) {
      setTestResult({ tone: 'danger', message: describeConnectionFailure(connector, error) });
    }
    setIsTesting(false);
  }

  async function disconnectService(): Promise<void> {
    const names = (await loadMacros()).map(({ name }) => `• ${name}`);
    const hiddenCount = names.length - MAX_LISTED_MACRO_COUNT;
    const lines = [
      translate('integrations.disconnectMessage'),
      ...(names.length > 0
        ? ['', translate('integrations.affectedMacros', { count: names.length })]
        : []),
      ...names.slice(0, MAX_LISTED_MACRO_COUNT),
      ...(hiddenCount > 0 ? [translate('integrations.moreMacros', { count: hiddenCount })] : []),
    ];
    const isConfirmed = await confirm({
      title: translate('integrations.disconnectTitle', { service }),
      message: lines.join('\n'),
      confirmLabel: translate('integrations.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await integrations.connections.deleteConnection(connector.id);
      showSnackbar({ message: translate('integrations.disconnected', { service }) });
      navigation.goBack();
    }
  }

  const footer = isExpired ? (
    <Button
      label={translate('integrations.reconnect')}
      icon="plug"
      onPress={onEdit}
      className="flex-1"
    />
  ) : (
    connector.test && (
      <Button
        variant="soft"
        icon="activity"
        label={translate('integrations.test')}
        isBusy={isTesting}
        onPress={runTest}
        className="flex-1"
      />
    )
  );

  return (
    <Screen header={<Header title={translate('integrations.title')} />} footer={footer}>
      <ConnectorCard connector={connector} record={record} />
      {testResult && <Notice {...testResult} />}
      {isExpired && !testResult && (
        <Notice tone="warning" message={translate('integrations.expiredMessage', { service })} />
      )}
      {!record && !needsConnection(connector) && (
        <Notice message={translate('integrations.readyMessage', { service })} />
      )}
      {record && !connector.test && (
        <Notice message={translate('integrations.noTest', { service })} />
      )}
      <OperationsSection connector={connector} />
      {macros.length > 0 && (
        <>
          <SectionHeading title={translate('integrations.usedIn')} />
          <RowGroup>
            {macros.map(({ id, name }) => (
              <ListRow
                key={id}
                icon="workflow"
                title={name}
                onPress={() => navigation.navigate('Editor', { macroId: id })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {Object.keys(getFields(connector)).length > 0 && (
        <>
          <SectionHeading title={translate('integrations.connection')} />
          <RowGroup>
            <ListRow icon="key-round" title={translate('integrations.edit')} onPress={onEdit} />
            {record && (
              <ListRow
                icon="unplug"
                title={translate('integrations.disconnect')}
                titleColor="danger"
                hasChevron={false}
                onPress={() => runCommand(disconnectService)}
              />
            )}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
