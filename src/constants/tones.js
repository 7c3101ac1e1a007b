/** The colour tokens of each tone of a badge, banner, toast or icon disc. */
export const TONES = {
  info: { foreground: 'textMuted', background: 'surfaceElevated' },
  accent: { foreground: 'accentText', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};
