import type { JSX } from 'react';
import { View } from 'react-native';
import { AsyncContent } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FirstLine } from '../../components/FirstLine';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { HealthProblem } from '../../triggers/trigger-health';
import { useRequestPermissions } from '../permissions/useRequestPermissions';
import { useTriggerOverview } from './trigger-hooks';

function ProblemCard({ title, message, macroNames, fix }: HealthProblem): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { triggers, platform } = useRuntime();
  const runCommand = useCommandRunner();
  const requestPermissions = useRequestPermissions();

  async function applyFix(): Promise<unknown> {
    switch (fix.type) {
      case 'permissions':
        return requestPermissions(fix.names);
      case 'trigger':
        return navigation.navigate('Triggers', { macroId: fix.macroId });
      case 'screenControl':
        return navigation.navigate('Setup');
      case 'locationSettings':
        return platform.apps.sendIntent({
          target: 'activity',
          action: 'android.settings.LOCATION_SOURCE_SETTINGS',
        });
      case 'vendorSettings':
        return platform.permissions.openAppSettings();
      case 'retry':
        return triggers.service.refresh();
    }
  }

  return (
    <Card className="gap-3">
      <View accessible className="flex-row gap-3">
        <FirstLine>
          <Icon name="triangle-exclamation-point" color="warning" size={20} />
        </FirstLine>
        <View className="flex-1 gap-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {translate('triggers.health.affects', { names: macroNames.join(', ') })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {fix.type === 'vendorSettings' && (
          <Button
            variant="plain"
            label={translate('common.done')}
            onPress={() => runCommand(() => triggers.health.dismissVendorNotice())}
          />
        )}
        <Button
          variant="soft"
          label={translate(`triggers.health.fix.${fix.type}`)}
          onPress={() => runCommand(applyFix)}
          className="grow"
        />
      </View>
    </Card>
  );
}

export function TriggerHealthScreen(): JSX.Element {
  const translate = useTranslate();
  const overview = useTriggerOverview();
  return (
    <Screen body="fixed" header={<Header title={translate('triggers.health.title')} />}>
      <AsyncContent state={overview}>
        {({ problems }) =>
          problems.length > 0 ? (
            <ScreenList
              data={problems}
              keyExtractor={({ title }, index) => `${index}:${title}`}
              renderItem={({ item }) => <ProblemCard {...item} />}
            />
          ) : (
            <EmptyState
              icon="circle-check"
              tone="success"
              title={translate('triggers.health.fine')}
              message={translate('triggers.health.fineHint')}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}
