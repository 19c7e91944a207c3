import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { bindUnitsToNumbers } from '../../components/bindUnitsToNumbers';
import { Icon, IconButton, LargeHeader, PressableScale, Text } from '../../components/ui';
import { colors, maxFontScales, sizes, spacing } from '../../design-system';
import { formatRadius } from '../../lib/geo/formatGeography';
import type { AppState } from '../../store/appStore';
import { useAppStore } from '../../store/hooks';

function describeWatchedArea({ settings, liveLocation }: AppState): string {
  const areaName = settings.homeLabel ?? (liveLocation && 'Around you');
  const radius = bindUnitsToNumbers(formatRadius(settings.radiusKm));
  return areaName === null ? 'All areas' : `${areaName} · ${radius}`;
}

interface AlertsHeaderProps {
  isRefreshing: boolean;
  onRefresh(): void;
}

export function AlertsHeader({ isRefreshing, onRefresh }: AlertsHeaderProps): ReactElement {
  const navigation = useNavigation();
  const watchedArea = useAppStore(describeWatchedArea);
  const refreshButton = (
    <IconButton
      icon={RotateCw}
      label="Check for new alerts"
      color={colors.textSecondary}
      disabled={isRefreshing}
      onPress={onRefresh}
    />
  );
  return (
    <View>
      <LargeHeader title="Alerts" trailing={refreshButton} />
      <PressableScale
        aria-label={`Change home area, ${watchedArea}`}
        onPress={() => navigation.navigate('HomeArea')}
        style={styles.area}
      >
        <Icon icon={MapPin} size="xs" />
        <Text
          variant="control"
          weight="regular"
          color={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.heading}
        >
          {watchedArea}
        </Text>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins extend the touch target into the space around the line.
  area: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
