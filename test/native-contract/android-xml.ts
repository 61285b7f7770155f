import type { Element } from '@xmldom/xmldom';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { readProjectFile } from './project-files';

export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';

/** Throws when the file is not well-formed XML. */
export function findElements(filePath: string, tagName: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return [
    ...parser.parseFromString(readProjectFile(filePath), 'text/xml').getElementsByTagName(tagName),
  ];
}

export function getAndroidName(element: Element): string {
  return element.getAttribute('android:name') ?? '';
}

/** True for an element that tells the manifest merger to drop a library's declaration. */
export function isRemoval(element: Element): boolean {
  return element.getAttribute('tools:node') === 'remove';
}
