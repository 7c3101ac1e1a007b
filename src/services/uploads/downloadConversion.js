import { LEVELS } from '../../constants/levels';

/** Resolves to the result of a ready file, in the format of `songs.completeSong`. */
export async function downloadConversion({ api, session }, remoteFileId) {
  const [score, notesByLevel] = await session.callAuthorized((accessToken) =>
    Promise.all([
      api.getFileScore(accessToken, remoteFileId),
      api.getFileArrangements(accessToken, remoteFileId),
    ])
  );
  const { song, difficulties, source, confidence, lowConfidenceBars } = score;
  const arrangements = LEVELS.map((level) => ({
    level,
    difficulty: difficulties[level],
    notes: notesByLevel[level],
  }));
  return { source, confidence, lesson: { song: { ...song, lowConfidenceBars }, arrangements } };
}
