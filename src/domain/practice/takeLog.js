import { isHandSelected } from './noteRoles';
import { computeAccuracy, createScorecard, createTally } from './scorecard';

/** True if playing `hands` covers every note of `requiredHands` that the lesson has. */
function coversHands(lesson, hands, requiredHands) {
  return ['L', 'R'].every(
    (hand) =>
      isHandSelected(hands, hand) ||
      !isHandSelected(requiredHands, hand) ||
      lesson.noteCounts[hand] === 0
  );
}

/**
 * Records one take, which may span several runs. Where options change during it, the take reports the
 * easiest under which a note was scored: the lowest tempo, and wait mode if that was ever on.
 */
export function createTakeLog(lesson, requiredHands) {
  const scorecard = createScorecard(lesson.bars.length);
  const unplayedBars = new Set(lesson.playOrder);
  const passTallies = new Map();
  let usedOptions = null;

  function incrementPass(passIndex, field) {
    if (!passTallies.has(passIndex)) passTallies.set(passIndex, createTally());
    passTallies.get(passIndex)[field] += 1;
  }

  function addJudgement(judgement, { tempoPct, waitMode, hands, loop, input }) {
    scorecard.addJudgement(judgement);
    incrementPass(judgement.note.passIndex, judgement.result === 'hit' ? 'hits' : 'misses');
    const used = usedOptions ?? { tempoPct, waitMode, hands };
    usedOptions = {
      tempoPct: Math.min(used.tempoPct, tempoPct),
      waitMode: used.waitMode || waitMode,
      hands: used.hands === hands ? hands : 'both',
      loopA: loop?.[0] ?? null,
      loopB: loop?.[1] ?? null,
      input,
    };
  }

  /** Counts an extra against the bar and hand of `nearestNote`, or else against `playedBar`. */
  function addExtra({ nearestNote }, playedBar) {
    const { bar, passIndex } = nearestNote ?? playedBar;
    scorecard.addExtra(bar, nearestNote?.hand ?? null);
    incrementPass(passIndex, 'extras');
  }

  return {
    addJudgement,
    addExtra,
    getBarAccuracy: scorecard.getBarAccuracy,
    hasScoredNotes: () => scorecard.getScoredCount() > 0,
    addPlayedBar(bar, hands) {
      if (coversHands(lesson, hands, requiredHands)) unplayedBars.delete(bar);
    },
    /** Returns the accuracy of a loop pass, and deletes its tally. */
    closePass(passIndex) {
      const tally = passTallies.get(passIndex) ?? createTally();
      passTallies.delete(passIndex);
      return computeAccuracy(tally);
    },
    resetPasses: () => passTallies.clear(),
    summarise: () => ({
      ...scorecard.summarise(),
      ...usedOptions,
      isComplete: unplayedBars.size === 0,
    }),
  };
}
