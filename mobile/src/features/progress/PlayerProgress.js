import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';
import { useProgressSegments } from './segments';

/** Fills the family's Progress tab and the staff's Progress screen. */
export function PlayerProgress({ player, segmentName, onSegmentChange }) {
  const { t } = useTranslation('progress');
  const { segments, segment } = useProgressSegments(player.id, segmentName);

  return (
    <>
      {segments.length > 1 && (
        <View style={styles.control}>
          <SegmentedControl
            label={t('tabs:progress')}
            options={segments.map(({ name }) => ({ value: name, label: t(`segments.${name}`) }))}
            value={segment.name}
            onChange={onSegmentChange}
          />
        </View>
      )}
      <segment.Content player={player} />
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
