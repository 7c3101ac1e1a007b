import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { INPUT_OPTIONS } from '../../constants/inputOptions';
import { useTheme } from '../../contexts/PaletteContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../hooks/useStore';
import ListRow from '../ListRow';
import ListSection from '../ListSection';

/** Chooses the default input. */
export default function InputChoice() {
  const { colors } = useTheme();
  const { inputs, settings } = useServices();
  const defaultInput = useStore(settings.store, (state) => state.defaultInput);

  return (
    <ListSection>
      {INPUT_OPTIONS.map(({ value, ...row }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === defaultInput}
          tone={value === defaultInput ? 'accent' : 'info'}
          onPress={() => inputs.selectInput(value)}
          trailing={
            value === defaultInput ? (
              <CircleCheck size={22} color={colors.accentText} />
            ) : (
              <Circle size={22} color={colors.textMuted} />
            )
          }
          {...row}
        />
      ))}
    </ListSection>
  );
}
