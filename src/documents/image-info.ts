import { UserError } from '../i18n/user-error';

export interface ImageInfo {
  format: 'png' | 'jpeg';
  /** As stored, before rotationDegrees is applied. */
  width: number;
  height: number;
  /** The clockwise rotation that makes a camera's photo upright. */
  rotationDegrees: number;
}

const EXIF_MARKER = 0xffe1;
const ORIENTATION_TAG = 0x0112;
const ROTATIONS_BY_ORIENTATION: Record<number, number> = { 3: 180, 6: 90, 8: 270 };
/** Baseline, extended and progressive start-of-frame markers. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

function readExifRotation(view: DataView, tiffOffset: number): number {
  const isLittleEndian = view.getUint16(tiffOffset) === 0x4949;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  for (let index = 0; index < view.getUint16(directoryOffset, isLittleEndian); index++) {
    const entryOffset = directoryOffset + 2 + index * 12;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return ROTATIONS_BY_ORIENTATION[view.getUint16(entryOffset + 8, isLittleEndian)] ?? 0;
    }
  }
  return 0;
}

function readJpegInfo(view: DataView): ImageInfo {
  let rotationDegrees = 0;
  let offset = 2;
  while (!FRAME_MARKERS.includes(view.getUint16(offset))) {
    const isExif =
      view.getUint16(offset) === EXIF_MARKER && view.getUint32(offset + 4) === 0x45786966;
    rotationDegrees = isExif ? readExifRotation(view, offset + 10) : rotationDegrees;
    offset += 2 + view.getUint16(offset + 2);
  }
  const [height, width] = [view.getUint16(offset + 5), view.getUint16(offset + 7)];
  return { format: 'jpeg', width, height, rotationDegrees };
}

/** Reads the header of a PNG or JPEG image. path names it in the error. */
export function readImageInfo(bytes: Uint8Array, path: string): ImageInfo {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const error = new UserError('documents.error.notImage', { path });
  try {
    if (view.getUint32(0) === 0x89504e47) {
      const [width, height] = [view.getUint32(16), view.getUint32(20)];
      return { format: 'png', width, height, rotationDegrees: 0 };
    }
    if (view.getUint16(0) === 0xffd8) {
      return readJpegInfo(view);
    }
  } catch {
    throw error;
  }
  throw error;
}

export function getUprightSize({ width, height, rotationDegrees }: ImageInfo): [number, number] {
  return rotationDegrees % 180 === 0 ? [width, height] : [height, width];
}
