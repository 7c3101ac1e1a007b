/** Ticks per quarter note: divisible by every tuplet size from 2 to 10, so sums stay exact. */
export const TICKS_PER_BEAT = 20160;

const TICKS_PER_WHOLE_NOTE = 4 * TICKS_PER_BEAT;
const MARKS_BY_DECORATION = {
  segno: 'segno',
  coda: 'coda',
  dacoda: 'toCoda',
  fine: 'fine',
  dacapo: 'daCapo',
  'D.C.': 'daCapo',
  'D.C.alfine': 'daCapo',
  'D.C.alcoda': 'daCapo',
  'D.S.': 'dalSegno',
  'D.S.alfine': 'dalSegno',
  'D.S.alcoda': 'dalSegno',
};

function createBar() {
  return { events: [], durationTicks: 0, isEmpty: false, marks: [], tempos: [] };
}

function addMarks(bar, element) {
  const marks = (element.decoration ?? []).map((name) => MARKS_BY_DECORATION[name]);
  bar.marks.push(...marks.filter(Boolean));
}

/**
 * Splits the abcjs elements of one voice into bars. A bar has `events` (sounding elements with
 * `offsetTicks` and `durationTicks`), `durationTicks`, `marks`, `tempos` and, where written, `key`,
 * `meter`, `repeatStart`, `repeatEnd` and `volta`. A whole-bar rest has `isEmpty` and no length.
 */
export function readAbcBars(elements) {
  const bars = [];
  let bar = createBar();
  let tupletRatio = 1;
  let volta = null;

  function closeBar() {
    if (bar.durationTicks === 0 && !bar.isEmpty) return;
    bars.push(volta ? { ...bar, volta } : bar);
    bar = createBar();
  }

  function readWholeBarRests(barCount) {
    for (let index = 1; index < barCount; index++) {
      bar.isEmpty = true;
      closeBar();
    }
    bar.isEmpty = true;
  }

  function readNote(element) {
    addMarks(bar, element);
    if (element.rest?.type === 'spacer') return;
    if (element.rest?.type.endsWith('multimeasure')) {
      readWholeBarRests(element.rest.text);
      return;
    }
    if (element.startTriplet) tupletRatio = element.tripletMultiplier;
    const durationTicks = Math.round(element.duration * tupletRatio * TICKS_PER_WHOLE_NOTE);
    if (element.pitches)
      bar.events.push({ element, offsetTicks: bar.durationTicks, durationTicks });
    bar.durationTicks += durationTicks;
    if (element.endTriplet) tupletRatio = 1;
  }

  function readBarLine(element) {
    addMarks(bar, element);
    closeBar();
    const isDoubleRepeat = element.type === 'bar_dbl_repeat';
    if (isDoubleRepeat || element.type === 'bar_right_repeat') bars.at(-1).repeatEnd = true;
    if (isDoubleRepeat || element.type === 'bar_left_repeat') bar.repeatStart = true;
    if (element.endEnding || bar.repeatStart) volta = null;
    if (element.startEnding) volta = element.startEnding.split(',').map(Number);
  }

  for (const element of elements) {
    if (element.el_type === 'note') readNote(element);
    else if (element.el_type === 'bar') readBarLine(element);
    else if (element.el_type === 'key') bar.key = element;
    else if (element.el_type === 'meter') bar.meter = element;
    else if (element.el_type === 'tempo') {
      bar.tempos.push({ offsetTicks: bar.durationTicks, tempo: element });
    }
  }
  closeBar();
  return bars;
}
