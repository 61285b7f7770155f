import { useState, type JSX, type ReactNode } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { summarizeValue } from '../../components/values/value-editing';
import { evaluateWatch, type DebugVariable, type WatchResult } from '../../editor/debug-snapshot';
import { useTranslate } from '../../hooks/useTranslate';
import { getValueType } from '../../macro/values/conversion';
import type { DebugSnapshot } from './useDebugRun';
import { AddWatchSheet, VariableSheet } from './WatchSheets';

export function WatchPanel({ snapshot }: { snapshot: DebugSnapshot }): JSX.Element {
  const translate = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const [sources, setSources] = useState<string[]>([]);
  const [isAddingWatch, setIsAddingWatch] = useState(false);
  const [openName, setOpenName] = useState<string | null>(null);
  const openVariable = snapshot.variables.find(({ name }) => name === openName);

  function renderWatch(watch: WatchResult): JSX.Element {
    const { source } = watch;
    return (
      <WatchRow
        name={source}
        details={'error' in watch ? watch.error : translate('debugger.watch.kind')}
        value={'value' in watch ? summarizeValue(watch.value) : ''}
        action={
          <IconButton
            icon="x"
            iconSize={16}
            color="muted"
            label={translate('debugger.watch.remove', { source })}
            onPress={() => setSources(sources.filter((other) => other !== source))}
            className="-ml-3"
          />
        }
      />
    );
  }

  function renderVariable({ name, value, scope, isChanged }: DebugVariable): JSX.Element {
    const details = [
      translate(`valueType.${getValueType(value)}`),
      ...(scope === 'local' ? [] : [translate(`debugger.scope.${scope}`)]),
      ...(isChanged ? [translate('debugger.changed')] : []),
    ];
    return (
      <WatchRow
        name={name}
        details={details.join(' · ')}
        value={summarizeValue(value)}
        isChanged={isChanged}
        onPress={() => setOpenName(name)}
      />
    );
  }

  return (
    <View className={`shrink rounded-t-3xl bg-card ${isExpanded ? 'h-3/4' : 'h-[38%]'}`}>
      <View className="flex-row items-end pr-1">
        <Pressable
          role="button"
          aria-label={translate(isExpanded ? 'debugger.panel.collapse' : 'debugger.panel.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-14 flex-1 justify-center pl-4 pt-2 active:opacity-70"
        >
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {translate('debugger.variables')}
          </Text>
        </Pressable>
        <Button
          label={translate('debugger.watch.add')}
          variant="plain"
          onPress={() => setIsAddingWatch(true)}
        />
      </View>
      <View
        pointerEvents="none"
        className="absolute top-2 h-1 w-9 self-center rounded-full bg-faint"
      />
      <FlatList
        data={[
          ...sources.map((source) => evaluateWatch(snapshot.session, source)),
          ...snapshot.variables,
        ]}
        keyExtractor={(item) => ('source' in item ? `watch:${item.source}` : item.name)}
        renderItem={({ item }) => ('source' in item ? renderWatch(item) : renderVariable(item))}
        ListEmptyComponent={
          <Text color="muted" className="px-4 py-3">
            {translate('debugger.noVariables')}
          </Text>
        }
      />
      {isAddingWatch && (
        <AddWatchSheet
          onAdd={(source) => setSources([...new Set([...sources, source])])}
          onClose={() => setIsAddingWatch(false)}
        />
      )}
      {openVariable && (
        <VariableSheet
          variable={openVariable}
          snapshot={snapshot}
          onClose={() => setOpenName(null)}
        />
      )}
    </View>
  );
}

interface WatchRowProps {
  name: string;
  details: string;
  value: string;
  isChanged?: boolean;
  onPress?: () => void;
  action?: ReactNode;
}

function WatchRow({
  name,
  details,
  value,
  isChanged = false,
  onPress,
  action,
}: WatchRowProps): JSX.Element {
  return (
    <View className="flex-row items-center border-t border-border">
      <Pressable
        role={onPress && 'button'}
        onPress={onPress}
        className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2 active:bg-muted/10"
      >
        <View className="flex-1">
          <Text weight="mono" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {details}
          </Text>
        </View>
        <Text
          weight="mono"
          color={isChanged ? 'warning' : 'text'}
          numberOfLines={1}
          className="max-w-[50%]"
        >
          {value}
        </Text>
      </Pressable>
      {action}
    </View>
  );
}
