import { cloneElement, useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getComputerKeyLabel } from '../../domain/input/computerKeys';
import { getOctave, getPitchClass } from '../../domain/music/pitch';
import { getNoteLabel } from '../../domain/practice/noteLabels';
import PianoKey from './PianoKey';

/** Each C shows its octave. The other white keys show their names if `noteNames` is on. */
function getKeyLabel({ pitch, isBlack }, noteNames) {
  if (isBlack) return null;
  const label = getNoteLabel(noteNames, pitch);
  return getPitchClass(pitch) === 0 ? `${label ?? 'C'}${getOctave(pitch)}` : label;
}

/**
 * The keys of a PianoKeyboard. `keyStates` maps a lit key's pitch to its PianoKey props. With
 * `computerOctave`, keys show the computer key that plays them.
 */
export default function PianoKeys({ layout, height, keyStates, noteNames, computerOctave }) {
  const { inputs } = useServices();

  const restingKeys = useMemo(() => {
    function handleActivate(pitch) {
      inputs.emit({ type: 'noteOn', pitch });
      inputs.emit({ type: 'noteOff', pitch });
    }
    // White keys come first, so that black keys are drawn over them.
    return [...layout.keys]
      .sort((a, b) => a.isBlack - b.isBlack || a.pitch - b.pitch)
      .map((pianoKey) => (
        <PianoKey
          key={pianoKey.pitch}
          pianoKey={pianoKey}
          height={height}
          label={getKeyLabel(pianoKey, noteNames)}
          shortcut={computerOctave ? getComputerKeyLabel(pianoKey.pitch, computerOctave) : null}
          onActivate={handleActivate}
        />
      ));
  }, [computerOctave, height, inputs, layout, noteNames]);

  return restingKeys.map((element) =>
    keyStates[element.key] ? cloneElement(element, keyStates[element.key]) : element
  );
}
