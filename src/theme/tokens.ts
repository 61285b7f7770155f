import type iconNodes from 'lucide-static/icon-nodes.json';
import tokens from './tokens.json';

export type ColorScheme = 'dark' | 'light';
export type ColorToken = keyof typeof tokens.dark;
export type TileColor = keyof typeof tokens.tiles;
/** Name of a Lucide icon, in kebab-case. */
export type IconName = keyof typeof iconNodes;

export const PALETTES: Record<ColorScheme, Record<ColorToken, string>> = {
  dark: tokens.dark,
  light: tokens.light,
};
export const TILE_COLORS: Record<TileColor, string> = tokens.tiles;

/** Style of anything that floats above a screen. */
export const FLOATING_SHADOW = { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)' };
