import type { Bounds } from '../../platform/automation';
import { DocumentCollection } from '../../storage/document-collection';
import type { InlineImage } from '../../vision/template-image';
import type { PickerServices, ScreenCapture } from './screen-capture';
import { expandBounds, PICK_SHAPES, type PickKind, type Selection } from './selection';
import { getElementRole, type ElementRole } from './selection-texts';

/** Shows what was picked. A step stores only its id, so no picture of a screen is exported. */
export interface Thumbnail {
  /** null for a protected screen. */
  image: InlineImage | null;
  /** The selection in the pixels of image. */
  bounds: Bounds;
  role?: ElementRole;
}

const MAX_SIDE_PIXELS = 640;
const POINT_MARGIN = { x: 360, y: 120 };
const OUTLINE_MARGIN = { x: 40, y: 32 };
/** A newer thumbnail may belong to a macro that is not saved yet. */
const MIN_RETENTION_MS = 24 * 60 * 60 * 1000;

export class ThumbnailStore {
  private readonly thumbnails: DocumentCollection<Thumbnail>;
  /** Separate, so that the clean-up does not load the images. */
  private readonly creationTimes: DocumentCollection<number>;

  constructor(private readonly services: PickerServices) {
    this.thumbnails = new DocumentCollection(services.platform.database, 'thumbnails');
    this.creationTimes = new DocumentCollection(services.platform.database, 'thumbnailTimes');
  }

  findThumbnail(thumbnailId: string): Promise<Thumbnail | null> {
    return this.thumbnails.findDocument(thumbnailId);
  }

  /** Returns the id of the new thumbnail. */
  async saveThumbnail(
    { screenshot }: ScreenCapture,
    kind: PickKind,
    { bounds, node }: Selection,
  ): Promise<string> {
    const { vision, platform, createId } = this.services;
    const margin = PICK_SHAPES[kind] === 'point' ? POINT_MARGIN : OUTLINE_MARGIN;
    const crop = screenshot ? expandBounds(bounds, margin, screenshot) : bounds;
    const image = screenshot && (await vision.cropToInlineImage(screenshot, crop, MAX_SIDE_PIXELS));
    const scale = image ? image.width / (crop.right - crop.left) : 1;
    const thumbnailId = createId();
    await platform.database.executeTransaction([
      ...this.creationTimes.buildSaveStatements(thumbnailId, platform.clock.getEpochMs()),
      ...this.thumbnails.buildSaveStatements(thumbnailId, {
        image,
        role: node && getElementRole(node),
        bounds: {
          left: (bounds.left - crop.left) * scale,
          top: (bounds.top - crop.top) * scale,
          right: (bounds.right - crop.left) * scale,
          bottom: (bounds.bottom - crop.top) * scale,
        },
      }),
    ]);
    return thumbnailId;
  }

  async deleteUnusedThumbnails(): Promise<void> {
    const { platform, macroRepository } = this.services;
    const oldIds = [...(await this.creationTimes.listDocuments())]
      .filter(([, createdAtMs]) => platform.clock.getEpochMs() - createdAtMs > MIN_RETENTION_MS)
      .map(([thumbnailId]) => thumbnailId);
    if (oldIds.length === 0) {
      return;
    }
    const macrosJson = JSON.stringify(await macroRepository.listMacros());
    const usedIds = new Set(
      [...macrosJson.matchAll(/"thumbnailId":"([^"]+)"/g)].map(([, thumbnailId]) => thumbnailId),
    );
    await platform.database.executeTransaction(
      oldIds
        .filter((thumbnailId) => !usedIds.has(thumbnailId))
        .flatMap((thumbnailId) => [
          this.thumbnails.buildDeleteStatement(thumbnailId),
          this.creationTimes.buildDeleteStatement(thumbnailId),
        ]),
    );
  }
}
