import { getSelectedPartIds, togglePart } from '../../domain/arrangement/adjustments';
import ListSection from '../ListSection';
import SwitchRow from '../SwitchRow';

const ROLE_NAMES = { melody: 'Melody', bass: 'Bass line', accompaniment: 'Chords' };

export default function PartsPanel({ parts, adjustments, onChange }) {
  const selectedIds = getSelectedPartIds(parts, adjustments.partIds);
  const defaultsFirst = [
    ...parts.filter((part) => part.isDefault),
    ...parts.filter((part) => !part.isDefault),
  ];

  return (
    <ListSection footnote="The lesson is made from the parts that are on. At least one stays on.">
      {defaultsFirst.map(({ id, name, role }) => (
        <SwitchRow
          key={id}
          title={name}
          detail={ROLE_NAMES[role]}
          value={selectedIds.includes(id)}
          disabled={selectedIds.length === 1 && selectedIds[0] === id}
          onChange={() => onChange({ partIds: togglePart(parts, adjustments.partIds, id) })}
        />
      ))}
    </ListSection>
  );
}
