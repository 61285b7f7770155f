import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { createRuntime } from '../../src/runtime/create-runtime';
import { createStandInPlatform } from '../stand-ins/create-stand-in-platform';
import { createBrowserSharing } from './browser-sharing';
import { createBrowserEnvironment } from './create-browser-environment';
import { reportFontScale } from './report-font-scale';
import { exposeTestHooks } from './test-hooks';
import { Workbench } from './Workbench';
import './fonts.css';
import './preview.css';

// The options are removed from the address, which the app reads as a link.
const options = new URLSearchParams(location.search);
history.replaceState(null, '', location.pathname);
const isAppOnly = options.get('appOnly') === 'true';
document.documentElement.classList.toggle('app-only', isAppOnly);
reportFontScale(Number(options.get('fontScale') ?? 1));

const environment = await createBrowserEnvironment();
const standIns = createStandInPlatform(environment);
const platform = { ...standIns, ...createBrowserSharing(standIns) };
const runtime = await createRuntime(platform);
if (options.get('skipSetup') === 'true') {
  environment.conditions.setState({ defaultPermissionStatus: 'granted' });
  await runtime.settings.updateSettings({ isSetupDone: true });
}

const previewProps = { runtime, platform, environment };
navigationRef.addListener('ready', () => exposeTestHooks(previewProps));
// The error boundary hides rendering errors from the page, and so from browser tests.
createRoot(document.getElementById('app')!, {
  onCaughtError: (error) => reportError(error),
}).render(<App runtime={runtime} />);
if (!isAppOnly) {
  createRoot(document.getElementById('workbench')!).render(<Workbench {...previewProps} />);
}
