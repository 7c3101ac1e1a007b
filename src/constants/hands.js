export const HAND_COLORS = { L: 'leftHand', R: 'rightHand' };

export const HAND_NAMES = { L: 'Left hand', R: 'Right hand', both: 'Both hands' };
