// The light theme of LOOK.md on an A4 page. Lengths are in points.

export const COLORS = {
  text: '#111827',
  textSecondary: '#5B6472',
  background: '#F5F6FA',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  borderStrong: '#CBD0DA',
  primary: '#2563EB',
  link: '#1D4ED8',
  tint: '#E8EFFE',
  heroStart: '#14307F',
  accent: '#DFF24B',
  onAccent: '#1A2E05',
  success: '#15803D',
  successBackground: '#DCFCE7',
  warning: '#B45309',
  danger: '#B91C1C',
  dangerBackground: '#FEE2E2',
};

export const TEXT_STYLES = {
  title: { font: 'extraBold', size: 28, lineHeight: 33, color: COLORS.text },
  figure: { font: 'extraBold', size: 20, lineHeight: 27, color: COLORS.text },
  heading: { font: 'extraBold', size: 14, lineHeight: 20, color: COLORS.text },
  body: { font: 'regular', size: 11, lineHeight: 16.5, color: COLORS.text },
  bodyStrong: { font: 'semiBold', size: 11.5, lineHeight: 17, color: COLORS.text },
  label: { font: 'semiBold', size: 10, lineHeight: 14, color: COLORS.text },
  caption: { font: 'regular', size: 9, lineHeight: 13, color: COLORS.textSecondary },
};

/** The area of a page that holds content. */
export const FRAME = { left: 44, right: 551, width: 507, top: 44, bottom: 778 };
