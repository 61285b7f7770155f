import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';
import { UserError } from '../i18n/user-error';
import { LIMITS } from '../macro/limits';
import { convertToText } from '../macro/values/conversion';
import { isValueObject, setField, type Value, type ValueObject } from '../macro/values/value';

/** Both are valid in a template, as in `{{feed.link._href}}`. */
const NAMING = { attributeNamePrefix: '_', textNodeName: '$text', ignoreAttributes: false };

export interface XmlReadOptions {
  /** Elements that give a list even when they occur once. */
  listElementNames: string[];
  areNamespacesRemoved: boolean;
}

/** Every value stays text. Repeated elements give a list. */
export function parseXml(source: string, options: XmlReadOptions): Value {
  const text = source.trim();
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new UserError('dataError.xmlSyntax', {
      lineNumber: validation.err.line,
      detail: validation.err.msg,
    });
  }
  const parser = new XMLParser({
    ...NAMING,
    parseTagValue: false,
    ignoreDeclaration: true,
    ignorePiTags: true,
    htmlEntities: true,
    processEntities: {
      maxExpandedLength: LIMITS.valueBytes,
      maxTotalExpansions: LIMITS.valueBytes,
    },
    removeNSPrefix: options.areNamespacesRemoved,
    isArray: (name) => options.listElementNames.includes(name),
  });
  try {
    return parser.parse(text) as Value;
  } catch (error) {
    throw new UserError('dataError.xmlUnreadable', { detail: (error as Error).message });
  }
}

/** Replaces the characters that a name cannot hold, so that a key never becomes markup. */
function createXmlName(name: string): string {
  return name.replace(/[^\p{L}\p{N}_.:-]/gu, '_').replace(/^(?![\p{L}_])/u, '_');
}

function createXmlKey(key: string, value: Value): string {
  if (key === NAMING.textNodeName) {
    return key;
  }
  const isAttribute = key.startsWith('_') && typeof value !== 'object';
  return isAttribute ? `@${createXmlName(key.slice(1))}` : createXmlName(key);
}

function prepareElement(value: Value, itemName: string): Value {
  if (Array.isArray(value)) {
    return { [itemName]: value.map((item) => prepareElement(item, itemName)) };
  }
  if (!isValueObject(value)) {
    // XML 1.0 has no way to write control characters other than tabs and line breaks.
    return convertToText(value).replace(/(?![\t\n\r])\p{Cc}/gu, '');
  }
  const element: ValueObject = {};
  for (const [key, field] of Object.entries(value)) {
    const xmlKey = createXmlKey(key, field);
    if (Object.hasOwn(element, xmlKey)) {
      throw new UserError('dataError.xmlNameClash', { name: xmlKey });
    }
    const content = Array.isArray(field)
      ? field.map((item) => prepareElement(item, itemName))
      : prepareElement(field, itemName);
    setField(element, xmlKey, content);
  }
  return element;
}

export interface XmlWriteOptions {
  /** When omitted, an object with one element is its own root, and any other value gets `root`. */
  rootName?: string;
  itemName: string;
  isIndented: boolean;
  hasDeclaration: boolean;
}

export function formatXml(value: Value, options: XmlWriteOptions): string {
  const content = prepareElement(value, createXmlName(options.itemName));
  const children = isValueObject(value) ? Object.values(value) : [];
  const isOwnRoot =
    options.rootName === undefined && children.length === 1 && isValueObject(children[0]);
  const xml: string = new XMLBuilder({
    ...NAMING,
    attributeNamePrefix: '@',
    format: options.isIndented,
    suppressBooleanAttributes: false,
  }).build(isOwnRoot ? content : { [createXmlName(options.rootName ?? 'root')]: content });
  return `${options.hasDeclaration ? '<?xml version="1.0" encoding="UTF-8"?>\n' : ''}${xml.trim()}`;
}
