import { createQuarterNoteLesson } from '../../../../dev/testing/notationFixtures';
import { runSteps } from '../../steps';
import { getPaperSize, layOutPages, PAGE_MARGIN, PAPER_SIZES } from '../layout/layOutPages';
import { createNotation } from '../model/createNotation';
import { buildScoreHtml } from './buildScoreHtml';
import { fitText } from './pageText';

function buildHtml(lesson, paper = PAPER_SIZES.a4) {
  return runSteps(buildScoreHtml({ ...lesson, levelName: 'Pro', paper }));
}

test('the document names the title, composer and level, and numbers its pages', () => {
  const html = buildHtml(createQuarterNoteLesson(60, { composer: 'Clara Schumann' }));
  for (const text of ['Study', 'Clara Schumann', 'Pro', 'Page 1 of 2', 'Page 2 of 2']) {
    expect(html).toContain(`>${text}</text>`);
  }
});

test('a title and a composer are text, never markup', () => {
  const html = buildHtml(
    createQuarterNoteLesson(1, { title: '</title><img src=x>', composer: '<b>"&' })
  );
  expect(html).not.toMatch(/<img|<b>/);
  expect(html).toContain('&#60;img src=x&#62;');
});

test.each([
  ['US', '612pt 792pt'],
  ['GB', '595pt 842pt'],
  [null, '595pt 842pt'],
])('region %s prints on %s', (regionCode, size) => {
  expect(buildHtml(createQuarterNoteLesson(1), getPaperSize(regionCode))).toContain(
    `size: ${size}`
  );
});

describe('the pages of a long piece', () => {
  const { song, arrangement } = createQuarterNoteLesson(101);
  const paper = PAPER_SIZES.letter;
  const systems = runSteps(layOutPages(createNotation(song, arrangement.notes), paper, 0.5)).flat();

  test('hold every bar once', () => {
    expect(systems.flatMap(({ line }) => line.bars.map(({ bar }) => bar))).toEqual(
      song.barTable.map((_, index) => index + 1)
    );
  });

  test('have justified systems', () => {
    for (const { line, scale } of systems) {
      expect(line.width * scale).toBeCloseTo(paper.width - 2 * PAGE_MARGIN, 0);
    }
  });

  test('keep each system above the bottom margin', () => {
    for (const { line, scale, y } of systems) {
      expect(y + line.height * scale).toBeLessThan(paper.height - PAGE_MARGIN);
    }
  });
});

test.each([
  ['keeps its size if it is short', 'Air', ['Air'], 24],
  [
    'shrinks and then wraps between words',
    'variations on a theme of the sea',
    ['variations on a theme', 'of the sea'],
    16,
  ],
  ['is cut after its last line', '月'.repeat(40), ['月'.repeat(11), `${'月'.repeat(11)}…`], 16],
])('a title %s', (_, title, lines, fontSize) => {
  const limits = { maxFontSize: 24, minFontSize: 16, maxLineCount: 2 };
  expect(fitText(title, 200, limits)).toEqual({ lines, fontSize });
});
