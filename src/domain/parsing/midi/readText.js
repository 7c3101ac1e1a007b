import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { cleanLabel } from '../labels';

const KARAOKE_TITLE_PREFIX = '@T';
const KARAOKE_TRACK_NAME = /^(soft karaoke|words|lyrics)$/i;

/** midi-file returns text as one character per byte. */
function decodeLabel(byteString) {
  return cleanLabel(legacyHookDecode(Uint8Array.from(byteString, (char) => char.charCodeAt(0))));
}

export function readTrackName(track) {
  const event = track.find(({ type }) => type === 'trackName');
  return event ? decodeLabel(event.text) : null;
}

function getTextEvents(tracks, type) {
  return tracks.flatMap((track) => track.filter((event) => event.type === type));
}

/** Returns `{title, composer}`. The first track names the piece unless it is one part of several. */
export function readCredits(tracks) {
  const [karaokeTitle, karaokeArtist] = getTextEvents(tracks, 'text')
    .filter(({ text }) => text.startsWith(KARAOKE_TITLE_PREFIX))
    .map(({ text }) => decodeLabel(text.slice(KARAOKE_TITLE_PREFIX.length)));
  const isPart = tracks.length > 1 && tracks[0].some(({ type }) => type === 'noteOn');
  const trackName = isPart ? null : readTrackName(tracks[0]);
  const sequenceName = KARAOKE_TRACK_NAME.test(trackName) ? null : trackName;
  return { title: karaokeTitle ?? sequenceName, composer: karaokeArtist ?? null };
}

/** Returns the ticks of the sung syllables: lyric events, or the text events of a .kar file. */
export function readLyricTicks(tracks) {
  const textEvents = getTextEvents(tracks, 'text');
  const isKaraoke = textEvents.some(({ text }) => text.startsWith('@'));
  return (isKaraoke ? textEvents : getTextEvents(tracks, 'lyrics'))
    .filter(({ text }) => text.trim() !== '' && !text.startsWith('@'))
    .map(({ absoluteTime }) => absoluteTime);
}
