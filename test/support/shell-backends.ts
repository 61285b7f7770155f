/** Connects ADB on a test runtime, as a user does after running the command on a PC. */
export async function enableAdb({ runtime, platform }) {
  platform.simulatedShell.conditions.setState({ isUsbPortOpen: true });
  await runtime.shell.adb.setUpTransport('usb');
}

/** Opts in to root on a test runtime, and lets the root manager grant it. */
export async function enableRoot({ runtime, platform }) {
  platform.simulatedShell.conditions.setState({ rootAnswer: 'granted' });
  await runtime.shell.root.grantAccess();
}
