// @react-native/codegen ships no types for these two modules.
declare module '@react-native/codegen/lib/cli/combine/combine-js-to-schema.js' {
  export function combineSchemasInFileList(paths: string[], platform: string): object;
}

declare module '@react-native/codegen/lib/generators/modules/GenerateModuleJavaSpec.js' {
  /** Returns the source of each Java class by its path. */
  export function generate(
    libraryName: string,
    schema: object,
    packageName: string,
  ): Map<string, string>;
}
