import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { AttendanceChart } from './AttendanceChart';
import { AttendanceHero } from './AttendanceHero';
import { ClassAttendanceRow } from './ClassAttendanceRow';
import { FigureTiles } from './FigureTiles';
import { NoAttendanceState } from './NoAttendanceState';

const MAX_CLASS_ROW_COUNT = 5;

export function OverviewFigures({ overview, periodName }) {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const { classes, session_count } = overview;
  const tiles = <FigureTiles overview={overview} periodName={periodName} />;

  if (session_count === 0) {
    return (
      <>
        <NoAttendanceState isCompact />
        {tiles}
      </>
    );
  }
  const showAllClasses = () => navigation.navigate('ClassAttendance', { periodName });
  return (
    <>
      <AttendanceHero
        figures={overview}
        actionLabel={t('attendance.action', { count: session_count })}
        onPress={() => navigation.navigate('PlayerAttendance', { periodName })}
      />
      {tiles}
      <SectionHeader
        title={t('classes.section')}
        actionLabel={t('classes.seeAll')}
        onAction={classes.length > MAX_CLASS_ROW_COUNT ? showAllClasses : undefined}
      />
      <ListGroup>
        {classes.slice(0, MAX_CLASS_ROW_COUNT).map((classFigures) => (
          <ClassAttendanceRow key={classFigures.id} classFigures={classFigures} periodName={periodName} />
        ))}
      </ListGroup>
      <SectionHeader title={t('weeks.section')} />
      <Card>
        <AttendanceChart key={periodName} overview={overview} />
      </Card>
    </>
  );
}
