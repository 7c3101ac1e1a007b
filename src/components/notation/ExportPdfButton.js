import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import Button from '../Button';
import IconButton from '../IconButton';

/** Builds the level's PDF and opens the share sheet. `isIconOnly` suits a header. */
export default function ExportPdfButton({ songId, level, isIconOnly, style }) {
  const { pdfExporter, toasts } = useServices();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    setIsBusy(true);
    try {
      await pdfExporter.sharePdf(songId, level);
    } catch {
      toasts.show('We couldn’t make the PDF. Check that you have free space and try again.', {
        tone: 'danger',
      });
    } finally {
      setIsBusy(false);
    }
  }

  const props = { icon: Share, label: 'Export PDF', isBusy, onPress: handlePress, style };
  if (isIconOnly) return <IconButton {...props} />;
  return <Button title="Export PDF" variant="secondary" {...props} />;
}
