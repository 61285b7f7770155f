import type { Bounds, Point } from './automation-tree';

/** Theme colours as `#RRGGBB`. */
export type PickerColors = Record<
  'card' | 'field' | 'text' | 'muted' | 'primary' | 'on-primary',
  string
>;

export type PickerCommand = 'capture' | 'resume' | 'parent' | 'adjust' | 'confirm' | 'cancel';

export interface PickerButton {
  command: PickerCommand;
  label: string;
  isPrimary: boolean;
}

/** Covers the screen below the bar and takes every touch. */
export interface PickerLayer {
  /** Freezes the picture. null leaves the live app visible. */
  imagePath: string | null;
  outline: Bounds | null;
  marker: Point | null;
  /** Draws a rectangle under a dragging finger. */
  isAreaDragged: boolean;
}

export interface PickerOverlayContent {
  title: string;
  message: string;
  cancelLabel: string;
  buttons: PickerButton[];
  colors: PickerColors;
  /** null lets the user operate the app around the bar. */
  layer: PickerLayer | null;
}

/** A tap has equal start and end. A rotation under a layer gives the command `resume`. */
export type PickerInput =
  { type: 'command'; command: PickerCommand } | { type: 'touch'; start: Point; end: Point };

/** The picker's draggable bar above other apps. It needs the bound accessibility service. */
export interface PickerOverlay {
  /** Shows content, which stays until the next call, and resolves with the user's next input. */
  requestInput(content: PickerOverlayContent): Promise<PickerInput>;
  /** A pending requestInput resolves with the command `cancel`. */
  hide(): Promise<void>;
}
