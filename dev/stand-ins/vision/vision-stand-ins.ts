import type { Screenshot } from '../../../src/platform/automation';
import type { VisionPlatform } from '../../../src/platform/vision';
import type { AutomationStandIns } from '../automation/automation-stand-ins';
import type { StandInEnvironment } from '../environment';

export interface VisionStandIns extends VisionPlatform {
  simulatedDisplay: {
    /** Replaces the simulated phone's picture in screenshots. */
    svgSource: () => string;
    /** Makes every screenshot this file, and gives the phone its size. */
    showImageFile(path: string): Promise<void>;
  };
}

export function createVisionStandIns(
  { host }: StandInEnvironment,
  { simulatedPhone }: Pick<AutomationStandIns, 'simulatedPhone'>,
): VisionStandIns {
  let last: { svg: string; screenshot: Screenshot } | undefined;
  const simulatedDisplay: VisionStandIns['simulatedDisplay'] = {
    svgSource: () => simulatedPhone.renderSvg(),
    async showImageFile(path) {
      const { width, height } = await host.images.readInfo(path);
      simulatedPhone.state.setState({ screenSize: { width, height } });
      simulatedPhone.screenshotSource = async () => ({ path, width, height });
    },
  };
  simulatedPhone.screenshotSource = async () => {
    const svg = simulatedDisplay.svgSource();
    if (last?.svg !== svg) {
      const path = await host.fileSystem.createTemporaryPath('.png');
      last = { svg, screenshot: await host.svgRenderer.writeScreenshot(svg, path) };
    }
    return last.screenshot;
  };
  return { images: host.images, textRecognizer: host.textRecognizer, simulatedDisplay };
}
