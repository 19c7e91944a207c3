import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAreaLabel } from '../../components/alert/useAreaLabel';
import { bindUnitsToNumbers } from '../../components/bindUnitsToNumbers';
import { AreaMap } from '../../components/map/AreaMap';
import { useUserLocations } from '../../components/map/useUserLocations';
import { Card, Icon, Text } from '../../components/ui';
import { colors, sizes, spacing } from '../../design-system';
import type { CircularArea } from '../../lib/geo/coordinates';
import { describeProximity } from '../../lib/geo/proximity';

const MAP_HEIGHT = 184;

/** Whether the area concerns the reader comes before the map, so that a small screen shows it first. */
export function AreaCard({ area, color }: { area: CircularArea; color: string }): ReactElement {
  const areaLabel = useAreaLabel(area);
  const proximity = describeProximity(area, useUserLocations());
  return (
    <Card isPadded={false}>
      <View accessible style={styles.summary}>
        {proximity?.isInside ? <Icon icon={LocateFixed} color={color} /> : <Icon icon={MapPin} />}
        <View style={styles.texts}>
          <Text weight="semibold" color={colors.textPrimary}>
            {bindUnitsToNumbers(proximity?.sentence ?? areaLabel)}
          </Text>
          {proximity && <Text variant="caption">{bindUnitsToNumbers(areaLabel)}</Text>}
        </View>
      </View>
      <AreaMap area={area} color={color} height={MAP_HEIGHT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
});
