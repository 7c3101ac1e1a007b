import { RELEASE_MS } from './samples';

/** Android allows an app about 40 audio tracks; mixed tracks and the microphone need some of them. */
export const MAX_PLAYER_COUNT = 28;

const RELEASE_STEP_COUNT = 4;

/** Fades `player` out from `volume`, then calls `onSilent`. Returns a function that cancels the fade. */
export function fadeOut(player, volume, onSilent) {
  let remainingStepCount = RELEASE_STEP_COUNT;
  const interval = setInterval(() => {
    remainingStepCount -= 1;
    player.setVolume(volume * (remainingStepCount / RELEASE_STEP_COUNT) ** 2);
    if (remainingStepCount > 0) return;
    clearInterval(interval);
    onSilent();
  }, RELEASE_MS / RELEASE_STEP_COUNT);
  return () => clearInterval(interval);
}

/**
 * A bounded set of loaded, rewound players, for sounds that must start at once. A slot is `'idle'`,
 * `'playing'`, `'fading'` or `'rewinding'`, and slots are ordered from least to most recently used.
 */
export function createPlayerPool({ audioOutput, onError }) {
  let slots = [];

  const listIdleSlots = (sampleName) =>
    slots.filter((slot) => slot.state === 'idle' && slot.sampleName === sampleName);

  function removeSlot(slot) {
    slots = slots.filter((other) => other !== slot);
    slot.state = 'removed';
    slot.cancelFade?.();
    slot.player.release();
  }

  /** Prefers a spare player of a sample to its only one, and any idle player to a sounding one. */
  function findEvictableSlot() {
    const idleSlots = slots.filter((slot) => slot.state === 'idle');
    return (
      idleSlots.find((slot) => listIdleSlots(slot.sampleName).length > 1) ??
      idleSlots[0] ??
      slots[0]
    );
  }

  function addSlot(sampleName) {
    if (slots.length >= MAX_PLAYER_COUNT) removeSlot(findEvictableSlot());
    const slot = { sampleName, player: audioOutput.createSamplePlayer(sampleName), state: 'idle' };
    slots.push(slot);
    return slot;
  }

  function rewindSlot(slot) {
    slot.state = 'rewinding';
    // A slot that is removed during the seek may reject it, which is not a failure.
    slot.player.rewind().then(
      () => {
        if (slot.state === 'rewinding') slot.state = 'idle';
      },
      (error) => slot.state === 'rewinding' && onError(error)
    );
  }

  /** Starts a sound, and returns the function that releases it. */
  function playSound({ sampleName, rate, volume }) {
    const slot = listIdleSlots(sampleName)[0] ?? addSlot(sampleName);
    slots = [...slots.filter((other) => other !== slot), slot];
    slot.state = 'playing';
    try {
      slot.player.play({ rate, volume });
    } catch (error) {
      slot.state = 'idle';
      onError(error);
      return () => {};
    }
    let isReleased = false;
    return function releaseSound() {
      if (isReleased || slot.state !== 'playing') return;
      isReleased = true;
      slot.state = 'fading';
      slot.cancelFade = fadeOut(slot.player, volume, () => rewindSlot(slot));
    };
  }

  /** Loads one player for each of `sampleNames`, then a spare each for repeated notes, as far as fits. */
  function loadSamples(sampleNames) {
    slots
      .filter((slot) => slot.state === 'idle' && !sampleNames.includes(slot.sampleName))
      .forEach(removeSlot);
    for (const copyCount of [1, 2]) {
      for (const sampleName of sampleNames) {
        const loadedCount = slots.filter((slot) => slot.sampleName === sampleName).length;
        if (loadedCount < copyCount && slots.length < MAX_PLAYER_COUNT) addSlot(sampleName);
      }
    }
  }

  return { playSound, loadSamples, releaseAll: () => slots.forEach(removeSlot) };
}
