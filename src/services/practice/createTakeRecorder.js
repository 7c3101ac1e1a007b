import { createTakeLog } from '../../domain/practice/takeLog';
import { createPracticeTimer } from './createPracticeTimer';

const MAX_MARK_COUNT = 8;

/**
 * Records one take from a run's events, and keeps the feedback that the screen shows of it: `marks` (the
 * latest result on each of a few keys), `wrongKeyCount` (since the last judged note) and `perBarAccuracy`.
 */
export function createTakeRecorder({ lesson, requiredHands, clock, haptics, practiceTime }) {
  const log = createTakeLog(lesson, requiredHands);
  const timer = createPracticeTimer({ practiceTime });
  let feedback = { marks: [], wrongKeyCount: 0, perBarAccuracy: lesson.bars.map(() => null) };
  let markCount = 0;
  let startedAt = null;

  const updateFeedback = (patch) => {
    feedback = { ...feedback, ...patch };
  };
  const listOtherMarks = (pitch) => feedback.marks.filter((mark) => mark.pitch !== pitch);

  function addMark(pitch, result, hand) {
    // Marks reuse a ring of slots, so that the screen updates a view instead of mounting one.
    const slotIndex = markCount % MAX_MARK_COUNT;
    const otherMarks = listOtherMarks(pitch).filter((mark) => mark.slotIndex !== slotIndex);
    markCount += 1;
    updateFeedback({ marks: [...otherMarks, { slotIndex, pitch, result, hand }] });
  }

  function addJudgement(judgement, conditions) {
    const { note, result } = judgement;
    log.addJudgement(judgement, conditions);
    // An early, late or wrong press was marked when it happened.
    if (result === 'hit' || result === 'missed') addMark(note.pitch, result, note.hand);
    updateFeedback({ wrongKeyCount: 0 });
  }

  function addExtra(extra, playedBar) {
    log.addExtra(extra, playedBar);
    addMark(extra.pitch, extra.reason, null);
    updateFeedback({ wrongKeyCount: feedback.wrongKeyCount + 1 });
    if (extra.reason === 'wrongKey') haptics.play('error');
  }

  function addPlayedBar(bar, hands) {
    log.addPlayedBar(bar, hands);
    const perBarAccuracy = feedback.perBarAccuracy.slice();
    perBarAccuracy[bar - 1] = log.getBarAccuracy(bar);
    updateFeedback({ perBarAccuracy });
  }

  function registerActivity() {
    startedAt ??= clock.getDate().toISOString();
    timer.registerActivity(clock.now());
  }

  return {
    timer,
    addJudgement,
    addExtra,
    addPlayedBar,
    registerActivity,
    closePass: log.closePass,
    getFeedback: () => feedback,
    hasScoredNotes: log.hasScoredNotes,
    clearMark: (pitch) => updateFeedback({ marks: listOtherMarks(pitch) }),
    startRun() {
      log.resetPasses();
      updateFeedback({ marks: [], wrongKeyCount: 0 });
    },
    summarise: () => ({ ...log.summarise(), ...timer.summarise(), startedAt }),
  };
}
