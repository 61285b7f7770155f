import { createRoot } from 'react-dom/client';
import { UiProviders } from '../../src/components/UiProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import '../../src/theme/global.css';
import './fonts.css';
import './preview.css';

createRoot(document.getElementById('app')!).render(
  <UiProviders preference="system">
    <RootNavigator isSetupDone />
  </UiProviders>,
);
Object.assign(window, { tapwren: {} });
