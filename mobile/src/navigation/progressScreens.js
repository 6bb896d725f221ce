import { EditRankingScreen } from '../screens/progress/EditRankingScreen';
import { EditResultScreen } from '../screens/progress/EditResultScreen';
import { NewRankingScreen } from '../screens/progress/NewRankingScreen';
import { NewResultScreen } from '../screens/progress/NewResultScreen';
import { RankingsScreen } from '../screens/progress/RankingsScreen';
import { ResultsScreen } from '../screens/progress/ResultsScreen';
import { StatisticsScreen } from '../screens/progress/StatisticsScreen';
import { Stack } from './navigators';

export const progressScreens = (
  <>
    <Stack.Screen name="Rankings" component={RankingsScreen} />
    <Stack.Screen name="NewRanking" component={NewRankingScreen} />
    <Stack.Screen name="EditRanking" component={EditRankingScreen} />
    <Stack.Screen name="Results" component={ResultsScreen} />
    <Stack.Screen name="NewResult" component={NewResultScreen} />
    <Stack.Screen name="EditResult" component={EditResultScreen} />
    <Stack.Screen name="Statistics" component={StatisticsScreen} />
  </>
);
