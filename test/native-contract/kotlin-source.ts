// Reads Kotlin with regular expressions, which relies on the layout that ktlint enforces.
import type { ProjectFile } from './project-files';
import { findCaptures, readProjectFiles } from './project-files';

export interface KotlinFile {
  path: string;
  packageName: string;
  imports: string[];
  /** The source without its package, imports, comments and string contents. */
  code: string;
  /** Top-level names that another file can import. */
  exportedNames: string[];
  /** The exported names that only the same Gradle module can import. */
  internalNames: string[];
}

export interface MethodSignature {
  name: string;
  parameterTypes: string[];
  /** Undefined for an expression body without a declared type. */
  returnType: string | undefined;
  /** The first line of an expression body. */
  expression?: string;
}

const COMMENT_OR_LITERAL =
  /"""[\s\S]*?"""|"(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\])'|\/\*[\s\S]*?\*\/|\/\/.*/g;
const EXPORTED_DECLARATION =
  /^(?!private )(?:[a-z]+ )*(?:class|interface|object|typealias|fun|val|var) (?:<.*?> )?(?:[\w.]+(?:<.*?>)?\??\.)?(\w+)/gm;
const OVERRIDE = /override fun (\w+)\(([^)]*)\)(?:: ([^={\n]+))?\s*(?:=\s*(.*))?/g;

export function parseKotlinFile({ path, text }: ProjectFile): KotlinFile {
  const source = text.replace(COMMENT_OR_LITERAL, (token) => (token.startsWith('/') ? '' : '""'));
  const code = source.replace(/^(package|import) .*$/gm, '');
  return {
    path,
    packageName: findCaptures(source, /^package (\S+)/gm)[0] ?? '',
    imports: findCaptures(source, /^import (.+)$/gm),
    code,
    exportedNames: findCaptures(code, EXPORTED_DECLARATION),
    internalNames: findCaptures(
      (code.match(/^internal .*/gm) ?? []).join('\n'),
      EXPORTED_DECLARATION,
    ),
  };
}

export function findOverrides(code: string): MethodSignature[] {
  return [...code.matchAll(OVERRIDE)].map(
    ([, name = '', parameters = '', returnType, expression]) => ({
      name,
      parameterTypes: findCaptures(parameters, /\w+: ([\w.]+(?:<[^>]*>)?\??)/g),
      returnType: returnType?.trim() ?? (expression === undefined ? 'Unit' : undefined),
      expression,
    }),
  );
}

/** Lists the problems of each file, prefixed with its path. */
export function findProblems(
  files: KotlinFile[],
  findFileProblems: (file: KotlinFile) => string[],
): string[] {
  return files.flatMap((file) =>
    findFileProblems(file).map((problem) => `${file.path}: ${problem}`),
  );
}

export const appFiles = readProjectFiles('android/app/src/main', '.kt').map(parseKotlinFile);
export const coreFiles = readProjectFiles('android/core/src/main', '.kt').map(parseKotlinFile);

/** The qualified top-level names of app and core. */
export const declaredNames = new Set(
  [...appFiles, ...coreFiles].flatMap((file) =>
    file.exportedNames.map((name) => `${file.packageName}.${name}`),
  ),
);
