const SHARED_COLORS = {
  primary: '#2563EB',
  successFill: '#15803D',
  warningFill: '#B45309',
  dangerFill: '#C81E1E',
  // Also the text colour on successFill, warningFill and dangerFill.
  onPrimary: '#FFFFFF',
  heroStart: '#14307F',
  heroEnd: '#2563EB',
  onHero: '#FFFFFF',
  onHeroSecondary: '#EEF3FF',
  accent: '#DFF24B',
  onAccent: '#1A2E05',
  backdrop: '#050912',
  // Behind onHero text or icons that lie over a picture.
  scrim: '#050912B8',
  // Outlines the light theme's `inverse` on a screen that is always dark.
  inverseBorder: '#34425F',
  shadow: '#0B122024',
  // Drawings over a video. Text on them is `backdrop`.
  shapes: { yellow: '#DFF24B', white: '#FFFFFF', red: '#FF5A5F', blue: '#4CC9FF' },
  // The levels of young players, by `ranking`.
  levels: { blanc: '#FFFFFF', violet: '#8B5CF6', rouge: '#EF4444', orange: '#F97316', vert: '#22C55E' },
};

const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  background: '#F5F6FA',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  muted: '#EEF0F5',
  border: '#E5E7EB',
  borderStrong: '#CBD0DA',
  text: '#111827',
  textSecondary: '#5B6472',
  inverse: '#111827',
  onInverse: '#FFFFFF',
  link: '#1D4ED8',
  // Bars and focus rings, for which `primary` lacks contrast on a dark surface.
  indicator: '#2563EB',
  tint: '#E8EFFE',
  success: '#166534',
  successBackground: '#DCFCE7',
  warning: '#92400E',
  warningBackground: '#FEF3C7',
  danger: '#B91C1C',
  dangerBackground: '#FEE2E2',
  avatars: [
    { foreground: '#9D174D', background: '#FCE7F3' },
    { foreground: '#1E40AF', background: '#DBEAFE' },
    { foreground: '#9A3412', background: '#FFEDD5' },
    { foreground: '#5B21B6', background: '#EDE9FE' },
    { foreground: '#166534', background: '#DCFCE7' },
    { foreground: '#155E75', background: '#CFFAFE' },
    { foreground: '#854D0E', background: '#FEF3C7' },
  ],
};

const DARK_PALETTE = {
  ...SHARED_COLORS,
  background: '#0B1220',
  surface: '#151E30',
  surfaceRaised: '#34425F',
  muted: '#1E2940',
  border: '#263147',
  borderStrong: '#3A4763',
  text: '#F3F4F6',
  textSecondary: '#A3AEC2',
  inverse: '#34425F',
  onInverse: '#FFFFFF',
  link: '#93B4FD',
  indicator: '#93B4FD',
  tint: '#1A2C55',
  success: '#86EFAC',
  successBackground: '#12351F',
  warning: '#FCD34D',
  warningBackground: '#3B2C0B',
  danger: '#FCA5A5',
  dangerBackground: '#451A1A',
  avatars: [
    { foreground: '#F9A8D4', background: '#4A1D36' },
    { foreground: '#A9C4FE', background: '#1C3263' },
    { foreground: '#FDBA74', background: '#482611' },
    { foreground: '#C4B5FD', background: '#33245F' },
    { foreground: '#86EFAC', background: '#143B24' },
    { foreground: '#67E8F9', background: '#123A47' },
    { foreground: '#FCD34D', background: '#40310D' },
  ],
};

/** Adds `tones`: the colour pairs behind the `tone` prop of badges, banners and icon tiles. */
function addTones(palette) {
  return {
    ...palette,
    tones: {
      neutral: { foreground: palette.textSecondary, background: palette.muted },
      info: { foreground: palette.link, background: palette.tint },
      success: { foreground: palette.success, background: palette.successBackground },
      warning: { foreground: palette.warning, background: palette.warningBackground },
      danger: { foreground: palette.danger, background: palette.dangerBackground },
      accent: { foreground: palette.onAccent, background: palette.accent },
    },
  };
}

export const LIGHT_COLORS = addTones(LIGHT_PALETTE);
export const DARK_COLORS = addTones(DARK_PALETTE);
