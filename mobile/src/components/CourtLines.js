import { Path } from 'react-native-svg';

// A court of 78 × 36 feet seen from above: outline, singles sidelines, service lines, centre line and net.
const COURT_PATH = 'M0 0H78V36H0Z M0 4.5H78 M0 31.5H78 M18 4.5V31.5 M60 4.5V31.5 M18 18H60 M39 0V36';

/** An SVG element; position it with `transform`. */
export function CourtLines(pathProps) {
  return <Path d={COURT_PATH} fill="none" {...pathProps} />;
}
