import { getBarBeats } from '../../../src/domain/music/meter';
import { drawAccompaniment } from './accompaniment';
import {
  addCadence,
  drawChordTicks,
  drawKey,
  drawProgression,
  drawRelatedKey,
  getPitch,
} from './harmony';
import { addContour, drawMotif, fitMotif } from './melody';
import { closeRhythm, drawBarRhythm, drawPace } from './rhythms';
import { drawLength, drawLogUniform, drawStyle, listLevelTicks, TICKS_PER_BEAT } from './styles';

const PIECE_SEC = 55;
const MID_BAR_START_SHARE = 0.1;
const MIDDLE_C_DEGREE = 35;
// The motif of each bar of a phrase.
const PHRASE_FORMS = ['abac', 'abab', 'aabc', 'aabc', 'abcd', 'abcd', 'aaab', 'aaaa', 'abbc'];

/** A hymn moves in beats or in parts of a beat, and other music at any speed. */
function drawNoteSec(random, style) {
  const noteSec = drawLogUniform(random, style.noteSec);
  if (style.name !== 'hymn') return noteSec;
  const noteTicks = drawLength(random, style, listLevelTicks(style), 1.1 * noteSec);
  return noteTicks * style.tickSec * random.drawUniform(0.85, 1.25);
}

/** Draws what stays the same throughout a section: its key, pace, registers and texture. */
function drawSetting(random, style, key) {
  const drawTexture = () => random.drawWeighted(Object.entries(style.textures));
  const { isInstrumental } = style;
  const isInverted = isInstrumental && random.drawBoolean(0.08);
  const centre =
    MIDDLE_C_DEGREE + (isInverted ? -5 : random.drawInteger(4, isInstrumental ? 12 : 8));
  const bassCentre =
    MIDDLE_C_DEGREE + (isInverted ? 2 : -random.drawInteger(isInstrumental ? 3 : 6, 12));
  const texture = drawTexture();
  const hasInnerLayer = (isInstrumental || style.name === 'pop') && random.drawBoolean(0.3);
  const isThick =
    ['classical', 'pop'].includes(style.name) &&
    texture !== 'homophonic' &&
    random.drawBoolean(0.35);
  return {
    key,
    chordTicks: drawChordTicks(random, style),
    pace: drawPace(random, style, drawNoteSec(random, style)),
    contrastLayer: drawAccompaniment(random, style, drawTexture(), bassCentre),
    isMelodyLate: random.drawBoolean(style.name === 'pop' ? 0.4 : 0.3 * style.irregularShare),
    isBassLate: random.drawBoolean(0.3 * style.irregularShare),
    line: {
      centre,
      degree: centre,
      thickness: isThick ? random.drawItem(['octave', 'third', 'chord']) : 'single',
    },
    layers: [
      drawAccompaniment(random, style, texture, bassCentre),
      ...(hasInnerLayer
        ? [drawAccompaniment(random, style, drawTexture(), MIDDLE_C_DEGREE - 1)]
        : []),
    ],
    closingLayer:
      random.drawBoolean(0.4) && texture !== 'homophonic' && texture !== 'none'
        ? drawAccompaniment(random, style, 'held', bassCentre)
        : null,
    isMelodySilent:
      hasInnerLayer && ['broken', 'stride', 'comping'].includes(texture) && random.drawBoolean(0.3),
  };
}

/** Draws the tick of the last bar of a phrase at which the next phrase starts. */
function drawPickupTick(random, style) {
  if (!random.drawBoolean(style.pickupShare)) return style.barTicks;
  const shortTicks = listLevelTicks(style).find((ticks) => ticks < TICKS_PER_BEAT);
  const isCompound = style.timeSig.endsWith('8');
  const beatWeight = style.beatCount > 2 ? 6 : isCompound ? 0.5 : 1.5;
  return (
    style.barTicks -
    random.drawWeighted([
      [shortTicks, style.name === 'hymn' && !isCompound ? 0.5 : 3],
      [TICKS_PER_BEAT, beatWeight],
      [TICKS_PER_BEAT + shortTicks, style.beatCount > 2 && style.name !== 'hymn' ? 1 : 0],
      [2 * TICKS_PER_BEAT, style.beatCount === 4 && style.name !== 'hymn' ? 0.7 : 0],
    ])
  );
}

/** Draws the tick of the final note of a phrase: the downbeat, or later in a feminine ending. */
function drawArrivalTick(random, style, pickupTick) {
  const tick = style.barTicks / style.divisions[0];
  const share = style.beatCount === 4 ? 0.4 : 0.15;
  return tick < pickupTick && random.drawBoolean(share) ? tick : 0;
}

/** Draws `{motif, chords, isClosing}` for each bar of a phrase. */
function drawPhrase(random, style, setting, isFull) {
  const { pace } = setting;
  const { pickupTick, barTicks } = style;
  const barSec = barTicks * style.tickSec;
  const isLongBar = barSec > (style.name === 'hymn' ? 1.9 : 3);
  const oddWeight = (style.writtenBarTicks > barTicks ? 0.1 : 0.4) + 2 * style.irregularShare;
  const barCount = random.drawWeighted([
    [4, 10],
    [2, isLongBar ? 8 : 0.5],
    [8, barSec < 1.3 ? 5 : 0],
    [6, 0.5],
    [3, oddWeight],
    [5, oddWeight],
  ]);
  const form = random.drawItem(PHRASE_FORMS);
  const motifs = new Map();
  const drawClosingMotif = (arrivalTick) =>
    addContour(
      random,
      style,
      closeRhythm(drawBarRhythm(random, style, pace), arrivalTick, pickupTick, barTicks)
    );
  if (random.drawBoolean(0.3) && pace.evenness < 8 && form[1] === 'b' && form[2] !== 'b') {
    motifs.set('b', drawClosingMotif(drawArrivalTick(random, style, pickupTick)));
  }
  const arrivalTick = drawArrivalTick(random, style, pickupTick);
  const hasCadence = random.drawBoolean(
    ['pop', 'baroque'].includes(style.name) || pace.evenness > 8 ? 0.35 : 0.9
  );
  const progression = drawProgression(random, style, setting, barCount);
  const bars = hasCadence
    ? addCadence(random, style, progression, { arrivalTick, isFull })
    : progression;
  return bars.map((chords, index) => {
    const letter = form[index % form.length];
    if (!motifs.has(letter)) motifs.set(letter, drawMotif(random, style, pace));
    const isClosing = hasCadence && index === barCount - 1;
    const keepsContour = random.drawBoolean(style.name === 'hymn' ? 0.2 : 0.6);
    const variant = random.drawBoolean(0.15 + style.irregularShare)
      ? drawMotif(random, style, pace)
      : motifs.get(letter);
    const motif = keepsContour ? variant : addContour(random, style, variant);
    return { chords, isClosing, motif: isClosing ? drawClosingMotif(arrivalTick) : motif };
  });
}

/** Leaves out some of the `events` of an accompaniment, and moves some to another octave. */
function perturbEvents(random, { irregularShare }, events) {
  return events.map((event) => {
    if (!random.drawBoolean(0.3 * irregularShare)) return event;
    const octaveSteps = random.drawItem([-7, 7]);
    const degrees = event.degrees?.map((degree) => degree + octaveSteps);
    return { ...event, ...random.drawItem([{ isRest: true }, { isTied: true }, { degrees }]) };
  });
}

/** Draws two phrases, of which the second often starts as the first. Returns each bar's layers. */
function composeSection(random, style, setting) {
  const question = drawPhrase(random, style, setting, random.drawBoolean(0.3));
  const keptCount = random.drawItem([0, 0, 2, 2, 3]);
  const answer = drawPhrase(random, style, setting, true).map((bar, index) =>
    index < Math.min(keptCount, question.length - 1) && !bar.isClosing ? question[index] : bar
  );
  const entryIndex = random.drawItem([2, 4]);
  let isContrast = false;
  const startDegree = setting.line.degree;
  return [...question, ...answer].map(({ motif, chords, isClosing }, index) => {
    if (index === question.length) setting.line.degree = startDegree;
    const melody = fitMotif(style, setting.line, motif, chords);
    if (random.drawBoolean(isContrast ? 0.4 : 0.5 * style.irregularShare)) isContrast = !isContrast;
    const usualLayers = isContrast ? [setting.contrastLayer] : setting.layers;
    const layers = isClosing && setting.closingLayer ? [setting.closingLayer] : usualLayers;
    const isMelodySilent = setting.isMelodySilent || (setting.isMelodyLate && index < entryIndex);
    const isBassSilent = setting.isBassLate && !isMelodySilent && index < entryIndex;
    return [
      isMelodySilent ? [] : melody,
      ...layers.map((layer) =>
        isBassSilent ? [] : perturbEvents(random, style, layer(chords, melody))
      ),
    ];
  });
}

/** Returns the bar before the first: the pickup, taken from the first bar that has one. */
function findPickupBar(random, { pickupTick, name }, bars) {
  const bar = bars.find(([melody]) => melody.some((event) => event.isFinal)) ?? bars[0];
  return bar
    .slice(0, name === 'hymn' || random.drawBoolean(0.3) ? 2 : 1)
    .map((events) => events.filter((event) => event.tick >= pickupTick));
}

/**
 * Lists `{pitch, tick, endTick, hand}` for the events of `bars`, with ties and early starts
 * applied.
 */
function listNotes(bars, barTicks) {
  const notesByKey = new Map();
  const soundingByLayer = [];
  bars.forEach((layers, barIndex) =>
    layers.forEach((events, layerIndex) => {
      for (const {
        tick: barTick,
        ticks,
        degrees,
        chord,
        isRest,
        isTied,
        earlyTicks = 0,
      } of events) {
        const endTick = barIndex * barTicks + barTick + ticks;
        const tick = endTick - ticks - earlyTicks;
        const sounding = soundingByLayer[layerIndex] ?? [];
        if (isTied && sounding.length > 0) {
          for (const note of sounding) note.endTick = endTick;
          continue;
        }
        if (earlyTicks > 0)
          for (const note of sounding) note.endTick = Math.min(note.endTick, tick);
        const hand = layerIndex === 0 ? 'R' : 'L';
        const pitches = isRest ? [] : degrees.map((degree) => getPitch(degree, chord));
        soundingByLayer[layerIndex] = pitches.map((pitch) => ({ pitch, tick, endTick, hand }));
        for (const note of soundingByLayer[layerIndex])
          notesByKey.set(`${tick}:${note.pitch}`, note);
      }
    })
  );
  return [...notesByKey.values()]
    .filter(({ pitch, tick, endTick }) => endTick > tick && pitch >= 21 && pitch <= 108)
    .sort((left, right) => left.tick - right.tick || left.pitch - right.pitch);
}

function composeBars(random, style) {
  const homeKey = drawKey(random);
  const bars = [];
  let setting = drawSetting(random, style, homeKey);
  while (bars.length * style.barTicks * style.tickSec < PIECE_SEC) {
    const section = composeSection(random, style, setting);
    bars.push(...section, ...(random.drawBoolean(0.25) ? section : []));
    const key = random.drawBoolean(0.3) ? drawRelatedKey(random, homeKey) : homeKey;
    setting = random.drawBoolean(style.textureChangeShare)
      ? drawSetting(random, style, key)
      : { ...setting, key };
  }
  return [findPickupBar(random, style, bars), ...bars];
}

/** Composes about a minute of tonal music in one meter, as a Piece of `simulatePerformance`. */
export function composePiece(random) {
  const style = drawStyle(random);
  style.pickupTick = drawPickupTick(random, style);
  const { writtenTimeSig: timeSig, writtenBarTicks, barTicks } = style;
  const notes = listNotes(composeBars(random, style), barTicks);
  const tickBeats = getBarBeats(timeSig) / writtenBarTicks;
  const startsMidBar = writtenBarTicks > barTicks && random.drawBoolean(MID_BAR_START_SHARE);
  const barTable = [];
  const firstLineTick = (startsMidBar ? 2 : 1) * barTicks - 2 * writtenBarTicks;
  for (let tick = firstLineTick; tick <= notes.at(-1).tick; tick += writtenBarTicks) {
    const startTick = Math.max(tick, notes[0].tick);
    const durationBeats = (tick + writtenBarTicks - startTick) * tickBeats;
    if (durationBeats > 0)
      barTable.push({ startBeat: startTick * tickBeats, durationBeats, timeSig });
  }
  return {
    notes: notes.map(({ pitch, tick, endTick, hand }) => {
      return {
        pitch,
        startBeat: tick * tickBeats,
        durationBeats: (endTick - tick) * tickBeats,
        hand,
      };
    }),
    barTable,
    bpm: (60 * tickBeats) / style.tickSec,
  };
}
