const MAX_LABEL_LENGTH = 120;
const REPLACEMENT_CHARACTER = '\ufffd';

// What editors and sequencers write when the user has typed nothing.
const PLACEHOLDER =
  /^(untitled( score| song)?|(\w+ )?template|winjammer demo|smartmusic softsynth|unknown author|title|subtitle|score|composer( \/ arranger)?|unknown|music21( fragment)?|musicxml part|(control|tempo|conductor|master)( track)?|(track|staff|part|sequence|seq|midi|channel)?[\s\d:_-]*)$/i;

const COPYRIGHT_NOTICE = /^(copyright|©|\(c\))/i;

/** Returns `text` as one line for display, or null if it names nothing or was not decodable. */
export function cleanLabel(text) {
  if (!text || text.includes(REPLACEMENT_CHARACTER)) return null;
  const label = text
    .replace(/[^ -~\u00a1-\uffff]+/g, ' ')
    .replace(/ +/g, ' ')
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/^ |[ ,;:]+$/g, '');
  return PLACEHOLDER.test(label) || COPYRIGHT_NOTICE.test(label) ? null : label;
}
