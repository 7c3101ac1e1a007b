export function createMemoryVibrator() {
  const playedKinds = [];
  return { playedKinds, play: (feedbackKind) => playedKinds.push(feedbackKind) };
}
