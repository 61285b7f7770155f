import { VirtualClock } from '../../dev/stand-ins/core/clocks';
import { createTestRuntime } from './test-runtime';

/** A test runtime with shortcuts to the simulated phone. hasRoot grants a privileged shell. */
export async function createDeviceTestRuntime({ hasRoot = false, hasManualClock = false } = {}) {
  const context = await createTestRuntime({ clock: new VirtualClock(!hasManualClock) });
  const { simulatedDevice: device, simulatedShell } = context.platform;
  if (hasRoot) {
    simulatedShell.conditions.setState({ rootAnswer: 'granted' });
    await context.runtime.shell.root.grantAccess();
  }
  return { ...context, device, getState: device.state.getState, setState: device.state.setState };
}
