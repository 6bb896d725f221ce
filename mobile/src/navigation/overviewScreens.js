import { AttendanceExportScreen } from '../screens/overview/AttendanceExportScreen';
import { ClassAttendanceScreen } from '../screens/overview/ClassAttendanceScreen';
import { DueCertificatesScreen } from '../screens/overview/DueCertificatesScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { PlayerAttendanceScreen } from '../screens/overview/PlayerAttendanceScreen';
import { RepeatedAbsencesScreen } from '../screens/overview/RepeatedAbsencesScreen';
import { UnmarkedSessionsScreen } from '../screens/overview/UnmarkedSessionsScreen';
import { Stack } from './navigators';

/** The managers' overview and the lists behind its figures. */
export const overviewScreens = (
  <>
    <Stack.Screen name="Overview" component={OverviewScreen} />
    <Stack.Screen name="AttendanceExport" component={AttendanceExportScreen} />
    <Stack.Screen name="ClassAttendance" component={ClassAttendanceScreen} />
    <Stack.Screen name="DueCertificates" component={DueCertificatesScreen} />
    <Stack.Screen name="PlayerAttendance" component={PlayerAttendanceScreen} />
    <Stack.Screen name="RepeatedAbsences" component={RepeatedAbsencesScreen} />
    <Stack.Screen name="UnmarkedSessions" component={UnmarkedSessionsScreen} />
  </>
);
