import { HAND_COLORS } from '../../constants/hands';
import { useServices } from '../../contexts/ServicesContext';
import { WRONG_KEYS_BEFORE_HINT } from '../../domain/practice/waitMatcher';
import { useStore } from '../../hooks/useStore';
import PianoKeys from '../keyboard/PianoKeys';

function getHeldColor(mark) {
  if (!mark) return 'accentFill';
  return mark.result === 'hit' ? HAND_COLORS[mark.hand] : 'danger';
}

/** The keys, with finger hints on those that are due, and held keys coloured by their result. */
export default function PracticeKeys({ session, keyMonitor, ...keyProps }) {
  const { settings } = useServices();
  const noteNames = useStore(settings.store, (state) => state.noteNames);
  const dueNotes = useStore(session.store, (state) => state.dueNotes);
  const marks = useStore(session.store, (state) => state.marks);
  const isEmphasised = useStore(
    session.store,
    (state) => state.options.waitMode && state.wrongKeyCount >= WRONG_KEYS_BEFORE_HINT
  );
  const heldPitches = useStore(keyMonitor.store, (state) => state.heldPitches);

  const keyStates = {};
  for (const pitch of heldPitches) {
    const color = getHeldColor(marks.find((mark) => mark.pitch === pitch));
    keyStates[pitch] = { color, isHeld: true };
  }
  for (const { pitch, hand, finger } of dueNotes) {
    keyStates[pitch] = { color: HAND_COLORS[hand], ...keyStates[pitch], finger, isEmphasised };
  }

  return <PianoKeys keyStates={keyStates} noteNames={noteNames} {...keyProps} />;
}
