import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { XMLParser } from 'fast-xml-parser';

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  jPath: false,
});

/** Decodes UTF-8, or UTF-16 in either byte order. */
export function decodeXml(bytes) {
  return legacyHookDecode(bytes);
}

export function getName(element) {
  return Object.keys(element)[0];
}

/** Parses `text` and returns its first element. */
export function parseElement(text) {
  return parser.parse(text).find((node) => !(TEXT_KEY in node));
}

// The accessors accept an undefined element, so that a path through optional elements needs no checks.

export function getChildren(element) {
  const children = element?.[getName(element)];
  return Array.isArray(children) ? children : [];
}

export function findChild(element, name) {
  return getChildren(element).find((child) => child[name] !== undefined);
}

export function findChildren(element, name) {
  return getChildren(element).filter((child) => child[name] !== undefined);
}

export function getAttribute(element, name) {
  return element?.[ATTRIBUTES_KEY]?.[name];
}

export function getText(element) {
  return getChildren(element)[0]?.[TEXT_KEY] ?? '';
}

export function getChildText(element, name) {
  return getText(findChild(element, name));
}

/** Returns the number in the child `name`, or `fallback` if it is absent or not a number. */
export function getChildNumber(element, name, fallback) {
  const value = parseFloat(getChildText(element, name));
  return Number.isFinite(value) ? value : fallback;
}
