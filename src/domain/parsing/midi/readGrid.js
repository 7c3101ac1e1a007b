import { ImportError } from '../../ImportError';
import { normaliseTempoMap } from '../../music/tempo';

const DEFAULT_BPM = 120;
const DROP_FRAME_RATE = 29.97;
const METER_DENOMINATORS = [1, 2, 4, 8, 16, 32];

/** With SMPTE time a tick is a fixed length, so a beat is defined as one beat at the default tempo. */
export function getTicksPerBeat({ ticksPerBeat, framesPerSecond, ticksPerFrame }) {
  const frameRate = framesPerSecond === 29 ? DROP_FRAME_RATE : framesPerSecond;
  const tickCount = ticksPerBeat ?? (frameRate * ticksPerFrame * 60) / DEFAULT_BPM;
  if (!(tickCount > 0)) throw new ImportError('unreadable', 'The time division is 0');
  return tickCount;
}

/** Returns the tempos, meters and keys that the file declares, by beat. */
export function readGrid(header, tracks) {
  const ticksPerBeat = getTicksPerBeat(header);
  const isMetrical = header.ticksPerBeat !== undefined;
  const metaEvents = isMetrical ? tracks.flatMap((track) => track.filter(({ meta }) => meta)) : [];
  const readAll = (type, isValid, read) =>
    metaEvents
      .filter((event) => event.type === type && isValid(event))
      .map((event) => ({ startBeat: event.absoluteTime / ticksPerBeat, ...read(event) }))
      .sort((left, right) => left.startBeat - right.startBeat);

  const tempos = readAll(
    'setTempo',
    (event) => event.microsecondsPerBeat > 0,
    (event) => ({ bpm: 60e6 / event.microsecondsPerBeat })
  );
  return {
    tempoMap: normaliseTempoMap([{ startBeat: 0, bpm: DEFAULT_BPM }, ...tempos]),
    meters: readAll(
      'timeSignature',
      (event) => event.numerator > 0 && METER_DENOMINATORS.includes(event.denominator),
      (event) => ({ timeSig: `${event.numerator}/${event.denominator}` })
    ),
    keys: readAll(
      'keySignature',
      (event) => Math.abs(event.key) <= 7,
      (event) => ({ keyFifths: event.key, keyMode: event.scale === 1 ? 'minor' : null })
    ),
  };
}
