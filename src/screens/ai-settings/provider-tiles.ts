import type { ProviderId } from '../../ai/provider-settings';
import type { IconName, TileColor } from '../../theme/tokens';

export const PROVIDER_TILES: Record<ProviderId, { icon: IconName; tileColor: TileColor }> = {
  openai: { icon: 'hexagon', tileColor: 'green' },
  anthropic: { icon: 'asterisk', tileColor: 'orange' },
  gemini: { icon: 'sparkle', tileColor: 'blue' },
  local: { icon: 'cpu', tileColor: 'violet' },
};
