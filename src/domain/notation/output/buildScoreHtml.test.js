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

test('pages hold every bar once, in justified systems that stay on the sheet', () => {
  const { song, arrangement } = createQuarterNoteLesson(101);
  const paper = PAPER_SIZES.letter;
  const systems = runSteps(layOutPages(createNotation(song, arrangement.notes), paper, 0.5)).flat();
  expect(systems.flatMap(({ line }) => line.bars.map(({ bar }) => bar))).toEqual(
    song.barTable.map((_, index) => index + 1)
  );
  for (const { line, scale, y } of systems) {
    expect(line.width * scale).toBeCloseTo(paper.width - 2 * PAGE_MARGIN, 0);
    expect(y + line.height * scale).toBeLessThan(paper.height - PAGE_MARGIN);
  }
});

test('a long title shrinks, wraps between words, and is cut last', () => {
  const fit = (text) => fitText(text, 200, { maxFontSize: 24, minFontSize: 16, maxLineCount: 2 });
  expect(fit('Air')).toEqual({ lines: ['Air'], fontSize: 24 });
  expect(fit('variations on a theme of the sea')).toEqual({
    lines: ['variations on a theme', 'of the sea'],
    fontSize: 16,
  });
  expect(fit('月'.repeat(40)).lines).toEqual(['月'.repeat(11), `${'月'.repeat(11)}…`]);
});
