import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { colors, spacing } from '../../../design-system';
import type { Country } from '../../../lib/geo/Geodata';
import { Banner, Section, Select, TextField } from '../../ui';
import type { PostalSearch } from './usePostalSearch';

const MIN_COUNTRY_WIDTH = 156;
const MIN_CODE_WIDTH = 124;
/** On a narrower screen the icon would clip the placeholder. */
const MIN_WINDOW_WIDTH_FOR_ICON = 380;
const MAX_POSTAL_CODE_LENGTH = 40;

interface PostalCodeFieldsProps {
  countries: Country[];
  country: Country;
  search: PostalSearch;
  onSearchByTown(): void;
}

export function PostalCodeFields({
  countries,
  country,
  search,
  onSearchByTown,
}: PostalCodeFieldsProps): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const createFieldStyle = (minWidth: number): ViewStyle => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: minWidth * fontScale,
  });
  const options = useMemo(
    () => countries.map(({ code, name }) => ({ value: code, label: name })),
    [countries],
  );

  return (
    <Section error={search.isErrorVisible ? 'Postal code not found.' : undefined}>
      <View style={styles.fields}>
        <View style={createFieldStyle(MIN_COUNTRY_WIDTH)}>
          <Select
            label="Country"
            options={options}
            value={country.code}
            onChange={(value) => search.setCountry(countries.find(({ code }) => code === value) ?? country)}
          />
        </View>
        {country.postalCodeFormat && (
          <View style={createFieldStyle(MIN_CODE_WIDTH)}>
            <TextField
              label="Postal code"
              isLabelHidden
              isInvalid={search.isErrorVisible}
              icon={width >= MIN_WINDOW_WIDTH_FOR_ICON ? Search : undefined}
              placeholder="Postal code"
              value={search.text}
              onChangeText={search.setText}
              onSubmitEditing={search.showError}
              onBlur={search.showError}
              maxLength={MAX_POSTAL_CODE_LENGTH}
              inputMode={country.postalCodeFormat === 'numeric' ? 'numeric' : 'text'}
              enterKeyHint="search"
              autoCapitalize="characters"
              autoComplete="postal-code"
              autoCorrect={false}
            />
          </View>
        )}
      </View>
      {!country.postalCodeFormat && (
        <Banner
          icon={Info}
          color={colors.textSecondary}
          message="Beaconline has no postal codes for this country."
          action={{ label: 'Search by town', onPress: onSearchByTown }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
