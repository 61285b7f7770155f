import { parse, type AnyNode, type ForStatement, type VariableDeclaration } from 'acorn';
import { translate } from '../i18n/i18n';
import { createScriptError } from './script-error';

// Rhino keeps the first value of a `const`, or of a `let` without a value, for a whole loop, and it
// shares a loop's variable between closures. These edits restore the standard meaning. None of them
// moves a line.

interface Edit {
  start: number;
  end: number;
  text: string;
}

function isNode(value: unknown): value is AnyNode {
  return typeof (value as { type?: unknown } | null)?.type === 'string';
}

/** Returns node and its descendants, parents first. */
function listNodes(node: AnyNode): AnyNode[] {
  return [node, ...Object.values(node).flat().filter(isNode).flatMap(listNodes)];
}

function findUnsupportedFeature(node: AnyNode): 'class' | 'async' | 'spread' | 'rest' | undefined {
  switch (node.type) {
    case 'ClassDeclaration':
    case 'ClassExpression':
      return 'class';
    case 'CallExpression':
    case 'NewExpression':
      return node.arguments.some(({ type }) => type === 'SpreadElement') ? 'spread' : undefined;
    case 'ArrayPattern':
      return node.elements.at(-1)?.type === 'RestElement' ? 'rest' : undefined;
    case 'ObjectPattern':
      return node.properties.at(-1)?.type === 'RestElement' ? 'rest' : undefined;
    default:
      return 'async' in node && node.async ? 'async' : undefined;
  }
}

function isBlockScoped(node: AnyNode | null | undefined): node is VariableDeclaration {
  return node?.type === 'VariableDeclaration' && node.kind !== 'var';
}

function insertText(index: number, text: string): Edit {
  return { start: index, end: index, text };
}

/** Gives each iteration's body its own copy of the names, and writes them back for the next one. */
function copyCounters({ body }: ForStatement, { declarations }: VariableDeclaration): Edit[] {
  const names = declarations.flatMap(({ id }) => (id.type === 'Identifier' ? [id.name] : []));
  if (names.length === 0 || !listNodes(body).some(({ type }) => type.includes('Function'))) {
    return [];
  }
  const toCopies = names.map((name) => `${name}$copy = ${name}`).join(', ');
  const fromCopies = names.map((name) => `${name} = ${name}$copy`).join(', ');
  return [
    insertText(body.start, `{ let ${toCopies}; try { let ${fromCopies}; try { `),
    insertText(body.end, ` } finally { ${toCopies} } } finally { ${fromCopies} } }`),
  ];
}

function listEdits(source: string, nodes: AnyNode[]): Edit[] {
  const itemDeclarations = new Set<AnyNode>();
  return nodes.flatMap((node): Edit[] => {
    const isItemLoop = node.type === 'ForOfStatement' || node.type === 'ForInStatement';
    if (isItemLoop && isBlockScoped(node.left)) {
      itemDeclarations.add(node.left);
      const { start, end } = node.left;
      const { id } = node.left.declarations[0]!;
      const lineBreaks = source.slice(start, end).replace(/[^\n]/g, '');
      const target = source.slice(id.start, id.end).replace(/\n/g, ' ');
      return [
        { start, end, text: `let $item${start}${lineBreaks}` },
        insertText(node.body.start, `{ let ${target} = $item${start}; `),
        insertText(node.body.end, ' }'),
      ];
    }
    if (node.type === 'ForStatement' && isBlockScoped(node.init)) {
      return copyCounters(node, node.init);
    }
    if (isBlockScoped(node) && !itemDeclarations.has(node)) {
      return [
        { start: node.start, end: node.start + node.kind.length, text: 'let' },
        ...node.declarations
          .filter(({ init }) => !init)
          .map(({ end }) => insertText(end, ' = undefined')),
      ];
    }
    return [];
  });
}

/** Edits at one index keep their order, except that an inner loop closes before its outer loop. */
function applyEdits(source: string, edits: Edit[]): string {
  const getRank = (edit: Edit, index: number): number =>
    edit.text.startsWith(' ') ? -index - 1 : index;
  const sortedEdits = edits
    .map((edit, index) => ({ ...edit, rank: getRank(edit, index) }))
    .sort((left, right) => left.start - right.start || left.rank - right.rank);
  let adaptedSource = '';
  let index = 0;
  for (const { start, end, text } of sortedEdits) {
    adaptedSource += source.slice(index, start) + text;
    index = end;
  }
  return adaptedSource + source.slice(index);
}

function parseScript(source: string): AnyNode {
  try {
    return parse(source, { ecmaVersion: 2022, allowReturnOutsideFunction: true });
  } catch (error) {
    const { message, loc } = error as SyntaxError & { loc?: { line: number } };
    throw createScriptError(`SyntaxError: ${message.replace(/ \(\d+:\d+\)$/, '')}`, loc?.line);
  }
}

/** Returns source as Rhino runs it correctly. Throws for a syntax error or syntax that Rhino lacks. */
export function adaptJavaScript(source: string): string {
  const nodes = listNodes(parseScript(source));
  for (const node of nodes) {
    const feature = findUnsupportedFeature(node);
    if (feature) {
      const line = source.slice(0, node.start).split('\n').length;
      throw createScriptError(translate(`script.unsupported.${feature}`), line);
    }
  }
  return applyEdits(source, listEdits(source, nodes));
}
