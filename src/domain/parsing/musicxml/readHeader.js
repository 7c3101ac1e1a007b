import { cleanLabel } from '../labels';
import {
  findChild,
  findChildren,
  getAttribute,
  getChildNumber,
  getChildText,
  getText,
} from './xml';

const PERCUSSION_CHANNEL = 10;
const FILE_NAME = /\.(mxl|xml|musicxml|mid|mscz|sib)$/i;

/** The text printed on the first page, as `{type, text, fontSize, isRightAligned}`. */
function readCredits(header) {
  return findChildren(header, 'credit')
    .filter((credit) => (getAttribute(credit, 'page') ?? '1') === '1')
    .map((credit) => {
      const words = findChild(credit, 'credit-words');
      return {
        type: getChildText(credit, 'credit-type'),
        text: cleanLabel(getText(words).split('\n')[0]),
        fontSize: parseFloat(getAttribute(words, 'font-size')) || 0,
        isRightAligned:
          (getAttribute(words, 'justify') ?? getAttribute(words, 'halign')) === 'right',
      };
    })
    .filter((credit) => credit.text);
}

function readTitle(header, credits) {
  const workTitle = cleanLabel(getChildText(findChild(header, 'work'), 'work-title'));
  const movementTitle = cleanLabel(getChildText(header, 'movement-title'));
  const titles = [...new Set([workTitle, movementTitle])].filter(
    (title) => title && !FILE_NAME.test(title)
  );
  if (titles.length > 0) return titles.join(': ');

  const [largestCredit] = credits
    .filter((credit) => !credit.type && !credit.isRightAligned)
    .sort((left, right) => right.fontSize - left.fontSize);
  return (credits.find((credit) => credit.type === 'title') ?? largestCredit)?.text ?? null;
}

function readComposer(header, credits) {
  const creator = findChildren(findChild(header, 'identification'), 'creator').find(
    (element) => getAttribute(element, 'type') === 'composer'
  );
  const credit =
    credits.find(({ type }) => type === 'composer') ??
    credits.find(({ type, isRightAligned }) => !type && isRightAligned);
  const composer = cleanLabel(getText(creator)) ?? credit?.text;
  // Drops a remark in brackets, such as the dates in "Claude Debussy (1862–1918)".
  return cleanLabel(composer?.replace(/[([][^)\]]*[)\]]?/g, ' '));
}

function readPartInfo(scorePart) {
  const midiInstrument = findChild(scorePart, 'midi-instrument');
  const instrumentName = getChildText(findChild(scorePart, 'score-instrument'), 'instrument-name');
  const program = getChildNumber(midiInstrument, 'midi-program', null);
  return {
    id: getAttribute(scorePart, 'id'),
    name: cleanLabel(getChildText(scorePart, 'part-name')) ?? cleanLabel(instrumentName),
    program: program === null ? null : program - 1,
    isPercussion:
      getChildNumber(midiInstrument, 'midi-channel', 0) === PERCUSSION_CHANNEL &&
      Boolean(findChild(midiInstrument, 'midi-unpitched')),
  };
}

/** Reads the title, the composer and the part list. */
export function readHeader(header) {
  const credits = readCredits(header);
  return {
    title: readTitle(header, credits),
    composer: readComposer(header, credits),
    partInfos: findChildren(findChild(header, 'part-list'), 'score-part').map(readPartInfo),
  };
}
