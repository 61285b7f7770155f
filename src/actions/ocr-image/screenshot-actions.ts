import { waitForTarget } from '../../automation/element-search';
import { getVisibleBounds } from '../../automation/ui-tree';
import { translate } from '../../i18n/i18n';
import { getBoundsSize, drawCrop } from '../../vision/drawings';
import { selectArea } from '../../vision/image-reader';
import { defineAction, defineGroup } from '../define-action';
import { ELEMENT_PARAMS } from '../ui/shared-params';
import { DESTINATION_PARAMS, IMAGE_OUTPUT, REGION_PARAM } from './vision-params';

const takeScreenshot = defineAction({
  type: 'takeScreenshot',
  icon: 'fullscreen',
  params: { region: REGION_PARAM, ...DESTINATION_PARAMS },
  effects: ['screen', 'imageReader', 'imageWriter'],
  output: IMAGE_OUTPUT,
  suggestedNextTypes: ['recognizeImageText', 'compareImages', 'redactImageRegion'],
  example: {},
  getSentenceVariant: ({ outputPath }) => (outputPath ? 'file' : undefined),
  async executeStep({ region, ...destination }, { screen, imageReader, imageWriter, log }) {
    const screenshot = await screen.takeScreenshot();
    if (await imageReader.isBlackedOut(screenshot)) {
      log.addMessage(translate('vision.error.blackScreen'));
    }
    return imageWriter.saveDrawing(
      drawCrop(screenshot, selectArea(screenshot, region).bounds),
      destination,
    );
  },
});

const captureElementImage = defineAction({
  type: 'captureElementImage',
  icon: 'focus',
  params: { ...ELEMENT_PARAMS, ...DESTINATION_PARAMS },
  effects: ['screen', 'imageWriter'],
  output: IMAGE_OUTPUT,
  suggestedNextTypes: ['recognizeImageText', 'scanBarcode'],
  example: { element: 'Profile photo' },
  async executeStep({ element, timeoutSeconds, ...destination }, { screen, imageWriter }) {
    const { tree, node } = await waitForTarget(screen, element, {
      timeoutSeconds,
      isReadOnly: true,
    });
    const bounds = getVisibleBounds(tree, node);
    const region = {
      x: bounds.left,
      y: bounds.top,
      ...getBoundsSize(bounds),
      screenSize: tree.screenSize,
    };
    const screenshot = await screen.takeScreenshot();
    return imageWriter.saveDrawing(
      drawCrop(screenshot, selectArea(screenshot, region).bounds),
      destination,
    );
  },
});

export const screenshotActions = defineGroup('ui', 'screenReading', [
  takeScreenshot,
  captureElementImage,
]);
