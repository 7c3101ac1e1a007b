import { scaleProgress } from '../../steps';
import { engraveLine } from '../engraving/engraveLine';
import { sumValues } from '../model/meterTree';
import { breakAllSystems } from './breakSystems';

/** Page sizes in points. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
export const PAGE_MARGIN = 40;

// Regions whose usual paper is US Letter, from the Unicode CLDR `paperSize` data.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const FIRST_PAGE_TOP = 118;
const PAGE_TOP = 44;
const PAGE_BOTTOM = 52;
const MIN_SYSTEM_GAP = 10;
const MAX_SYSTEM_GAP = 52;
const LAST_PAGE_SYSTEM_GAP = 24;
const MAX_SINGLE_SYSTEM_STRETCH = 2.5;

export function getPaperSize(regionCode) {
  return LETTER_REGIONS.includes(regionCode) ? PAPER_SIZES.letter : PAPER_SIZES.a4;
}

function getPageTop(pageIndex) {
  return pageIndex === 0 ? FIRST_PAGE_TOP : PAGE_TOP;
}

function getFreeHeight(systems, pageIndex, paper) {
  const usedHeight = sumValues(systems.map(({ line, scale }) => line.height * scale));
  return paper.height - PAGE_BOTTOM - getPageTop(pageIndex) - usedHeight;
}

function fitsOnPage(systems, pageIndex, paper) {
  return getFreeHeight(systems, pageIndex, paper) >= MIN_SYSTEM_GAP * (systems.length - 1);
}

function fillPages(systems, paper) {
  const pages = [[]];
  for (const system of systems) {
    const page = pages[pages.length - 1];
    if (page.length === 0 || fitsOnPage([...page, system], pages.length - 1, paper))
      page.push(system);
    else pages.push([system]);
  }
  // A last page never holds a lone system while the page before it can spare one.
  const [previousPage, lastPage] = pages.slice(-2);
  if (lastPage?.length === 1 && previousPage.length > 4) {
    const systemPair = [previousPage[previousPage.length - 1], ...lastPage];
    if (fitsOnPage(systemPair, 1, paper)) lastPage.unshift(previousPage.pop());
  }
  return pages;
}

function positionSystems(systems, pageIndex, paper, maxGap) {
  const gap = Math.min(
    maxGap,
    getFreeHeight(systems, pageIndex, paper) / (systems.length - 1 || 1)
  );
  let y = getPageTop(pageIndex);
  return systems.map((system) => {
    const positioned = { ...system, x: PAGE_MARGIN, y };
    y += system.line.height * system.scale + gap;
    return positioned;
  });
}

/**
 * Lays out the whole piece on `paper`, at `pointsPerUnit`. Yields progress and returns the pages,
 * each a list of `{line, scale, x, y}` in points.
 */
export function* layOutPages(notation, paper, pointsPerUnit) {
  const contentWidth = paper.width - 2 * PAGE_MARGIN;
  const width = contentWidth / pointsPerUnit;
  const specs = yield* scaleProgress(breakAllSystems(notation, width), 0, 0.3);
  const maxStretch = specs.length === 1 ? MAX_SINGLE_SYSTEM_STRETCH : Infinity;
  const systems = [];
  for (const spec of specs) {
    const line = engraveLine(notation, spec, { width, maxStretch });
    systems.push({ line, scale: Math.min(pointsPerUnit, contentWidth / line.width) });
    yield 0.3 + (0.7 * systems.length) / specs.length;
  }
  return fillPages(systems, paper).map((page, index, pages) =>
    positionSystems(
      page,
      index,
      paper,
      index < pages.length - 1 ? MAX_SYSTEM_GAP : LAST_PAGE_SYSTEM_GAP
    )
  );
}
