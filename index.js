import './src/native/polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createAndroidPlatform } from './src/native/android-platform';
import { archiveDatabase } from './src/native/core/android-database';
import { RUNTIME_TASK_NAME, runRuntimeTask } from './src/native/core/android-foreground-service';
import { createRuntimeLoader } from './src/runtime/runtime-loader';

// The runtime starts with the bundle, because a trigger can load it without any activity.
const runtimeLoader = createRuntimeLoader(createAndroidPlatform(), archiveDatabase);

AppRegistry.registerHeadlessTask(RUNTIME_TASK_NAME, () => runRuntimeTask);
AppRegistry.registerComponent(appName, () => {
  // Required here, so that a background start evaluates no screen.
  const { App } = require('./App');
  const { StartupGate } = require('./src/screens/startup/StartupGate');
  return () =>
    createElement(StartupGate, { runtimeLoader }, (runtime) => createElement(App, { runtime }));
});
