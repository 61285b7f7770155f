import type { ParamDefinition } from '../../engine/param-definition';
import type { ConflictMode } from '../../files/file-writer';
import type { AudioStream } from '../../platform/media';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineConflictParam,
  definePathParam,
  type KindOptions,
} from '../params';

export const WAITS_FOR_END_PARAM = defineBooleanParam({
  defaultValue: true,
  labelKey: 'media.param.waitsForEnd',
});
export const AUTOMATIC_START_PARAM = defineBooleanParam({
  isAdvanced: true,
  labelKey: 'media.param.startsAutomatically',
});

export function defineStreamParam(options: KindOptions = {}): ParamDefinition<AudioStream> {
  return defineChoiceParam({
    options: ['media', 'ring', 'notification', 'alarm', 'call'],
    optionKeyPrefix: 'media.stream',
    labelKey: 'media.param.stream',
    ...options,
  });
}

export function defineOutputParams(defaultPath: string): {
  path: ParamDefinition<string>;
  ifExists: ParamDefinition<ConflictMode>;
} {
  const extension = defaultPath.slice(defaultPath.lastIndexOf('.') + 1);
  return {
    path: definePathParam({
      access: 'write',
      extensions: [extension],
      defaultValue: defaultPath,
      labelKey: 'media.param.saveAs',
    }),
    ifExists: defineConflictParam({ defaultValue: 'keepBoth', isAdvanced: true }),
  };
}
