import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Opens the system's share sheet with the file at `uri`. */
  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
};
