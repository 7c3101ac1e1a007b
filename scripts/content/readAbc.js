import abcjs from 'abcjs';
import { getBarBeats } from '../../src/domain/music/meter';
import { compareNotes } from '../../src/domain/music/notes';
import { resolvePlayOrder } from '../../src/domain/music/playOrder';
import { readAbcBars, TICKS_PER_BEAT } from './readAbcBars';
import { readAbcNotes } from './readAbcNotes';

const PART_ID = 'piano';
const HANDS_BY_STAFF = ['R', 'L'];
const NAMED_METERS = { common_time: '4/4', cut_time: '2/2' };

function getTimeSig(meter) {
  return NAMED_METERS[meter.type] ?? `${meter.value[0].num}/${meter.value[0].den}`;
}

function getMeterTicks(timeSig) {
  return getBarBeats(timeSig) * TICKS_PER_BEAT;
}

function getKeyFifths(key) {
  const countSigns = (sign) => key.accidentals.filter(({ acc }) => acc === sign).length;
  return countSigns('sharp') - countSigns('flat');
}

function getBpm({ duration, bpm }) {
  return 4 * bpm * duration.reduce((sum, wholeNotes) => sum + wholeNotes, 0);
}

function readVoices(staves) {
  const voices = staves.flatMap((staff, staffIndex) =>
    staff.voices.map((elements, voiceIndex) => ({
      hand: HANDS_BY_STAFF[staffIndex],
      voice: voiceIndex + 1,
      bars: readAbcBars(elements),
    }))
  );
  const barCounts = voices.map(({ bars }) => bars.length);
  if (new Set(barCounts).size > 1) {
    throw new Error(`voices have different bar counts: ${barCounts.join(', ')}`);
  }
  return voices;
}

function getBarTicks(voiceBars, timeSig, barNumber) {
  const lengths = voiceBars.filter((bar) => !bar.isEmpty).map((bar) => bar.durationTicks);
  if (new Set(lengths).size > 1) {
    const beatCounts = lengths.map((ticks) => ticks / TICKS_PER_BEAT).join(', ');
    throw new Error(`voices have different lengths in bar ${barNumber}: ${beatCounts} beats`);
  }
  return lengths[0] ?? getMeterTicks(timeSig);
}

/** Merges the voices' bars. The first voice gives the key, meter, repeats and endings. */
function mergeBars(voices, firstStaff) {
  let keyFifths = getKeyFifths(firstStaff.key);
  let timeSig = getTimeSig(firstStaff.meter);
  let startTicks = 0;

  return voices[0].bars.map((leadBar, barIndex) => {
    const voiceBars = voices.map(({ bars }) => bars[barIndex]);
    if (leadBar.key) keyFifths = getKeyFifths(leadBar.key);
    if (leadBar.meter) timeSig = getTimeSig(leadBar.meter);
    const durationTicks = getBarTicks(voiceBars, timeSig, barIndex + 1);
    const marks = [...new Set(voiceBars.flatMap((bar) => bar.marks))];
    const scoreBar = { ...leadBar, startTicks, durationTicks, keyFifths, timeSig, marks };
    startTicks += durationTicks;
    return scoreBar;
  });
}

function buildBarTable(scoreBars) {
  const hasPickup = scoreBars[0].durationTicks < getMeterTicks(scoreBars[0].timeSig);
  return scoreBars.map((bar, barIndex) => ({
    startBeat: bar.startTicks / TICKS_PER_BEAT,
    durationBeats: bar.durationTicks / TICKS_PER_BEAT,
    timeSig: bar.timeSig,
    keyFifths: bar.keyFifths,
    displayNumber: hasPickup ? barIndex : barIndex + 1,
    ...(bar.repeatStart && { repeatStart: true }),
    ...(bar.repeatEnd && { repeatEnd: true }),
    ...(bar.volta && { volta: bar.volta }),
    ...(bar.marks.length > 0 && { marks: bar.marks }),
  }));
}

function buildTempoMap(scoreBars, headerTempo) {
  const bpmByBeat = new Map([[0, getBpm(headerTempo)]]);
  for (const { startTicks, tempos } of scoreBars) {
    for (const { offsetTicks, tempo } of tempos) {
      bpmByBeat.set((startTicks + offsetTicks) / TICKS_PER_BEAT, getBpm(tempo));
    }
  }
  return [...bpmByBeat].map(([startBeat, bpm]) => ({ startBeat, bpm }));
}

function convertTune({ metaText, lines, warnings }) {
  if (warnings) throw new Error(warnings[0].replace(/<[^>]+>/g, ''));
  if (!metaText.tempo) throw new Error('the Q: field is missing');
  const staves = lines.find((line) => line.staff).staff;
  const voices = readVoices(staves);
  const scoreBars = mergeBars(voices, staves[0]);
  const barTable = buildBarTable(scoreBars);
  const notes = voices
    .flatMap(({ bars, hand, voice }) =>
      readAbcNotes(bars, scoreBars).map((note) => ({ ...note, hand, voice, partId: PART_ID }))
    )
    .sort(compareNotes)
    .map((note, id) => ({ id, ...note }));

  return {
    kind: 'score',
    title: metaText.title,
    composer: metaText.composer ?? null,
    edition: metaText.source ?? null,
    parts: [{ id: PART_ID, name: 'Piano', isDefault: true }],
    notes,
    barTable,
    tempoMap: buildTempoMap(scoreBars, metaText.tempo),
    playOrder: resolvePlayOrder(barTable),
    keyMode: staves[0].key.mode === 'm' ? 'minor' : 'major',
  };
}

/**
 * Converts every tune of an ABC text to a Score, with the `S:` field as `edition`. The first staff
 * is the right hand and the second is the left.
 */
export function readAbcTunes(text) {
  // With this directive abcjs returns each voice as one line, however the text is wrapped.
  return abcjs.parseOnly(text.replace(/^X:.*$/gm, '$&\n%%continueall')).map((tune) => {
    try {
      return convertTune(tune);
    } catch (error) {
      throw new Error(`Invalid ABC tune "${tune.metaText.title}": ${error.message}`, {
        cause: error,
      });
    }
  });
}

/** Converts the first tune of an ABC text to a Score. */
export function readAbc(text) {
  return readAbcTunes(text)[0];
}
