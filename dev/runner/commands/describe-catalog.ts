import { parseArgs } from 'node:util';
import { mapValues } from 'es-toolkit';
import { ALL_ACTIONS } from '../../../src/actions/all-actions';
import type { ActionDefinition } from '../../../src/engine/action-definition';
import type { ParamDefinitions } from '../../../src/engine/param-definition';
import { EXIT_CODES, printJson, type Command } from '../command';

function describeParams(definitions: ParamDefinitions): object {
  return mapValues(definitions, ({ kind, defaultValue, isOptional, settings }) => {
    const { options, fields } = settings as { options?: string[]; fields?: ParamDefinitions };
    return {
      kind,
      isRequired: !isOptional && defaultValue === undefined,
      defaultValue,
      options,
      fields: fields && describeParams(fields),
    };
  });
}

function describeAction(action: ActionDefinition): object {
  const { title, description } = action.getTexts();
  return {
    actionType: action.type,
    category: action.category,
    title,
    description,
    params: describeParams(action.params),
    outputType: action.output?.type,
    effects: action.effects,
    example: action.example,
  };
}

export const describeCatalog: Command = async (args) => {
  parseArgs({ args });
  await printJson({
    actions: ALL_ACTIONS.map(describeAction),
    triggerTypes: [],
    connectors: [],
    templates: [],
  });
  return EXIT_CODES.ok;
};
