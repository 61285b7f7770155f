// What Kotlin starts, it must also end: otherwise a caller waits forever or Android keeps a callback.
import { appFiles, findProblems } from './kotlin-source';
import { findCaptures } from './project-files';

test.each([
  ['addObserver', 'removeObserver'],
  ['addReactInstanceEventListener', 'removeReactInstanceEventListener'],
  ['bindService', 'unbindService'],
  ['discoverServices', 'stopServiceDiscovery'],
  ['registerAudioDeviceCallback', 'unregisterAudioDeviceCallback'],
  ['registerDefaultNetworkCallback', 'unregisterNetworkCallback'],
  ['registerListener', 'unregisterListener'],
  ['registerNetworkCallback', 'unregisterNetworkCallback'],
  ['ContextCompat.registerReceiver', 'unregisterReceiver'],
  ['registerService', 'unregisterService'],
  ['registerTorchCallback', 'unregisterTorchCallback'],
  ['requestLocationUpdates', 'removeUpdates'],
])('a file that calls %s also calls %s', (startName, endName) => {
  const leakingFiles = appFiles.filter(
    ({ code }) => code.includes(`${startName}(`) && !code.includes(`${endName}(`),
  );

  expect(leakingFiles.map((file) => file.path)).toEqual([]);
});

test('every ModuleScope is closed', () => {
  const problems = findProblems(appFiles, ({ code }) =>
    findCaptures(code, /val (\w+) = ModuleScope\(/g).filter(
      (name) => !code.includes(`${name}.close()`),
    ),
  );

  expect(problems).toEqual([]);
});

test('every function that receives a promise uses it', () => {
  const problems = findProblems(appFiles, ({ code }) =>
    code
      .split(/\bfun /)
      .filter((body) => /promise: Promise\b/.test(body) && !/\bpromise\b(?!: )/.test(body))
      .map((body) => body.slice(0, body.indexOf('('))),
  );

  expect(problems).toEqual([]);
});

test('only ModuleScope.kt settles a promise, because it also rejects for an exception', () => {
  const problems = findProblems(
    appFiles,
    ({ code }) => code.match(/\bpromise\.(resolve|reject)\(/g) ?? [],
  );

  expect(problems).toEqual([]);
});

test('only WakeLocks.kt creates a partial wake lock, so that events cannot accumulate them', () => {
  const problems = findProblems(
    appFiles,
    ({ code }) => code.match(/newWakeLock\(PowerManager\.PARTIAL_WAKE_LOCK/g) ?? [],
  );

  expect(problems).toEqual([expect.stringContaining('WakeLocks.kt')]);
});

test('every WebViewClient handles the end of its renderer, which would otherwise end the app', () => {
  const crashingFiles = appFiles.filter(
    ({ code }) => code.includes('WebViewClient()') && !code.includes('fun onRenderProcessGone('),
  );

  expect(crashingFiles.map((file) => file.path)).toEqual([]);
});
