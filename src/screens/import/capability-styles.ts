import type { CapabilityType } from '../../library/macro-capabilities';
import type { ColorToken, IconName } from '../../theme/tokens';

export const CAPABILITY_STYLES: Record<CapabilityType, { icon: IconName; color: ColorToken }> = {
  root: { icon: 'shield', color: 'danger' },
  shell: { icon: 'terminal', color: 'danger' },
  runsCode: { icon: 'code', color: 'danger' },
  screen: { icon: 'pointer', color: 'warning' },
  sms: { icon: 'message-square', color: 'warning' },
  cost: { icon: 'coins', color: 'warning' },
  dataLoss: { icon: 'trash', color: 'warning' },
  secrets: { icon: 'key-round', color: 'warning' },
  network: { icon: 'globe', color: 'link' },
  ai: { icon: 'sparkles', color: 'link' },
  connections: { icon: 'plug', color: 'link' },
  sendsData: { icon: 'send', color: 'link' },
  files: { icon: 'folder', color: 'link' },
  macros: { icon: 'workflow', color: 'link' },
  device: { icon: 'smartphone', color: 'link' },
  permissions: { icon: 'lock', color: 'link' },
};
