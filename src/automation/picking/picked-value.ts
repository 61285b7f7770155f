import type { Value } from '../../macro/values/value';
import { logWarning } from '../../runtime/run-alerts';
import { getBoundsSize } from '../../vision/drawings';
import { buildSelector } from '../selector-builder';
import { getNodeLabel } from '../ui-tree';
import type { PickerServices, ScreenCapture } from './screen-capture';
import { getOrigin, type PickKind, type Selection } from './selection';
import { ThumbnailStore } from './thumbnails';

/** Another app's text must not become a template, so it ends before the first `{{`. */
function getLiteralText(text: string): string {
  return text.split('{{')[0]!.trim();
}

/**
 * Returns the stored value of the parameter. captureScreen guarantees the tree for an element or a
 * text, and the screenshot for a colour or an image.
 */
export async function buildPickedValue(
  services: PickerServices,
  capture: ScreenCapture,
  kind: PickKind,
  selection: Selection,
): Promise<Value> {
  const { tree, screenshot, size } = capture;
  const { bounds, node } = selection;
  if (kind === 'text') {
    return getLiteralText(getNodeLabel(node!));
  }
  if (kind === 'color') {
    return services.vision.getPixelColor(screenshot!, getOrigin(bounds));
  }
  if (kind === 'image') {
    return (await services.vision.cropToInlineImage(screenshot!, bounds)) as Value;
  }
  const thumbnails = new ThumbnailStore(services);
  const thumbnailId = await thumbnails.saveThumbnail(capture, kind, selection);
  thumbnails.deleteUnusedThumbnails().catch(logWarning);
  if (kind === 'element') {
    return { ...buildSelector(tree!, node!), thumbnailId } as Value;
  }
  return {
    ...getOrigin(bounds),
    ...(kind === 'region' && getBoundsSize(bounds)),
    screenSize: { ...size },
    thumbnailId,
  };
}
