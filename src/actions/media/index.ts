import type { ActionDefinition } from '../../engine/action-definition';
import { defineGroup } from '../define-action';
import { playerActions } from './player-actions';
import { recordingActions } from './recording-actions';
import { soundActions } from './sound-actions';
import { speechActions } from './speech-actions';
import { volumeActions } from './volume-actions';

export const mediaActions: ActionDefinition[] = [
  ...defineGroup('media', 'playback', [...playerActions, ...soundActions]),
  ...defineGroup('media', 'recording', recordingActions),
  ...defineGroup('media', 'speech', speechActions),
  ...defineGroup('media', 'volume', volumeActions),
];
