import { parseArgs } from 'node:util';
import { mapValues } from 'es-toolkit';
import { ALL_ACTIONS } from '../../../src/actions/all-actions';
import type { ActionDefinition } from '../../../src/engine/action-definition';
import type { ParamDefinitions } from '../../../src/engine/param-definition';
import { createConnectorActions } from '../../../src/integrations/actions/connector-actions';
import { CONNECTORS } from '../../../src/integrations/catalog';
import {
  getActionType,
  splitRequestLine,
  type CatalogConnector,
} from '../../../src/integrations/connector';
import { ALL_TEMPLATES, getTemplateTexts } from '../../../src/templates/template-catalog';
import type { Template } from '../../../src/templates/template-definition';
import type { TriggerDefinition } from '../../../src/triggers/trigger-definition';
import { ALL_TRIGGERS, getSampleData } from '../../../src/triggers/trigger-registry';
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

function describeConnector(connector: CatalogConnector): object {
  const { id, name, category, baseUrl, docsUrl, auth } = connector;
  const operations = Object.entries(connector.operations).map(([operationName, operation]) => {
    const { method, target } = splitRequestLine(operation);
    return {
      id: operationName,
      actionType: getActionType(connector, operationName),
      method,
      path: target,
    };
  });
  return { id, name, category, baseUrl, docsUrl, authType: auth.type, operations };
}

function describeTemplate(template: Template): object {
  const { title, description } = getTemplateTexts(template);
  return { id: template.id, title, description, inputs: describeParams(template.inputs) };
}

function describeTrigger(definition: TriggerDefinition): object {
  const { type, configParams, example } = definition;
  const { title, description } = definition.getTexts();
  return {
    type,
    title,
    description,
    params: describeParams(configParams),
    example,
    sample: getSampleData(definition),
  };
}

export const describeCatalog: Command = async (args) => {
  parseArgs({ args });
  await printJson({
    actions: [...ALL_ACTIONS, ...createConnectorActions()].map(describeAction),
    triggerTypes: ALL_TRIGGERS.map(({ type }) => type),
    triggers: ALL_TRIGGERS.map(describeTrigger),
    connectors: CONNECTORS.map(describeConnector),
    templates: ALL_TEMPLATES.map(describeTemplate),
  });
  return EXIT_CODES.ok;
};
