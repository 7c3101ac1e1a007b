import { engraveHeader, engraveLine } from '../engraving/engraveLine';
import { BRACE_WIDTH, frameLine, layOutOpening } from '../engraving/spaceBars';

/** The header's staff lines run this far over the tiles, which fade out beneath them. */
export const FADE_WIDTH = 22;

const STRIP_STRETCH = 1.3;
const HEADER_PADDING = 2;
const MAX_CACHED_TILE_COUNT = 64;
const LOOP_MARGIN = 40;

function getHeaderWidth(notation) {
  const { staves } = notation.getBar(1);
  const entries = new Map(
    notation.barTable.map((entry) => [entry.keyFifths + entry.timeSig, entry])
  );
  const widths = [...entries.values()].map(
    (entry) => layOutOpening(notation, { ...entry, staves }, undefined, true).width
  );
  return BRACE_WIDTH + Math.max(...widths) + HEADER_PADDING;
}

/** Returns the index of `bar` in `tiles`, looking forwards from `currentIndex` and then back. */
function findTileIndex({ tiles, currentIndex }, bar) {
  const bars = tiles.map((tile) => tile.bar);
  const index = bars.indexOf(bar, currentIndex);
  return index >= 0 ? index : bars.lastIndexOf(bar);
}

/**
 * Lays out a piece as one endless line, `width` units wide on screen, in playing order. Each bar is
 * a tile `{bar, previousBar, left, line}`, and only the tiles near the cursor exist.
 */
export function createStrip(notation, { width, verticalFrame, getLabel }) {
  const headerWidth = getHeaderWidth(notation);
  const viewWidth = width - headerWidth;
  const lines = new Map();
  const getWrittenBar = (bar) => (bar >= 1 && bar <= notation.barCount ? bar : undefined);

  function createTile(bar, previousBar, nextBar) {
    const key = `${previousBar} ${bar} ${nextBar}`;
    if (!lines.has(key)) {
      if (lines.size >= MAX_CACHED_TILE_COUNT) lines.delete(lines.keys().next().value);
      const options = { stretch: STRIP_STRETCH, verticalFrame, getLabel, numbersEveryBar: true };
      lines.set(key, engraveLine(notation, { bars: [bar], previousBar, nextBar }, options));
    }
    return { bar, previousBar, line: lines.get(key) };
  }

  function fitsInView([firstBar, lastBar]) {
    let loopWidth = LOOP_MARGIN;
    for (let bar = firstBar; bar <= lastBar && loopWidth <= viewWidth; bar++) {
      const spec = { bars: [bar], previousBar: getWrittenBar(bar - 1) };
      loopWidth += frameLine(notation, spec).getWidth(STRIP_STRETCH);
    }
    return loopWidth <= viewWidth;
  }

  /** Keeps the tiles that were just played, and fills the rest of `maxDistance` in written order. */
  function listTilesBefore(current, playedTiles, maxDistance) {
    const tiles = [];
    let next = current;
    while (next.previousBar && current.left - next.left < maxDistance) {
      const bar = next.previousBar;
      const tile = playedTiles.pop() ?? createTile(bar, getWrittenBar(bar - 1), next.bar);
      next = { ...tile, left: tile.left ?? next.left - tile.line.width };
      tiles.unshift(next);
    }
    return tiles;
  }

  /**
   * Returns `{tiles, currentIndex, isStill}` for a new position. Tiles of `previousView` keep their
   * `left`, so the music never shifts under the reader. A loop that fits the screen `isStill`.
   */
  function getView(previousView, { currentBar, upcomingBars, loop }) {
    const isStill =
      Boolean(loop) && currentBar >= loop[0] && currentBar <= loop[1] && fitsInView(loop);
    const getBarAhead = (distance) => {
      if (distance === 0) return currentBar;
      return isStill ? getWrittenBar(currentBar + distance) : upcomingBars[distance - 1];
    };
    const knownIndex = previousView ? findTileIndex(previousView, currentBar) : -1;
    const playedTiles = knownIndex > 0 ? previousView.tiles.slice(0, knownIndex) : [];
    const isInOrder = [...playedTiles, previousView?.tiles[knownIndex]].every(
      (tile) => tile?.previousBar === getWrittenBar(tile?.bar - 1)
    );
    const keepsHistory = knownIndex >= 0 && (!isStill || isInOrder);
    const anchor = previousView?.tiles[knownIndex >= 0 ? knownIndex : previousView.currentIndex];

    const tiles = [];
    let left = anchor?.left ?? 0;
    let previousBar = keepsHistory ? anchor.previousBar : getWrittenBar(currentBar - 1);
    while (getBarAhead(tiles.length) && (tiles.length < 2 || left - tiles[1].left < viewWidth)) {
      const bar = getBarAhead(tiles.length);
      const tile = { ...createTile(bar, previousBar, getBarAhead(tiles.length + 1)), left };
      tiles.push(tile);
      left += tile.line.width;
      previousBar = bar;
    }
    const maxDistance = isStill ? viewWidth : viewWidth / 2;
    const earlierTiles = listTilesBefore(tiles[0], keepsHistory ? playedTiles : [], maxDistance);
    return { tiles: [...earlierTiles, ...tiles], currentIndex: earlierTiles.length, isStill };
  }

  return {
    headerWidth,
    viewWidth,
    getView,
    getHeader: (bar) =>
      engraveHeader(notation, bar, { width: headerWidth + FADE_WIDTH, verticalFrame }),
  };
}
