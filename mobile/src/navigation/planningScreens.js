import { CopySeriesScreen } from '../screens/planning/CopySeriesScreen';
import { EditSeriesPlayersScreen } from '../screens/planning/EditSeriesPlayersScreen';
import { EditSeriesScreen } from '../screens/planning/EditSeriesScreen';
import { EditSeriesStartScreen } from '../screens/planning/EditSeriesStartScreen';
import { EditSessionScreen } from '../screens/planning/EditSessionScreen';
import { EndSeriesScreen } from '../screens/planning/EndSeriesScreen';
import { NewSeriesScreen } from '../screens/planning/NewSeriesScreen';
import { NewSessionScreen } from '../screens/planning/NewSessionScreen';
import { SeriesScreen } from '../screens/planning/SeriesScreen';
import { SessionsScreen } from '../screens/planning/SessionsScreen';
import { TransferPlayerScreen } from '../screens/planning/TransferPlayerScreen';
import { Stack } from './navigators';

export const coachPlanningScreens = (
  <>
    <Stack.Screen name="EditSession" component={EditSessionScreen} />
    <Stack.Screen name="Series" component={SeriesScreen} />
  </>
);

/** Registered only for managers, so that these screens close when the account loses the role. */
export const managerPlanningScreens = (
  <>
    <Stack.Screen name="CopySeries" component={CopySeriesScreen} />
    <Stack.Screen name="EditSeries" component={EditSeriesScreen} />
    <Stack.Screen name="EditSeriesPlayers" component={EditSeriesPlayersScreen} />
    <Stack.Screen name="EditSeriesStart" component={EditSeriesStartScreen} />
    <Stack.Screen name="EndSeries" component={EndSeriesScreen} />
    <Stack.Screen name="NewSeries" component={NewSeriesScreen} />
    <Stack.Screen name="NewSession" component={NewSessionScreen} />
    <Stack.Screen name="Sessions" component={SessionsScreen} />
    <Stack.Screen name="TransferPlayer" component={TransferPlayerScreen} />
  </>
);
