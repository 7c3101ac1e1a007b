import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Gauge from 'lucide-react-native/icons/gauge';
import Hand from 'lucide-react-native/icons/hand';
import Music from 'lucide-react-native/icons/music';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { HAND_NAMES } from '../../constants/hands';
import { LEVEL_NAMES, LEVELS } from '../../constants/levels';
import {
  applyCoachTip,
  buildCoachTip,
  findNextStep,
  getTakeOptions,
  GOOD_TAKE_ACCURACY,
} from '../../domain/practice/coach';
import { formatBarRange } from '../../utils/formatBars';

function describeTip(song, { loopBars, suggestedTempoPct, weakHand }) {
  return [
    loopBars && { icon: Repeat, text: `Loop ${formatBarRange(song, loopBars)}` },
    suggestedTempoPct && { icon: Gauge, text: `Slow down to ${suggestedTempoPct}%` },
    weakHand && { icon: Hand, text: `${HAND_NAMES[weakHand]} on its own` },
  ].filter(Boolean);
}

function describeNextStep({ kind, options }) {
  const levelName = LEVEL_NAMES[options.level];
  return {
    bothHands: { icon: Hand, text: 'Put both hands together', actionTitle: 'Both hands' },
    waitModeOff: {
      icon: Timer,
      text: 'Play in time, with wait mode off',
      actionTitle: 'Play in time',
    },
    faster: { icon: Gauge, text: `Speed up to ${options.tempoPct}%`, actionTitle: 'Speed up' },
    wholePiece: { icon: Music, text: 'Play the whole piece', actionTitle: 'Play it all' },
    nextLevel: {
      icon: ChevronsUp,
      text: `Move up to ${levelName}`,
      actionTitle: `Try ${levelName}`,
    },
  }[kind];
}

function describePiece({ song, arrangement }, take, { requiredHands, needsCompleteTake }) {
  const hasHand = (hand) => arrangement.notes.some((note) => note.hand === hand);
  const nextLevel = song.levels?.[LEVELS[LEVELS.indexOf(take.level) + 1]];
  return {
    hasBothHands: requiredHands === 'both' && hasHand('L') && hasHand('R'),
    needsCompleteTake,
    hasNextLevel: !take.lessonId && nextLevel?.noteCount > arrangement.notes.length,
  };
}

/**
 * Returns the coach's advice on a take in the player's words: `{title, lines, actionTitle, options}`,
 * where `options` are the practice options that follow it. `goal` is `{requiredHands, needsCompleteTake}`.
 */
export function getCoachAdvice(lesson, take, goal) {
  const tip = buildCoachTip(take);
  if (tip) {
    return {
      title: 'Your coach suggests',
      lines: describeTip(lesson.song, tip),
      actionTitle: 'Apply tip',
      options: applyCoachTip(take, tip),
    };
  }
  const nextStep = findNextStep(take, describePiece(lesson, take, goal));
  if (nextStep) {
    const { actionTitle, ...line } = describeNextStep(nextStep);
    return {
      title: 'Your next step',
      lines: [line],
      actionTitle,
      options: nextStep.options,
    };
  }
  const text =
    take.accuracy >= GOOD_TAKE_ACCURACY
      ? 'This piece is yours. Play it now and then to keep it'
      : `Play it once more and aim for ${GOOD_TAKE_ACCURACY}%`;
  return {
    title: 'Your coach says',
    lines: [{ icon: RotateCcw, text }],
    actionTitle: 'Play again',
    options: getTakeOptions(take),
  };
}
