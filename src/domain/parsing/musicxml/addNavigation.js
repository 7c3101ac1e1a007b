function findField(column, field) {
  return column?.find((measure) => measure[field])?.[field];
}

function addRepeats(barTable, columns) {
  barTable.forEach((bar, index) => {
    const column = columns[index];
    if (findField(column, 'repeatStart') || findField(columns[index - 1], 'isBeforeRepeatStart')) {
      bar.repeatStart = true;
    }
    if (findField(column, 'repeatEnd') || findField(columns[index + 1], 'isAfterRepeatEnd')) {
      bar.repeatEnd = true;
      const repeatCount = findField(column, 'repeatCount');
      if (repeatCount) bar.repeatCount = repeatCount;
    }
  });
}

/**
 * Returns the index of the last bar of the ending that starts at `startIndex`. Its bracket may stop
 * early or never, so an ending that leads to a repeat sign and a later ending extends to that sign.
 */
function findEndingEndIndex(barTable, columns, startIndex) {
  const [firstPass] = findField(columns[startIndex], 'endingPasses');
  let stopIndex = -1;
  for (let index = startIndex; index < barTable.length; index++) {
    if (stopIndex < 0 && findField(columns[index], 'isEndingStop')) stopIndex = index;
    const nextPasses = findField(columns[index + 1], 'endingPasses');
    if (nextPasses?.[0] > firstPass) return index;
    if (barTable[index].repeatEnd && firstPass === 1) return index;
    if (nextPasses || barTable[index].repeatEnd || barTable[index + 1]?.repeatStart) break;
  }
  return Math.max(stopIndex, startIndex);
}

function addVoltas(barTable, columns) {
  columns.forEach((column, startIndex) => {
    const passes = findField(column, 'endingPasses');
    if (!passes) return;
    const endIndex = findEndingEndIndex(barTable, columns, startIndex);
    for (let index = startIndex; index <= endIndex; index++) barTable[index].volta = passes;
  });
}

/** The same sign marks the coda and the exit to it. One that precedes the jump is the exit. */
function addMarks(barTable, columns) {
  const marksByBar = columns.map((column) => column.flatMap((measure) => measure.marks));
  const hasExit = marksByBar.some((marks) => marks.includes('toCoda'));
  const jumpIndex = marksByBar.findIndex((marks) =>
    marks.some((mark) => mark === 'daCapo' || mark === 'dalSegno')
  );
  marksByBar.forEach((marks, index) => {
    const isExit = !hasExit && index < jumpIndex;
    const barMarks = marks.map((mark) => (mark === 'coda' && isExit ? 'toCoda' : mark));
    if (barMarks.length > 0) barTable[index].marks = [...new Set(barMarks)];
  });
}

/** Sets the repeat signs, endings and jump marks that any part's measure in `columns` carries. */
export function addNavigation(barTable, columns) {
  addRepeats(barTable, columns);
  addVoltas(barTable, columns);
  addMarks(barTable, columns);
}
