import path from 'node:path';
import { combineSchemasInFileList } from '@react-native/codegen/lib/cli/combine/combine-js-to-schema.js';
import { generate } from '@react-native/codegen/lib/generators/modules/GenerateModuleJavaSpec.js';
import type { MethodSignature } from './kotlin-source';
import { findOverrides } from './kotlin-source';
import { findCaptures, PROJECT_DIRECTORY } from './project-files';

/** The abstract Java class that the Gradle build generates from a file in src/native/specs. */
export interface ModuleSpec {
  className: string;
  moduleName: string;
  methods: MethodSignature[];
  emitterNames: string[];
}

const KOTLIN_TYPES: Record<string, string> = { void: 'Unit', double: 'Double', boolean: 'Boolean' };
const NON_UNIT_CALL =
  /^(?:[\w.]+\.)?(launch|async|post|postDelayed|submit|runCatching)\b|^UiThreadUtil\./;

function toKotlinType(javaDeclaration: string): string {
  const javaType = javaDeclaration.replace('@Nullable', '').trim().split(' ')[0] ?? '';
  // A boxed number or boolean is optional in the spec, with or without the annotation.
  const isNullable =
    javaDeclaration.includes('@Nullable') || ['Double', 'Boolean'].includes(javaType);
  return (KOTLIN_TYPES[javaType] ?? javaType) + (isNullable ? '?' : '');
}

function parseJavaSpec(source: string): ModuleSpec {
  const abstractMethods = [
    ...source.matchAll(/(?:public|protected) abstract (.+) (\w+)\((.*)\);/g),
  ];
  return {
    className: findCaptures(source, /abstract class (\w+)/g)[0] ?? '',
    moduleName: findCaptures(source, /NAME = "(.+)"/g)[0] ?? '',
    methods: abstractMethods.map(([, returnType = '', name = '', parameters]) => ({
      name,
      parameterTypes: parameters ? parameters.split(', ').map(toKotlinType) : [],
      returnType: returnType.startsWith('Map<') ? undefined : toKotlinType(returnType),
    })),
    emitterNames: findCaptures(source, /final void (emit\w+)\(/g),
  };
}

export function generateModuleSpecs(): ModuleSpec[] {
  const schema = combineSchemasInFileList(
    [path.join(PROJECT_DIRECTORY, 'src/native/specs')],
    'android',
  );
  const javaSources = generate('TapwrenSpecs', schema, 'com.tapwren.specs');
  return [...javaSources.values()].map(parseJavaSpec);
}

function formatSignature({ name, parameterTypes, returnType }: MethodSignature): string {
  return `${name}(${parameterTypes.join(', ')}): ${returnType ?? '(inferred)'}`;
}

function hasReturnType(override: MethodSignature, expectedType: string | undefined): boolean {
  if (override.returnType === undefined) {
    return expectedType === 'Unit' ? !NON_UNIT_CALL.test(override.expression ?? '') : !expectedType;
  }
  // A non-null reference may stand for a nullable one.
  return !expectedType || [override.returnType, `${override.returnType}?`].includes(expectedType);
}

/** Describes each method of spec that code does not override with the generated signature. */
export function findOverrideProblems(spec: ModuleSpec, code: string): string[] {
  const overrides = findOverrides(code);
  return spec.methods.flatMap((method) => {
    const candidates = overrides.filter(({ name }) => name === method.name);
    const isOverridden = candidates.some(
      (override) =>
        override.parameterTypes.join() === method.parameterTypes.join() &&
        hasReturnType(override, method.returnType),
    );
    const actual = candidates.map(formatSignature).join(' and ') || 'no override';
    return isOverridden ? [] : [`expected ${formatSignature(method)}, found ${actual}`];
  });
}

/** Lists the promise methods that code overrides although spec does not declare them. */
export function findUndeclaredOverrides(spec: ModuleSpec, code: string): string[] {
  const knownNames = spec.methods.map(({ name }) => name);
  return findOverrides(code)
    .filter(
      ({ name, parameterTypes }) =>
        parameterTypes.includes('Promise') && !knownNames.includes(name),
    )
    .map(formatSignature);
}
