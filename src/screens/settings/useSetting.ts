import { useStore } from 'zustand';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import type { Settings } from '../../storage/settings-store';

/** Like useState for one setting. A failed save is shown in a banner. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useRuntime();
  const runCommand = useCommandRunner();
  return [
    useStore(settings, (state) => state[name]),
    (value) => runCommand(() => settings.updateSettings({ [name]: value })),
  ];
}
