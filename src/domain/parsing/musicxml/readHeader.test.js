import { createNote, createPianoDocument } from '../fixtures/musicXml';
import { parseBytes } from '../fixtures/parseBytes';

const readHeader = (headerXml) => parseBytes(createPianoDocument([createNote('C4', 4)], headerXml));
const createCredit = (attributes, text) =>
  `<credit><credit-words ${attributes}>${text}</credit-words></credit>`;

it('decodes entities and drops the dates of the composer', async () => {
  const score = await readHeader(
    '<movement-title>Air &amp; R&#233;verie</movement-title><identification>' +
      '<creator type="composer">Erik Satie (1866–1925)</creator></identification>'
  );
  expect(score).toMatchObject({ title: 'Air & Réverie', composer: 'Erik Satie' });
});

it('prefers the printed heading to the placeholder of an editor', async () => {
  const score = await readHeader(
    '<work><work-title>Untitled score</work-title></work>' +
      createCredit('font-size="12" justify="right"', 'J. S. Bach') +
      createCredit('font-size="10"', 'Public domain') +
      createCredit('font-size="22"', 'Gigue')
  );
  expect(score).toMatchObject({ title: 'Gigue', composer: 'J. S. Bach' });
});

it('drops the comma after a title whose subtitle is printed below it', async () => {
  const score = await readHeader('<movement-title>Sonata No. 14,</movement-title>');
  expect(score.title).toBe('Sonata No. 14');
});

it('has no title or composer where the file has none', async () => {
  expect(await readHeader('')).toMatchObject({ title: null, composer: null });
});
