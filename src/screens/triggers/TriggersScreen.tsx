import type { JSX } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AsyncContent } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { RouteProps } from '../../navigation/route-types';
import { useMacroTriggers, type MacroTriggers } from './trigger-hooks';
import { TriggerCard } from './TriggerCard';

function TriggerList({ macro, triggers }: MacroTriggers): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { macroRepository, settings } = useRuntime();
  const runCommand = useCommandRunner();
  const isPaused = useStore(settings, (state) => state.areTriggersPaused);

  if (!macro) {
    return <EmptyState icon="zap-off" title={translate('macros.error.deleted')} />;
  }
  const addAction = {
    icon: 'plus' as const,
    label: translate('triggers.add'),
    onPress: () => navigation.navigate('TriggerPicker', { macroId: macro.id }),
  };
  if (triggers.length === 0) {
    return (
      <EmptyState
        icon="zap"
        title={translate('triggers.empty.title')}
        message={translate('triggers.empty.message')}
        action={addAction}
      />
    );
  }
  const notices = (
    <View className="gap-2.5">
      {!macro.enabled && (
        <Notice
          tone="warning"
          message={translate('triggers.macroOff')}
          action={{
            label: translate('triggers.turnOn'),
            onPress: () => runCommand(() => macroRepository.setEnabled(macro.id, true)),
          }}
        />
      )}
      {isPaused && (
        <Notice
          tone="warning"
          icon="pause"
          message={translate('triggers.skip.paused')}
          action={{
            label: translate('triggers.resume'),
            onPress: () => runCommand(() => settings.updateSettings({ areTriggersPaused: false })),
          }}
        />
      )}
    </View>
  );
  const canFire = macro.enabled && !isPaused;
  return (
    <ScreenList
      data={triggers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TriggerCard trigger={item} canFire={canFire} />}
      ListHeaderComponent={canFire ? null : notices}
      ListFooterComponent={<Button variant="soft" {...addAction} />}
    />
  );
}

export function TriggersScreen({ route }: RouteProps<'Triggers'>): JSX.Element {
  const translate = useTranslate();
  const state = useMacroTriggers(route.params.macroId);
  return (
    <Screen
      body="fixed"
      header={<Header title={translate('triggers.title')} subtitle={state.data?.macro?.name} />}
    >
      <AsyncContent state={state}>{(data) => <TriggerList {...data} />}</AsyncContent>
    </Screen>
  );
}
