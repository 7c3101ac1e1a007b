import Music from 'lucide-react-native/icons/music';
import Volume from 'lucide-react-native/icons/volume-2';
import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getPitchName } from '../../domain/music/pitch';
import { useStore } from '../../hooks/useStore';
import ListRow from '../ListRow';
import ListSection from '../ListSection';
import SwitchRow from '../SwitchRow';
import MidiDeviceRow from './MidiDeviceRow';

export default function ConnectedDeviceSection({ device }) {
  const { midiDevices, settings } = useServices();
  const soundedIds = useStore(settings.store, (state) => state.soundedMidiDeviceIds);
  const [lastPitch, setLastPitch] = useState(null);

  useEffect(
    () => midiDevices.subscribe((event) => event.type === 'noteOn' && setLastPitch(event.pitch)),
    [midiDevices]
  );

  function handleSoundChange(isSounded) {
    const otherIds = soundedIds.filter((id) => id !== device.id);
    settings.update({ soundedMidiDeviceIds: isSounded ? [...otherIds, device.id] : otherIds });
  }

  return (
    <ListSection title="Your keyboard">
      <MidiDeviceRow device={device} />
      <ListRow
        icon={Music}
        tone={lastPitch === null ? 'info' : 'success'}
        title={
          lastPitch === null ? 'Play a key to test it' : `You played ${getPitchName(lastPitch)}`
        }
      />
      <SwitchRow
        icon={Volume}
        title="Play piano sound"
        detail="For a keyboard with no speakers"
        value={soundedIds.includes(device.id)}
        onChange={handleSoundChange}
      />
    </ListSection>
  );
}
