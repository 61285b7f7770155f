import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ActionMenu } from '../../components/ActionMenu';
import { Text } from '../../components/Text';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { BackendName } from '../../macro/run';
import { BackendOrderRow, type RowDrag } from './BackendOrderRow';
import { useBackendStates } from './useBackendStates';

/** The rows of a RowGroup with the backends by priority. Drag a row's handle, or tap the row for a menu. */
export function BackendOrderList(): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { settings } = useRuntime();
  const backendOrder = useStore(settings, (state) => state.backendOrder);
  const states = useBackendStates();
  const drag = useSharedValue<RowDrag | null>(null);
  const [menuName, setMenuName] = useState<BackendName | null>(null);
  const menuIndex = menuName ? backendOrder.indexOf(menuName) : -1;
  const nameInUse = backendOrder.find((name) => states[name] === 'ready');

  function moveBackend(sourceIndex: number, targetIndex: number): void {
    const reordered = [...backendOrder];
    reordered.splice(targetIndex, 0, ...reordered.splice(sourceIndex, 1));
    runCommand(() => settings.updateSettings({ backendOrder: reordered }));
    drag.set(null);
  }

  return (
    <View className="bg-field">
      <Text variant="caption" color="muted" className="bg-card px-3.5 pb-1 pt-3">
        {translate('setup.order.hint')}
      </Text>
      {backendOrder.map((name, index) => (
        <BackendOrderRow
          key={name}
          name={name}
          index={index}
          state={states[name]}
          isInUse={name === nameInUse}
          drag={drag}
          onMove={moveBackend}
          onPress={() => setMenuName(name)}
        />
      ))}
      <ActionMenu
        isOpen={menuName !== null}
        onClose={() => setMenuName(null)}
        title={menuName ? translate(`setup.${menuName}.title`) : ''}
        items={[
          {
            label: translate('setup.order.moveUp'),
            icon: 'arrow-up',
            isDisabled: menuIndex === 0,
            onPress: () => moveBackend(menuIndex, menuIndex - 1),
          },
          {
            label: translate('setup.order.moveDown'),
            icon: 'arrow-down',
            isDisabled: menuIndex === backendOrder.length - 1,
            onPress: () => moveBackend(menuIndex, menuIndex + 1),
          },
        ]}
      />
    </View>
  );
}
