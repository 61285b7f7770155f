import { formatCsv as formatCsvText, parseCsv as parseCsvText } from '../../formats/csv';
import { CSV_READ_PARAMS, CSV_WRITE_PARAMS } from '../../formats/csv-params';
import { defineAction, defineGroup } from '../define-action';
import { defineBooleanParam, defineNumberParam, defineTextParam, makeOptional } from '../params';
import { JSON_PARAM, NAME_LIST_PARAM, TABLE_PARAM, TEXT_PARAM } from './data-params';
import { EXAMPLE_TABLE, TABLE_OUTPUT } from './table-access';

const EXAMPLE_JSON = { order: { id: '4821', item: ['Tea', 'Coffee'] } };

const parseCsv = defineAction({
  type: 'parseCsv',
  icon: 'file-spreadsheet',
  params: { text: TEXT_PARAM, ...CSV_READ_PARAMS },
  output: TABLE_OUTPUT,
  suggestedNextTypes: ['filterTable', 'sortTable', 'groupTable'],
  example: { text: 'name,price\nTea,4\nCoffee,9' },
  executeStep: ({ text, ...options }, { clock }) => parseCsvText(text, options, clock.yieldControl),
});

const formatCsv = defineAction({
  type: 'formatCsv',
  icon: 'file-spreadsheet',
  params: { table: TABLE_PARAM, ...CSV_WRITE_PARAMS },
  output: { type: 'text', defaultName: 'csvText', mock: 'name,price\r\nTea,4' },
  example: { table: EXAMPLE_TABLE },
  executeStep: ({ table, ...options }, { clock }) =>
    formatCsvText(table, options, clock.yieldControl),
});

const parseXml = defineAction({
  type: 'parseXml',
  icon: 'code-xml',
  params: {
    text: TEXT_PARAM,
    listElementNames: NAME_LIST_PARAM,
    areNamespacesRemoved: defineBooleanParam({ isAdvanced: true }),
  },
  output: { type: 'json', defaultName: 'xml', mock: EXAMPLE_JSON },
  suggestedNextTypes: ['getJsonValue'],
  example: { text: '<order id="4821"><item>Tea</item></order>', listElementNames: ['item'] },
  executeStep: async ({ text, ...options }) =>
    (await import('../../formats/xml')).parseXml(text, options),
});

const formatXml = defineAction({
  type: 'formatXml',
  icon: 'code-xml',
  params: {
    json: JSON_PARAM,
    rootName: makeOptional(defineTextParam({ isIdentifier: true })),
    itemName: defineTextParam({ isIdentifier: true, defaultValue: 'item', isAdvanced: true }),
    isIndented: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    hasDeclaration: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
  },
  output: { type: 'text', defaultName: 'xmlText', mock: '<order><id>4821</id></order>' },
  example: { json: EXAMPLE_JSON },
  executeStep: async ({ json, ...options }) =>
    (await import('../../formats/xml')).formatXml(json, options),
});

const parseYaml = defineAction({
  type: 'parseYaml',
  icon: 'file-code',
  params: { text: TEXT_PARAM },
  output: { type: 'json', defaultName: 'yaml', mock: EXAMPLE_JSON },
  suggestedNextTypes: ['getJsonValue'],
  example: { text: 'order:\n  id: 4821' },
  executeStep: async ({ text }) => (await import('../../formats/yaml')).parseYaml(text),
});

const formatYaml = defineAction({
  type: 'formatYaml',
  icon: 'file-code',
  params: {
    json: JSON_PARAM,
    indentSize: defineNumberParam({
      min: 1,
      max: 8,
      isInteger: true,
      defaultValue: 2,
      isAdvanced: true,
      labelKey: 'data.indentSize',
    }),
  },
  output: { type: 'text', defaultName: 'yamlText', mock: 'order:\n  id: 4821\n' },
  example: { json: EXAMPLE_JSON },
  executeStep: async ({ json, indentSize }) =>
    (await import('../../formats/yaml')).formatYaml(json, indentSize),
});

const convertMarkdownToHtml = defineAction({
  type: 'convertMarkdownToHtml',
  icon: 'file-code',
  params: {
    text: TEXT_PARAM,
    areLineBreaksKept: defineBooleanParam({ defaultValue: true }),
    isHtmlKept: defineBooleanParam({ isAdvanced: true }),
  },
  output: { type: 'text', defaultName: 'html', mock: '<p><strong>Done</strong></p>' },
  example: { text: '**Done**' },
  executeStep: async ({ text, ...options }) =>
    (await import('../../formats/markdown')).convertMarkdown(text, options),
});

export const formatActions = defineGroup('variables', 'formats', [
  parseCsv,
  formatCsv,
  parseXml,
  formatXml,
  parseYaml,
  formatYaml,
  convertMarkdownToHtml,
]);
