import {
  createBackup,
  createDirection,
  createEnding,
  createNote,
  createPianoDocument,
  createTime,
  REPEAT_END,
  REPEAT_START,
} from '../fixtures/musicXml';
import { parseBytes } from '../fixtures/parseBytes';

const WHOLE_NOTE = createNote('C4', 4);

const readScore = (...measures) => parseBytes(createPianoDocument(measures));
const createWords = (text) => createDirection(`<words>${text}</words>`);

/** Each argument is the markup that one bar has besides its note. */
async function readPlayOrder(...markups) {
  return (await readScore(...markups.map((markup) => markup + WHOLE_NOTE))).playOrder;
}

describe('bars', () => {
  it('finds a pickup with no implicit attribute by its length', async () => {
    const { barTable } = await readScore([createTime(4, 4), createNote('G4', 1)], WHOLE_NOTE);
    expect(barTable).toMatchObject([
      { startBeat: 0, durationBeats: 1, displayNumber: 0 },
      { startBeat: 1, durationBeats: 4, displayNumber: 1 },
    ]);
  });

  it('keeps a pickup short beside a whole-bar rest', async () => {
    const barRest = '<note><rest measure="yes"/><duration>48</duration></note>';
    const { barTable } = await readScore(
      [createNote('G4', 1), createBackup(1), barRest],
      WHOLE_NOTE
    );
    expect(barTable[0].durationBeats).toBe(1);
  });

  it('gives an empty measure the length of its meter', async () => {
    const { notes } = await readScore(
      [createTime(3, 4), createNote('C4', 3)],
      '',
      createNote('C4', 3)
    );
    expect(notes[1]).toMatchObject({ startBeat: 6, bar: 3 });
  });

  it('follows changes of meter and key', async () => {
    const key = '<attributes><key><fifths>-3</fifths></key></attributes>';
    const { barTable } = await readScore(WHOLE_NOTE, [
      key,
      createTime('3+2', 8),
      createNote('C4', 2.5),
    ]);
    expect(barTable).toMatchObject([
      { timeSig: '4/4', keyFifths: 0 },
      { timeSig: '5/8', keyFifths: -3 },
    ]);
  });
});

describe('tempo', () => {
  it('follows tempo changes inside a bar', async () => {
    const halfNote = createNote('C4', 2);
    const { tempoMap } = await readScore([
      '<sound tempo="80"/>',
      halfNote,
      '<sound tempo="60"/>',
      halfNote,
    ]);
    expect(tempoMap).toEqual([
      { startBeat: 0, bpm: 80 },
      { startBeat: 2, bpm: 60 },
    ]);
  });

  it('converts a dotted metronome mark to quarter notes', async () => {
    const mark = '<beat-unit>quarter</beat-unit><beat-unit-dot/><per-minute>c. 60</per-minute>';
    const { tempoMap } = await readScore([
      createDirection(`<metronome>${mark}</metronome>`),
      WHOLE_NOTE,
    ]);
    expect(tempoMap[0].bpm).toBe(90);
  });

  it('takes the tempo from a word where there is no mark', async () => {
    const { tempoMap } = await readScore([createWords('Adagio sostenuto'), WHOLE_NOTE]);
    expect(tempoMap[0].bpm).toBe(60);
  });

  it('plays a pickup at the tempo that is marked after it', async () => {
    const { tempoMap } = await readScore(createNote('G4', 1), ['<sound tempo="72"/>', WHOLE_NOTE]);
    expect(tempoMap).toEqual([{ startBeat: 0, bpm: 72 }]);
  });
});

describe('play order', () => {
  it('plays a repeat as many times as it says', async () => {
    const repeatEnd = REPEAT_END.replace('/>', ' times="3"/>');
    expect(await readPlayOrder('', REPEAT_START + repeatEnd, '')).toEqual([1, 2, 2, 2, 3]);
  });

  it('plays an ending on each of its passes', async () => {
    const firstEnding = createEnding('1, 2', 'start') + createEnding('1, 2', 'stop') + REPEAT_END;
    expect(await readPlayOrder('', firstEnding, createEnding(3, 'start'))).toEqual([
      1, 2, 1, 2, 1, 3,
    ]);
  });

  it('extends a first ending whose bracket stops early to the repeat sign', async () => {
    const shortBracket = createEnding(1, 'start') + createEnding(1, 'discontinue');
    const playOrder = await readPlayOrder('', shortBracket, REPEAT_END, createEnding(2, 'start'));
    expect(playOrder).toEqual([1, 2, 3, 1, 4]);
  });

  it('follows jumps that are given as sound elements', async () => {
    const sounds = ['segno', 'tocoda', 'dalsegno', 'coda'].map((name) => `<sound ${name}="a"/>`);
    expect(await readPlayOrder('', ...sounds)).toEqual([1, 2, 3, 4, 2, 3, 5]);
  });

  it('follows jumps that are only printed', async () => {
    const playOrder = await readPlayOrder(createWords('Fine'), createWords('D.C. al Fine'));
    expect(playOrder).toEqual([1, 2, 1]);
  });

  it('reads a coda sign before the jump as the exit to the coda', async () => {
    const codaSign = createDirection('<coda/>');
    const playOrder = await readPlayOrder(codaSign, createWords('D.C. al Coda'), codaSign);
    expect(playOrder).toEqual([1, 2, 1, 3]);
  });
});
