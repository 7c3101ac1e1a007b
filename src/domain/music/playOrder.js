const DEFAULT_REPEAT_COUNT = 2;

function hasMark(bar, mark) {
  return bar.marks?.includes(mark) ?? false;
}

function isNextEnding(previousBar, bar) {
  return Boolean(bar.volta) && !bar.repeatStart && bar.volta[0] >= (previousBar.volta?.[0] ?? 0);
}

/** True if `bar` begins a new section: the bars that one repeat, with its endings, plays again. */
function startsSection(previousBar, bar) {
  if (previousBar.volta || previousBar.repeatEnd) return !isNextEnding(previousBar, bar);
  return Boolean(bar.repeatStart) && !bar.volta;
}

/** A new meter or a jump ends a movement, so a start sign before it encloses nothing after it. */
function endsMovement(bar, nextBar) {
  return bar.timeSig !== nextBar.timeSig || hasMark(bar, 'daCapo') || hasMark(bar, 'dalSegno');
}

/**
 * Returns the section `{startIndex, passCount, hasRepeat}` of each bar. Sections nest one level: a
 * start sign that is still open at the next start sign resumes after the inner section.
 */
function findSections(barTable) {
  let section = null;
  let outerSection = null;
  return barTable.map((bar, index) => {
    if (index === 0 || startsSection(barTable[index - 1], bar)) {
      const isOpen = index > 0 && barTable[section.startIndex].repeatStart && !section.hasRepeat;
      if (isOpen && bar.repeatStart) outerSection = section;
      const resumesOuter = outerSection !== null && !outerSection.hasRepeat && !bar.repeatStart;
      section = resumesOuter ? outerSection : { startIndex: index, passCount: 1, hasRepeat: false };
    }
    if (index > 0 && endsMovement(barTable[index - 1], bar)) outerSection = null;
    const lastEndingPass = bar.volta ? Math.max(...bar.volta) : 0;
    const repeatPassCount = bar.volta ? lastEndingPass + 1 : bar.repeatCount;
    const passCount = bar.repeatEnd ? (repeatPassCount ?? DEFAULT_REPEAT_COUNT) : lastEndingPass;
    section.passCount = Math.max(section.passCount, passCount);
    section.hasRepeat ||= Boolean(bar.repeatEnd);
    return section;
  });
}

/** Returns the index that the D.C. or D.S. of each bar leads to, or -1. */
function findJumpTargets(barTable) {
  let segnoIndex = -1;
  return barTable.map((bar, index) => {
    if (hasMark(bar, 'segno')) segnoIndex = index;
    if (hasMark(bar, 'dalSegno')) return segnoIndex;
    return hasMark(bar, 'daCapo') ? 0 : -1;
  });
}

/** Returns where playing resumes after the To Coda or Fine that ends the jump at `jumpIndex`. */
function findExitIndex(barTable, bar, jumpIndex) {
  const codaIndex = hasMark(bar, 'toCoda')
    ? barTable.findIndex((candidate, index) => index > jumpIndex && hasMark(candidate, 'coda'))
    : -1;
  // Bars after the jump are an unmarked coda or a further movement, so they are still played.
  return codaIndex >= 0 ? codaIndex : jumpIndex + 1;
}

/**
 * Returns the 1-based bars as played. After a D.C. or D.S., repeats are not taken and only the last
 * ending is played, until the music passes the jump.
 */
export function resolvePlayOrder(barTable) {
  const sections = findSections(barTable);
  const jumpTargets = findJumpTargets(barTable);
  const playOrder = [];
  let jumpIndex = -1;
  const passesBySection = new Map();
  let index = 0;

  while (index < barTable.length) {
    const bar = barTable[index];
    const isAfterJump = index <= jumpIndex;
    const section = sections[index];
    // Endings with no repeat sign belong to a D.C. or D.S.: the first is played before the jump.
    const isFinalPass = isAfterJump || (!section.hasRepeat && jumpIndex >= section.startIndex);
    if (isFinalPass) passesBySection.set(section, section.passCount);
    const pass = passesBySection.get(section) ?? 1;
    const skipsEndings = section.hasRepeat || isFinalPass;
    if (skipsEndings && bar.volta && !bar.volta.includes(pass)) {
      index += 1;
      continue;
    }

    playOrder.push(index + 1);
    if (isAfterJump && (hasMark(bar, 'fine') || hasMark(bar, 'toCoda'))) {
      index = findExitIndex(barTable, bar, jumpIndex);
    } else if (bar.repeatEnd && pass < section.passCount) {
      for (const inner of sections.slice(section.startIndex, index)) passesBySection.delete(inner);
      passesBySection.set(section, pass + 1);
      index = section.startIndex;
    } else if (!isAfterJump && jumpTargets[index] >= 0) {
      jumpIndex = index;
      index = jumpTargets[index];
    } else {
      index += 1;
    }
  }
  return playOrder;
}
