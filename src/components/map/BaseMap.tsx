import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import { spacing } from '../../design-system';
import { isPolar } from '../../lib/geo/map/camera';
import { useAppStore } from '../../store/hooks';
import { Text } from '../ui';
import { OfflineMap } from './offline/OfflineMap';
import type { OfflineMapProps } from './offline/OfflineMap';

/** The tile map while online, and otherwise the offline map. Map tiles do not reach the poles. */
export function BaseMap({ obstacles, pin, ...props }: OfflineMapProps): ReactElement {
  const { errors, views } = useServices();
  const isOnline = useAppStore(({ connectivity }) => connectivity.mode === 'online');
  return (
    // A damaged asset must not take the alert's text down with the map.
    <ErrorBoundary fallback={<UnavailableMap />} onError={(error) => errors.logError('draw map', error)}>
      {views.TileMap && isOnline && !isPolar(props.camera.center) ? (
        <views.TileMap {...props} />
      ) : (
        <OfflineMap {...props} obstacles={obstacles} pin={pin} />
      )}
    </ErrorBoundary>
  );
}

function UnavailableMap(): ReactElement {
  return (
    <View style={styles.unavailable}>
      <Text variant="caption">{"The map couldn't be drawn."}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: { flex: 1, justifyContent: 'flex-end', padding: spacing.lg },
});
