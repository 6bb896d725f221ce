import { EditCallUpsScreen } from '../screens/tournaments/EditCallUpsScreen';
import { EditTournamentScreen } from '../screens/tournaments/EditTournamentScreen';
import { NewCallUpsScreen } from '../screens/tournaments/NewCallUpsScreen';
import { NewProgrammeEntriesScreen } from '../screens/tournaments/NewProgrammeEntriesScreen';
import { NewTournamentScreen } from '../screens/tournaments/NewTournamentScreen';
import { TournamentPlayersScreen } from '../screens/tournaments/TournamentPlayersScreen';
import { TournamentScreen } from '../screens/tournaments/TournamentScreen';
import { TournamentsOverviewScreen } from '../screens/tournaments/TournamentsOverviewScreen';
import { TournamentsScreen } from '../screens/tournaments/TournamentsScreen';
import { Stack } from './navigators';

export const playerTournamentScreens = (
  <>
    <Stack.Screen name="Tournaments" component={TournamentsScreen} getId={({ params }) => params.playerId} />
    <Stack.Screen
      name="Tournament"
      component={TournamentScreen}
      getId={({ params }) => `${params.tournamentId} ${params.playerId}`}
    />
  </>
);

export const coachTournamentScreens = (
  <>
    <Stack.Screen name="TournamentsOverview" component={TournamentsOverviewScreen} />
    <Stack.Screen
      name="TournamentPlayers"
      component={TournamentPlayersScreen}
      getId={({ params }) => params.tournamentId}
    />
    <Stack.Screen name="NewProgrammeEntries" component={NewProgrammeEntriesScreen} />
    <Stack.Screen name="NewCallUps" component={NewCallUpsScreen} />
    <Stack.Screen name="EditCallUps" component={EditCallUpsScreen} />
  </>
);

export const managerTournamentScreens = (
  <>
    <Stack.Screen name="NewTournament" component={NewTournamentScreen} />
    <Stack.Screen name="EditTournament" component={EditTournamentScreen} />
  </>
);
