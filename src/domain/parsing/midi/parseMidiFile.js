import { ImportError } from '../../ImportError';
import { foldIntoPianoRange } from '../../music/pitch';
import { createTimeMap } from '../../music/tempo';
import { scaleProgress } from '../../steps';
import { chooseParts } from '../parts/chooseParts';
import { DRUM_CHANNEL, readEvents } from './readEvents';
import { getTicksPerBeat, readGrid } from './readGrid';
import { getInstrumentName, readNotes } from './readNotes';
import { readCredits, readLyricTicks, readTrackName } from './readText';

const EVENTS_PROGRESS = 0.4;
const NOTES_PROGRESS = 0.9;
const BANK_SELECT_CONTROLLER = 0;
const DRUM_BANKS = [120, 127]; // General MIDI 2 and XG
const MIN_LYRIC_COUNT = 8;
const LYRIC_SLOTS_PER_BEAT = 4;

const isNoteOn = (event) => event.type === 'noteOn';

/** Returns `{trackIndex, channel, events}` for each channel of each track. */
function splitChannels(tracks) {
  return tracks.flatMap((track, trackIndex) => {
    const eventsByChannel = new Map();
    for (const event of track) {
      if (event.meta || event.channel === undefined) continue;
      if (!eventsByChannel.has(event.channel)) eventsByChannel.set(event.channel, []);
      eventsByChannel.get(event.channel).push(event);
    }
    return Array.from(eventsByChannel, ([channel, events]) => ({ trackIndex, channel, events }));
  });
}

function usesDrumBank({ events }) {
  const bankSelects = events.filter(
    (event) => event.type === 'controller' && event.controllerType === BANK_SELECT_CONTROLLER
  );
  return bankSelects.length > 0 && bankSelects.every(({ value }) => DRUM_BANKS.includes(value));
}

/** A drum bank is melodic on some synthesisers, so it counts as drums only beside a melodic channel. */
function selectPitchedChannels(channels) {
  const candidates = channels.filter(({ channel }) => channel !== DRUM_CHANNEL);
  const melodicChannels = candidates.filter((candidate) => !usesDrumBank(candidate));
  return melodicChannels.length > 0 ? melodicChannels : candidates;
}

/** The program at the first note. A set-up track may select it for a channel of another track. */
function findProgram({ channel, events }, allChannels) {
  const firstTick = events.find(isNoteOn).absoluteTime;
  const getChanges = (list) => list.filter((event) => event.type === 'programChange');
  let changes = getChanges(events);
  if (changes.length === 0) {
    changes = allChannels.flatMap((other) =>
      other.channel === channel ? getChanges(other.events) : []
    );
  }
  const change = changes.filter((event) => event.absoluteTime <= firstTick).pop() ?? changes[0];
  return change?.programNumber ?? 0;
}

/** How well the onsets of `notes` and the syllables coincide, from 0 to 1. */
function getLyricShare(notes, lyricBeats) {
  if (lyricBeats.length < MIN_LYRIC_COUNT) return 0;
  const toSlot = (beat) => Math.round(beat * LYRIC_SLOTS_PER_BEAT);
  const onsetSlots = new Set(notes.map((note) => toSlot(note.startBeat)));
  const lyricSlots = new Set(lyricBeats.map(toSlot));
  const matchCount = [...lyricSlots].filter((slot) => onsetSlots.has(slot)).length;
  return (2 * matchCount) / (onsetSlots.size + lyricSlots.size);
}

function roundSeconds(seconds) {
  return Math.round(seconds * 1e5) / 1e5;
}

function toPerformanceNotes(part, timeMap) {
  return part.notes.map(({ pitch, startBeat, durationBeats, velocity, hand }) => {
    const onsetSec = timeMap.toSeconds(startBeat);
    const note = {
      pitch: foldIntoPianoRange(pitch),
      onsetSec: roundSeconds(onsetSec),
      durationSec: roundSeconds(timeMap.toSeconds(startBeat + durationBeats) - onsetSec),
      velocity,
      partId: part.id,
    };
    if (hand) note.hand = hand;
    return note;
  });
}

/** Yields progress, and returns the Performance of a standard MIDI, RMID or karaoke file. */
export function* parseMidiFile(bytes) {
  const { header, tracks } = yield* scaleProgress(readEvents(bytes), 0, EVENTS_PROGRESS);
  const ticksPerBeat = getTicksPerBeat(header);
  const allChannels = splitChannels(tracks);
  const soundingChannels = allChannels.filter(({ events }) => events.some(isNoteOn));
  const pitchedChannels = selectPitchedChannels(soundingChannels);
  if (pitchedChannels.length === 0)
    throw new ImportError('no_notes', 'No track has a pitched note');

  const lyricBeats = readLyricTicks(tracks).map((tick) => tick / ticksPerBeat);
  const partsWithNotes = [];
  for (const channel of pitchedChannels) {
    const doneShare = partsWithNotes.length / pitchedChannels.length;
    const progress = EVENTS_PROGRESS + doneShare * (NOTES_PROGRESS - EVENTS_PROGRESS);
    const notes = yield* scaleProgress(readNotes(channel.events, ticksPerBeat), progress, progress);
    const program = findProgram(channel, allChannels);
    partsWithNotes.push({
      id: `track${channel.trackIndex + 1}-channel${channel.channel + 1}`,
      // The name of a file's only track is the title of the piece.
      name: tracks.length > 1 ? readTrackName(tracks[channel.trackIndex]) : null,
      instrumentName: getInstrumentName(program),
      program,
      notes,
      lyricShare: getLyricShare(notes, lyricBeats),
    });
  }
  const hasDrums = soundingChannels.length > pitchedChannels.length;
  const parts = chooseParts(partsWithNotes, { hasDrums });
  yield NOTES_PROGRESS;

  const grid = readGrid(header, tracks);
  const timeMap = createTimeMap(grid.tempoMap);
  const notes = partsWithNotes.flatMap((part) => toPerformanceNotes(part, timeMap));
  yield NOTES_PROGRESS;
  notes.sort((left, right) => left.onsetSec - right.onsetSec || left.pitch - right.pitch);
  return { kind: 'performance', ...readCredits(tracks), parts, notes, grid };
}
