import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { colors } from '../../../design-system';
import type { Town } from '../../../lib/geo/LocalityRepository';
import { useGeodata } from '../../../store/hooks';
import { Banner, NavigationRow, RowGroup } from '../../ui';
import { joinNames } from './selection';

export function TownResults({
  query,
  onSelect,
}: {
  query: string;
  onSelect(town: Town): void;
}): ReactElement {
  const geodata = useGeodata();
  const towns = useMemo(() => geodata?.searchTowns(query) ?? [], [geodata, query]);

  if (towns.length === 0) {
    return (
      <Banner
        icon={SearchX}
        title="No town found"
        message="Check the spelling, or search for a larger town nearby and move the pin."
        isAnnounced
      />
    );
  }
  return (
    <RowGroup>
      {towns.map((town) => (
        <NavigationRow
          key={town.id}
          icon={MapPin}
          iconColor={colors.textSecondary}
          title={town.name}
          subtitle={joinNames(town.regionName, town.countryName)}
          trailing={null}
          onPress={() => onSelect(town)}
        />
      ))}
    </RowGroup>
  );
}
