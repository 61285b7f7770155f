import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import {
  DOMParser,
  onErrorStopParsing,
  XMLSerializer,
  type Document,
  type Element,
} from '@xmldom/xmldom';
import { strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { UserError } from '../i18n/user-error';

export const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const CONTENT_TYPES_PART = '[Content_Types].xml';
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const MAX_EXPANDED_BYTES = 200 * 1024 * 1024;

export type OfficeFormat = 'DOCX' | 'XLSX';

/** Removes the characters that XML 1.0 cannot hold, which would make Office reject the file. */
export function removeInvalidXmlCharacters(text: string): string {
  return text.replace(/[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, '');
}

export function parseXml(xml: string): Document {
  return new DOMParser({
    onError: onErrorStopParsing,
    normalizeLineEndings: (source) => source.replace(/\r\n?/g, '\n'),
  }).parseFromString(xml, 'text/xml');
}

export function listChildren(parent: Element, localName?: string): Element[] {
  const children: Element[] = [];
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === node.ELEMENT_NODE && (!localName || node.localName === localName)) {
      children.push(node as Element);
    }
  }
  return children;
}

/** Searches in the namespace of ancestor. */
export function listDescendants(ancestor: Element, localName: string): Element[] {
  return Array.from(ancestor.getElementsByTagNameNS(ancestor.namespaceURI, localName));
}

/** Creates a detached element with the namespace and prefix of model. */
export function createElement(
  model: Element,
  localName: string,
  attributes: Record<string, string> = {},
): Element {
  const name = model.prefix ? `${model.prefix}:${localName}` : localName;
  const element = model.ownerDocument!.createElementNS(model.namespaceURI, name);
  Object.entries(attributes).forEach(([key, value]) => element.setAttribute(key, value));
  return element;
}

export function removeElement(element: Element): void {
  element.parentNode?.removeChild(element);
}

/** Office stores both password-protected files and its pre-2007 formats in this container. */
export function isCompoundFile(bytes: Uint8Array): boolean {
  return bytes[0] === 0xd0 && bytes[1] === 0xcf;
}

/** Throws for an encrypted, damaged or oversized file. With isCheckOnly it inflates no part. */
export function unzipPackage(
  bytes: Uint8Array,
  format: OfficeFormat,
  { isCheckOnly = false } = {},
): Unzipped {
  if (isCompoundFile(bytes)) {
    throw new UserError('documents.error.officeEncrypted', { format });
  }
  let expandedBytes = 0;
  try {
    return unzipSync(bytes, {
      filter({ originalSize }) {
        expandedBytes += originalSize;
        if (expandedBytes > MAX_EXPANDED_BYTES) {
          throw new UserError('documents.error.tooLarge');
        }
        return !isCheckOnly;
      },
    });
  } catch (error) {
    throw error instanceof UserError ? error : new UserError('documents.error.damaged', { format });
  }
}

/** A DOCX or XLSX file. A part that is never opened is saved byte for byte. */
export class OfficePackage {
  private readonly openParts = new Map<string, Document>();

  constructor(
    private readonly parts: Record<string, Uint8Array>,
    private readonly format: OfficeFormat,
  ) {}

  static createEmpty(format: OfficeFormat): OfficePackage {
    const types = `<Types xmlns="${PACKAGE_NAMESPACE}/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/></Types>`;
    return new OfficePackage({ [CONTENT_TYPES_PART]: strToU8(XML_DECLARATION + types) }, format);
  }

  /** Returns the part's root element. Changes to it are saved. */
  openPart(name: string): Element {
    if (!this.openParts.has(name)) {
      try {
        this.openParts.set(name, parseXml(legacyHookDecode(this.parts[name]!)));
      } catch {
        throw new UserError('documents.error.damaged', { format: this.format });
      }
    }
    return this.openParts.get(name)!.documentElement!;
  }

  /** Tests the part's original XML without parsing it. */
  matchesPart(name: string, pattern: RegExp): boolean {
    return pattern.test(legacyHookDecode(this.parts[name] ?? new Uint8Array()));
  }

  getMainPartName(): string {
    return this.listRelatedParts('', 'officeDocument')[0]?.name ?? '';
  }

  /** type is the last component of a relationship type, such as `header`. '' owns the package's own. */
  listRelatedParts(ownerName: string, type: string): { id: string; name: string }[] {
    return listChildren(this.openRelationships(ownerName))
      .filter((relationship) => relationship.getAttribute('Type')?.endsWith(`/${type}`))
      .map((relationship) => {
        const target = relationship.getAttribute('Target') ?? '';
        const name = target.startsWith('/') ? target.slice(1) : getDirectory(ownerName) + target;
        return { id: relationship.getAttribute('Id') ?? '', name };
      });
  }

  /** Adds a part under the owner's directory and returns the relationship's id. `#` in target becomes a free number. */
  addPart(
    ownerName: string,
    part: { target: string; type: string; contentType: string; content: string | Uint8Array },
  ): string {
    let number = 1;
    const getTarget = (): string => part.target.replace('#', String(number));
    while (part.target.includes('#') && this.parts[getDirectory(ownerName) + getTarget()]) {
      number++;
    }
    const name = getDirectory(ownerName) + getTarget();
    this.parts[name] =
      typeof part.content === 'string' ? strToU8(XML_DECLARATION + part.content) : part.content;
    const types = this.openPart(CONTENT_TYPES_PART);
    types.appendChild(
      createElement(types, 'Override', { PartName: `/${name}`, ContentType: part.contentType }),
    );
    const relationships = this.openRelationships(ownerName);
    const ids = listChildren(relationships).map((child) => child.getAttribute('Id') ?? '');
    const id = `rId${Math.max(0, ...ids.map((text) => Number(text.slice(3)) || 0)) + 1}`;
    relationships.appendChild(
      createElement(relationships, 'Relationship', {
        Id: id,
        Type: `${RELATIONSHIP_NAMESPACE}/${part.type}`,
        Target: getTarget(),
      }),
    );
    return id;
  }

  deleteRelatedParts(ownerName: string, type: string): void {
    for (const { id, name } of this.listRelatedParts(ownerName, type)) {
      delete this.parts[name];
      listChildren(this.openRelationships(ownerName))
        .filter((relationship) => relationship.getAttribute('Id') === id)
        .forEach(removeElement);
      listChildren(this.openPart(CONTENT_TYPES_PART))
        .filter((override) => override.getAttribute('PartName') === `/${name}`)
        .forEach(removeElement);
    }
  }

  saveBytes(): Uint8Array {
    for (const [name, document] of this.openParts) {
      const xml = new XMLSerializer().serializeToString(document).replace(/^<\?xml[^>]*>/, '');
      this.parts[name] = strToU8(XML_DECLARATION + xml);
    }
    return zipSync(this.parts);
  }

  private openRelationships(ownerName: string): Element {
    const directory = getDirectory(ownerName);
    const name = `${directory}_rels/${ownerName.slice(directory.length)}.rels`;
    this.parts[name] ??= strToU8(`<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships"/>`);
    return this.openPart(name);
  }
}

function getDirectory(partName: string): string {
  return partName.slice(0, partName.lastIndexOf('/') + 1);
}
