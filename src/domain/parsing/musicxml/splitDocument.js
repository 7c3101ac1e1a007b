import { ImportError } from '../../ImportError';
import { getAttribute, parseElement } from './xml';

// Comments and CDATA sections are matched only so that tags inside them are passed over.
const STRUCTURE_TAG =
  /<(?:!--[^]*?(?:-->|$)|!\[CDATA\[[^]*?(?:\]\]>|$)|(\/?)(score-partwise|score-timewise|part|measure)(?:\s[^<>]*|\/)?>)/;

// Indentation, engraving positions and engraving-only elements are most of a file's text. Removing
// them first costs far less than parsing them.
const ENGRAVING_TEXT =
  /\n\s*(?=<)| (?:default|relative)-[xy]="[^"<]*"|<(?:stem|beam|accidental|notehead|syllabic|normal-type)(?: [^<>]*[^/])?>[^<]*<\/[a-z-]+>|<(?:slur|tuplet|wedge|pedal|staccato|accent) [^<>]*\/>/g;

/** Returns a function that finds the next root, `part` or `measure` tag, or null at the end. */
function createTagScanner(text) {
  const pattern = new RegExp(STRUCTURE_TAG.source, 'g');
  return function findNextTag() {
    let match = pattern.exec(text);
    while (match && !match[2]) match = pattern.exec(text);
    if (!match) return null;
    return {
      name: match[2],
      isClosing: match[1] === '/',
      isEmpty: match[0].endsWith('/>'),
      startIndex: match.index,
      endIndex: pattern.lastIndex,
    };
  };
}

function assertTag(tag, name, isClosing) {
  if (tag?.name === name && tag.isClosing === isClosing) return;
  const found = tag ? `<${tag.name}> at index ${tag.startIndex}` : 'the end of the text';
  throw new ImportError('unreadable', `Expected <${isClosing ? '/' : ''}${name}>, found ${found}`);
}

/** Yields one `{partId, measure, content, endIndex}` for each measure of each part. */
function* readMeasures(text, rootName, firstTag, findNextTag) {
  const isPartwise = rootName === 'score-partwise';
  const [outerName, innerName] = isPartwise ? ['part', 'measure'] : ['measure', 'part'];
  let tag = firstTag;
  for (; tag?.name === outerName; tag = findNextTag()) {
    assertTag(tag, outerName, false);
    if (tag.isEmpty) continue;
    const outer = parseElement(`${text.slice(tag.startIndex, tag.endIndex)}</${outerName}>`);
    for (tag = findNextTag(); tag?.name === innerName; tag = findNextTag()) {
      assertTag(tag, innerName, false);
      const lastTag = tag.isEmpty ? tag : findNextTag();
      if (!tag.isEmpty) assertTag(lastTag, innerName, true);
      const { endIndex } = lastTag;
      const content = parseElement(
        text.slice(tag.startIndex, endIndex).replace(ENGRAVING_TEXT, '')
      );
      const [part, measure] = isPartwise ? [outer, content] : [content, outer];
      yield { partId: getAttribute(part, 'id'), measure, content, endIndex };
    }
    assertTag(tag, outerName, true);
  }
  assertTag(tag, rootName, true);
}

/**
 * Splits a partwise or timewise document so that it is parsed one measure at a time. Returns the
 * `header` element, which holds everything before the music, and the lazy iterable `measures`.
 */
export function splitDocument(text) {
  const findNextTag = createTagScanner(text);
  const root = findNextTag();
  if (!root?.name.startsWith('score-')) {
    throw new ImportError('unreadable', 'The root element is not score-partwise or score-timewise');
  }
  // The XML parser accepts a truncated document, and a late failure would waste the user's time.
  if (text.lastIndexOf(`</${root.name}`) < 0) assertTag(null, root.name, true);

  const firstTag = findNextTag();
  const headerText = text.slice(root.startIndex, firstTag?.startIndex);
  return {
    header: parseElement(`${headerText}</${root.name}>`),
    measures: readMeasures(text, root.name, firstTag, findNextTag),
  };
}
