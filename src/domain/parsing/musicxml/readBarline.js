import { findChild, getAttribute, getText } from './xml';

const MAX_PASS_COUNT = 16;

/** Parses ending numbers such as "1, 2" or "1-3". */
function parsePassNumbers(text) {
  const passes = [];
  for (const range of text.match(/\d+(\s*[-–]\s*\d+)?/g) ?? []) {
    const [firstPass, lastPass = firstPass] = range.match(/\d+/g).map(Number);
    for (let pass = firstPass; pass <= Math.min(lastPass, MAX_PASS_COUNT); pass++) {
      if (pass > 0) passes.push(pass);
    }
  }
  return passes;
}

/** Applies the repeat signs and endings of a `barline` element. */
export function readBarline(barline, measure) {
  const location = getAttribute(barline, 'location');
  const repeat = findChild(barline, 'repeat');
  if (getAttribute(repeat, 'direction') === 'forward') {
    measure[location === 'right' ? 'isBeforeRepeatStart' : 'repeatStart'] = true;
  } else if (repeat) {
    measure[location === 'left' ? 'isAfterRepeatEnd' : 'repeatEnd'] = true;
    const repeatCount = Math.round(Number(getAttribute(repeat, 'times')));
    if (repeatCount > 2) measure.repeatCount = Math.min(repeatCount, MAX_PASS_COUNT);
  }

  const ending = findChild(barline, 'ending');
  if (getAttribute(ending, 'type') === 'start') {
    const passes = parsePassNumbers(getAttribute(ending, 'number')?.trim() || getText(ending));
    if (passes.length > 0) measure.endingPasses = passes;
  } else if (ending) {
    measure.isEndingStop = true;
  }
  measure.marks.push(...['segno', 'coda'].filter((name) => findChild(barline, name)));
}
