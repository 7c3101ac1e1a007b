/** The fermata sign, an arc over a dot, as one path in a 100 by 100 box. */
export const FERMATA_PATH =
  'M4 74C5 43 25 23 50 23S95 43 96 74a2.2 2.2 0 0 1-4.3.5C87 51 71 37 50 37S13 51 8.3 74.5A2.2 2.2 0 0 1 4 74Z' +
  'M50 56a10.5 10.5 0 1 0 0 21a10.5 10.5 0 1 0 0-21Z';
