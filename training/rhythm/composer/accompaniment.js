import { findChord, findChordTone, findNearestDegree, listChordTones } from './harmony';
import { drawMotif, fitMotif } from './melody';
import { addSyncopation, drawBarRhythm, drawPace } from './rhythms';
import { drawLength, drawLogUniform, listLevelTicks, TICKS_PER_BEAT } from './styles';

// Indexes into a voicing, whose index 0 is the bass.
const FIGURES = [
  [0, 2, 1, 2],
  [0, 1, 2, 3, 4, 3, 2, 1],
  [0, 1, 2, 3, 2, 1],
  [0, 1, 2, 1],
  [0, 1, 2, 3, 4, 5],
  [0, 1, 2],
  [0, 3],
  [0, 2, 3, 2],
  [0, 2, 3, 4, 3, 2],
  [0, 2, 3, 2, 4, 2, 3, 2],
  [2, 1, 0, 1],
  [3, 2, 1, 0],
];

const listTicks = (count, stepTicks) =>
  Array.from({ length: count }, (_, index) => index * stepTicks);

/** Draws a grid for a pattern: the length of its steps, and the period after which it restarts. */
function drawGrid(random, style, stepRangeSec) {
  const levels = listLevelTicks(style);
  const hasTriplets = random.drawBoolean(style.tripletShare);
  const steps = hasTriplets ? [TICKS_PER_BEAT / 3, TICKS_PER_BEAT / 6] : levels.slice(1);
  const stepTicks = drawLength(random, style, steps, drawLogUniform(random, stepRangeSec));
  const periods = [style.barTicks, ...levels].filter(
    (ticks) => ticks > stepTicks && ticks % stepTicks === 0
  );
  const periodTicks = drawLength(
    random,
    style,
    periods,
    random.drawUniform(3, 8) * stepTicks * style.tickSec
  );
  return { stepTicks, periodTicks, ticks: listTicks(style.barTicks / stepTicks, stepTicks) };
}

const getBass = (voice, chord) => {
  const degree = findNearestDegree(chord.bass, voice.centre);
  return voice.hasOctaves ? [degree, degree - 7] : [degree];
};
const getUpperChord = (voice, chord) =>
  listChordTones(voice.centre + voice.chordOffset, chord, 1, voice.chordSize);
const getCloseChord = (voice, chord, size) =>
  listChordTones(findNearestDegree(chord.bass, voice.centre), chord, 1, size);

function holdChords(style, chords, getDegrees) {
  return chords.map((chord, index) => ({
    tick: chord.tick,
    ticks: (chords[index + 1]?.tick ?? style.barTicks) - chord.tick,
    chord,
    degrees: getDegrees(chord),
  }));
}

/** Plays `getDegrees(chord, tick)` at each of `events`, and leaves out those that get none. */
function playEvents(events, chords, getDegrees) {
  return events.map((event) => {
    const chord = findChord(chords, event.tick);
    const degrees = getDegrees(chord, event.tick);
    return { ...event, chord, degrees, isRest: event.isRest || degrees.length === 0 };
  });
}

const toEvents = ({ ticks, stepTicks }) => ticks.map((tick) => ({ tick, ticks: stepTicks }));

// Each texture draws its pattern once, and returns a function from a bar's chords and melody to
// events.
const TEXTURES = {
  none: () => () => [],

  unison: () => (chords, melody) =>
    melody.map((event) => ({ ...event, degrees: [event.degrees[0] - 7] })),

  held(random, style, voice) {
    const size = random.drawItem([1, 1, 2, 3, 3]);
    const tiesHeldChords = random.drawBoolean(0.3);
    return (chords) =>
      holdChords(style, chords, (chord) =>
        size > 1 ? getCloseChord(voice, chord, size) : getBass(voice, chord)
      ).map((event) => ({ ...event, isTied: tiesHeldChords && event.chord.isHeld }));
  },

  stride(random, style, voice) {
    const grid = drawGrid(random, style, [0.2, 0.65]);
    const levels = listLevelTicks(style);
    const periodTicks = levels.findLast(
      (ticks) => ticks > grid.stepTicks && ticks % grid.stepTicks === 0
    );
    const alternates = random.drawBoolean(0.5);
    const silentTick = random.drawBoolean(0.25) ? grid.ticks.at(-1) : -1;
    return (chords) =>
      playEvents(toEvents(grid), chords, (chord, tick) => {
        if (tick % periodTicks > 0) return tick === silentTick ? [] : getUpperChord(voice, chord);
        const isSecond =
          alternates && (chord.isHeld || (tick - chord.tick) % (2 * periodTicks) > 0);
        return getBass(voice, isSecond ? { ...chord, bass: chord.root + 4 } : chord);
      });
  },

  broken(random, style, voice) {
    const grid = drawGrid(random, style, style.isInstrumental ? [0.1, 0.4] : [0.2, 0.6]);
    const stepCount = grid.periodTicks / grid.stepTicks;
    const fitting = FIGURES.filter((figure) => stepCount % figure.length === 0);
    const figure = random.drawItem(
      random.drawBoolean(0.75) && fitting.length > 0 ? fitting : FIGURES
    );
    const heldCount = random.drawBoolean(style.name === 'pop' ? 0.5 : 0.15)
      ? random.drawInteger(3, 6)
      : Infinity;
    const holdsBass = random.drawBoolean(0.35);
    const spread = random.drawItem([1, 1, 3]);
    return (chords) => {
      const getIndex = (chord, tick) =>
        Math.floor(Math.min(tick % grid.periodTicks, tick - chord.tick) / grid.stepTicks);
      const events = playEvents(toEvents(grid), chords, (chord, tick) => {
        const [bass] = getBass(voice, chord);
        const voicing = [bass, ...listChordTones(bass + spread, chord, 1, 5)];
        return [voicing[figure[getIndex(chord, tick) % figure.length]]];
      });
      return events.map((event) => {
        const index = getIndex(event.chord, event.tick);
        const ticks = holdsBass && index === 0 ? grid.periodTicks : event.ticks;
        return { ...event, ticks, isTied: index >= heldCount };
      });
    };
  },

  repeated(random, style, voice) {
    const grid = drawGrid(random, style, [0.17, 0.8]);
    const hasHeldBass = random.drawBoolean(0.5);
    return (chords) => [
      ...playEvents(toEvents(grid), chords, (chord) =>
        hasHeldBass ? getUpperChord(voice, chord) : getCloseChord(voice, chord, voice.chordSize)
      ),
      ...(hasHeldBass ? holdChords(style, chords, (chord) => getBass(voice, chord)) : []),
    ];
  },

  offbeat(random, style, voice) {
    const grid = drawGrid(random, style, [0.17, 0.6]);
    return (chords) =>
      playEvents(toEvents(grid), chords, (chord, tick) =>
        tick % grid.periodTicks > 0 ? getCloseChord(voice, chord, voice.chordSize) : []
      );
  },

  comping(random, style, voice) {
    const pace = drawPace(random, style, drawLogUniform(random, [0.3, 1]));
    const [first, ...others] = addSyncopation(random, style, drawBarRhythm(random, style, pace));
    const isPushed = random.drawBoolean(0.3);
    const rhythm = [isPushed ? first : { tick: 0, ticks: first.ticks }, ...others];
    const roles = new Map(
      rhythm.map(({ tick }) => [tick, random.drawItem(['bass', 'chord', 'chord', 'both'])])
    );
    return (chords) =>
      playEvents(rhythm, chords, (chord, tick) => [
        ...(tick === chord.tick || roles.get(tick) !== 'chord' ? getBass(voice, chord) : []),
        ...(roles.get(tick) !== 'bass' ? getUpperChord(voice, chord) : []),
      ]);
  },

  counterpoint(random, style, voice) {
    const pace = drawPace(random, style, 1.5 * drawLogUniform(random, style.noteSec));
    const motifs = [drawMotif(random, style, pace), drawMotif(random, style, pace)];
    const line = {
      centre: voice.centre + 2,
      degree: voice.centre,
      thickness: voice.hasOctaves ? 'octave' : 'single',
    };
    return (chords) => {
      const motif = random.drawBoolean(0.6)
        ? random.drawItem(motifs)
        : drawMotif(random, style, pace);
      if (random.drawBoolean(0.6))
        line.degree = findNearestDegree(chords[0].bass, line.centre) - motif[0].step;
      return fitMotif(style, line, motif, chords);
    };
  },

  homophonic(random, style, voice) {
    const shortShare = random.drawUnit();
    const passingShare = random.drawBoolean(0.3) ? 0.3 : 0.03;
    return (chords, melody) => {
      let bass = null;
      return melody.flatMap((event) => {
        const { chord, tick, degrees } = event;
        const isShort = tick % TICKS_PER_BEAT > 0 && event.ticks * style.tickSec < 0.4;
        const isSkipped =
          isShort && (event.ticks * style.tickSec < 0.15 || !random.drawBoolean(shortShare));
        if (isSkipped) return { ...event, isTied: true };
        const movesBass =
          bass !== null && tick > chord.tick && !event.isFinal && random.drawBoolean(0.4);
        const direction = bass > voice.centre ? -1 : 1;
        bass = movesBass
          ? findChordTone(bass + direction, chord, direction)
          : findNearestDegree(chord.bass, voice.centre);
        const [alto, close, open] = listChordTones(degrees[0] - 2, chord, -1, 3);
        const inner = [alto, open > bass + 1 ? open : close].filter((degree) => degree > bass);
        const struck = { ...event, degrees: [bass, ...inner] };
        if (event.isFinal || event.ticks % TICKS_PER_BEAT > 0 || !random.drawBoolean(passingShare))
          return struck;
        const ticks =
          event.ticks / (style.timeSig.endsWith('8') || event.ticks === 3 * TICKS_PER_BEAT ? 3 : 2);
        const passing = {
          chord,
          tick: tick + event.ticks - ticks,
          ticks,
          degrees: [random.drawItem(struck.degrees) + direction],
        };
        return [struck, passing];
      });
    };
  },
};

/** Returns a function from a bar's `chords` and `melody` to the events of the texture `name`. */
export function drawAccompaniment(random, style, name, centre) {
  const voice = {
    centre,
    hasOctaves: !['hymn', 'baroque'].includes(style.name) && random.drawBoolean(0.2),
    chordOffset: random.drawInteger(3, 8),
    chordSize: random.drawItem([1, 2, 2, 3, 3]),
  };
  return TEXTURES[name](random, style, voice);
}
