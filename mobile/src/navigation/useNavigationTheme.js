import { useMemo } from 'react';
import { typography, useTheme } from '../theme';

function createFont({ fontFamily }) {
  return { fontFamily, fontWeight: 'normal' };
}

const FONTS = {
  regular: createFont(typography.body),
  medium: createFont(typography.bodyStrong),
  bold: createFont(typography.heading),
  heavy: createFont(typography.title),
};

export function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.dangerFill,
      },
    }),
    [colors, isDark],
  );
}
