import { groupBy, kebabCase } from 'es-toolkit';
import { ALL_ACTIONS } from '../../../src/actions/all-actions';
import {
  CATEGORIES,
  getOwnOutlets,
  getRequiredPermissions,
  type ActionDefinition,
  type ActionRisk,
  type Category,
} from '../../../src/engine/action-definition';
import { applyDefaults, type ParamDefinition } from '../../../src/engine/param-definition';
import { getParamLabel } from '../../../src/engine/step-sentence';
import { translate } from '../../../src/i18n/i18n';
import type { TranslationKey } from '../../../src/i18n/translation-key';
import { isValueObject } from '../../../src/macro/values/value';

const NOTICE = '<!-- Generated from the action definitions by `npm run generate-docs`. -->';
const RISK_TEXTS: Record<ActionRisk, string> = {
  cost: 'Can cost money.',
  dataLoss: 'Can destroy data.',
  sendsData: 'Sends data off the phone.',
  runsCode: 'Runs code.',
};

function formatCode(value: unknown): string {
  const text = JSON.stringify(value);
  return text.includes('`') ? `\`\` ${text} \`\`` : `\`${text}\``;
}

export function formatTable(headings: string[], rows: string[][]): string {
  const formatRow = (cells: string[]): string =>
    `| ${cells.map((cell) => cell.replaceAll('|', '\\|')).join(' | ')} |`;
  return [headings, headings.map(() => '---'), ...rows].map(formatRow).join('\n');
}

function formatKind({ kind, settings }: ParamDefinition): string {
  const { options, fields } = settings as { options?: string[]; fields?: object };
  const members = options ?? Object.keys(fields ?? {});
  return members.length > 0
    ? `${kind}: ${members.map((member) => `\`${member}\``).join(', ')}`
    : kind;
}

function formatDefault({ defaultValue, isOptional }: ParamDefinition): string {
  if (defaultValue !== undefined) {
    return formatCode(defaultValue);
  }
  return isOptional ? 'optional' : 'required';
}

function listFacts(action: ActionDefinition): string[] {
  const { output, privilege, risks = [] } = action;
  const sample = Array.isArray(output?.mock) ? output.mock[0] : output?.mock;
  const fieldNames = isValueObject(sample) ? Object.keys(sample).map((name) => `\`${name}\``) : [];
  const permissions = getRequiredPermissions(action, applyDefaults(action.params, action.example));
  const outlets = getOwnOutlets(action);
  return [
    output &&
      `Result: ${output.type}${fieldNames.length > 0 ? ` with ${fieldNames.join(', ')}` : ''}.`,
    outlets.length > 0 && `Blocks: ${outlets.join(', ')}.`,
    permissions.length > 0 &&
      `Permissions: ${permissions.map((name) => translate(`permission.${name}`)).join(', ')}.`,
    privilege && `Needs ${privilege === 'root' ? 'root' : 'ADB or root'}.`,
    ...risks.map((risk) => RISK_TEXTS[risk]),
  ].filter((fact) => typeof fact === 'string');
}

function formatAction(action: ActionDefinition): string {
  const { title, description, hints } = action.getTexts();
  const rows = Object.entries(action.params).map(([name, param]) => [
    `\`${name}\``,
    [getParamLabel(action, name), hints?.[name]].filter(Boolean).join('. '),
    formatKind(param),
    formatDefault(param),
  ]);
  return [
    `### ${title}`,
    [`\`${action.type}\`: ${description}.`, ...listFacts(action)].join(' '),
    ...(rows.length > 0
      ? [
          formatTable(['Parameter', 'Meaning', 'Kind', 'Default'], rows),
          `Example: ${formatCode(action.example)}`,
        ]
      : []),
  ].join('\n\n');
}

function formatCategory(category: Category, actions: ActionDefinition[]): string {
  const sections = Object.entries(groupBy(actions, ({ group }) => group)).flatMap(
    ([group, groupActions]) => [
      `## ${translate(`group.${category}.${group}` as TranslationKey)}`,
      ...groupActions.map(formatAction),
    ],
  );
  return `${[NOTICE, `# ${translate(`category.${category}`)} actions`, ...sections].join('\n\n')}\n`;
}

/** Returns the text of each page of docs/actions by its path. */
export function buildActionPages(): Map<string, string> {
  const actionsByCategory = groupBy(ALL_ACTIONS, ({ category }) => category);
  const categories = CATEGORIES.filter(
    (category) => category !== 'integrations' && actionsByCategory[category],
  );
  const indexRows = categories.map((category) => [
    `[${translate(`category.${category}`)}](${kebabCase(category)}.md)`,
    String(actionsByCategory[category].length),
  ]);
  const introduction =
    'Names in `code` are those of the [macro file](../file-format.md). Every action also accepts `onError`, and one with a result accepts `outputName`.';
  return new Map([
    [
      'docs/actions/README.md',
      `${[NOTICE, '# Actions', introduction, formatTable(['Category', 'Actions'], indexRows)].join('\n\n')}\n`,
    ],
    ...categories.map((category): [string, string] => [
      `docs/actions/${kebabCase(category)}.md`,
      formatCategory(category, actionsByCategory[category]),
    ]),
  ]);
}
