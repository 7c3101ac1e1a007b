import { useState } from 'react';
import licences from '../../content/generated/licences.generated.json';
import AppText from '../AppText';
import ListRow from '../ListRow';
import ListSection from '../ListSection';
import Sheet from '../Sheet';

/** Joins the lines of each paragraph, because licence files are wrapped for a wider screen. */
function unwrapLines(text) {
  return text.replace(/([^\n])\n(?!\n) */g, '$1 ');
}

export default function LicenceSection() {
  const [openLicence, setOpenLicence] = useState(null);

  return (
    <>
      <ListSection title="Open-source licences">
        {licences.map((entry) => (
          <ListRow
            key={entry.name}
            title={entry.name}
            detail={entry.licence}
            onPress={entry.text ? () => setOpenLicence(entry) : undefined}
          />
        ))}
      </ListSection>
      {openLicence && (
        <Sheet visible title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <AppText variant="secondary" selectable>
            {unwrapLines(openLicence.text)}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
