import { buildVoice } from './buildVoice';
import { groupBeams } from './groupBeams';
import { orientVoices } from './orientVoices';
import { getStaffPosition } from './planClefs';
import { groupByOnset, separateVoices } from './separateVoices';
import { markAccidentals, spellNote } from './spellNotes';

const MAX_GRACE_NOTE_COUNT = 12;

/** Merges unisons into one head, and gives each head its spelling and staff position. */
function positionHeads(event, part) {
  const heads = [];
  for (const { note, isOnset, isTied } of event.heads) {
    const unison = heads.find((head) => head.note.pitch === note.pitch);
    if (unison) {
      unison.noteIds.push(note.id);
      Object.assign(unison, {
        isOnset: unison.isOnset || isOnset,
        isTied: unison.isTied || isTied,
      });
    } else {
      const spelling = part.getSpelling(note);
      const position = getStaffPosition(spelling.diatonicIndex, event.register);
      heads.push({ note, noteIds: [note.id], isOnset, isTied, spelling, position });
    }
  }
  return heads.sort((first, second) => first.position - second.position);
}

function createGraceHeads(event, key) {
  const owner = event.heads
    .filter((head) => head.isOnset && head.note.graceNotes?.length > 0)
    .pop();
  return (owner?.note.graceNotes.slice(-MAX_GRACE_NOTE_COUNT) ?? []).map((graceNote) => {
    const spelling = spellNote(graceNote, key);
    return { spelling, position: getStaffPosition(spelling.diatonicIndex, event.register) };
  });
}

function listStruckChords(onsetGroups) {
  return onsetGroups.flatMap((events) => [
    ...events.flatMap((event) => event.graceHeads.map((head) => [head])),
    events.flatMap((event) => event.heads.filter((head) => head.isOnset)),
  ]);
}

function markClefChanges(onsetGroups, startClef) {
  let clef = startClef;
  for (const [event] of onsetGroups) {
    if (event.register.clef !== clef) event.newClef = event.register.clef;
    clef = event.register.clef;
  }
  return clef;
}

/** Writes one hand's notes of a bar as `{hand, startClef, endClef, voices}`. */
export function buildStaff(part, { bar, startBeat, barNode, span }) {
  const { clef: startClef } = part.getRegister(startBeat);
  const segments = part.listSegments(bar).map((segment) => ({
    ...segment,
    start: segment.start + span.start,
    end: segment.end + span.start,
  }));
  const key = part.getKey(bar);

  const voices = separateVoices(segments).map((voiceSegments) => {
    const isBarRest = segments.length === 0 && span.end - span.start > barNode.end - 1e-3;
    const events = isBarRest
      ? [{ ...span, valueBeats: 4, dotCount: 0, heads: [], isBarRest }]
      : buildVoice(voiceSegments, barNode, span);
    for (const event of events) {
      event.register = part.getRegister(startBeat + event.start - span.start);
      event.heads = positionHeads(event, part);
      event.graceHeads = createGraceHeads(event, key);
    }
    return { events, stemGroups: groupBeams(events, barNode) };
  });
  orientVoices(voices, barNode);

  const onsetGroups = groupByOnset(
    voices
      .flatMap(({ events }) => events.filter((event) => event.heads.length > 0))
      .sort((first, second) => first.start - second.start)
  );
  const previousSpellings = part.listSegments(bar - 1).map(({ note }) => part.getSpelling(note));
  const isSameKey = bar > 1 && part.getKey(bar - 1).fifths === key.fifths;
  markAccidentals(listStruckChords(onsetGroups), key.fifths, isSameKey ? previousSpellings : []);
  return { hand: part.hand, startClef, endClef: markClefChanges(onsetGroups, startClef), voices };
}
