import type { ComponentType, JSX } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PreviewProps } from './preview-props';

/** The same breakpoint as in preview.css. */
const MAX_PHONE_WIDTH = 500;

type ComponentModule = Record<string, ComponentType<PreviewProps>>;

const PHONE_MODULES = import.meta.glob<ComponentModule>('./phone/SimulatedPhoneView.tsx', {
  eager: true,
});
const PANEL_MODULES = import.meta.glob<ComponentModule>('./panels/*Panel.tsx', { eager: true });

/** Renders the export of each module that has its file's name. */
function renderModules(
  modules: Record<string, ComponentModule>,
  props: PreviewProps,
): JSX.Element[] {
  return Object.entries(modules).map(([path, module]) => {
    const exportName = path.slice(path.lastIndexOf('/') + 1, -'.tsx'.length);
    const Component = module[exportName];
    if (!Component) {
      throw new Error(`${path} must export a component named ${exportName}.`);
    }
    return <Component key={path} {...props} />;
  });
}

/** The simulated phone and the control panels beside the app. */
export function Workbench(props: PreviewProps): JSX.Element | null {
  if (useWindowDimensions().width <= MAX_PHONE_WIDTH) {
    return null;
  }
  return (
    <>
      {renderModules(PHONE_MODULES, props)}
      <div className="panels">{renderModules(PANEL_MODULES, props)}</div>
    </>
  );
}
