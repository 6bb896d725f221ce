import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ColorSchemeContext } from '../theme';
import { Screen } from './Screen';

/** A Screen that is dark whatever the phone's setting, for looking at pictures. */
export function DarkScreen(screenProps) {
  const isFocused = useIsFocused();

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen {...screenProps} />
    </ColorSchemeContext>
  );
}
