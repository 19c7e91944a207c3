import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { colors } from '../../../design-system';
import type { CircularArea } from '../../../lib/geo/coordinates';
import { formatRadius } from '../../../lib/geo/formatGeography';
import { useGeodata } from '../../../store/hooks';
import {
  Button,
  Card,
  CompactHeader,
  ConfirmationDialog,
  Screen,
  SegmentedControl,
  Slider,
  TextField,
} from '../../ui';
import { AreaPicker } from '../AreaPicker';
import { LocationSearch } from './LocationSearch';
import { PostalCodeFields } from './PostalCodeFields';
import { ProgressRow } from './ProgressRow';
import { createTownSelection, getSelectionLabel } from './selection';
import type { Selection } from './selection';
import { SelectionCaption } from './SelectionCaption';
import { TownResults } from './TownResults';
import { useCountries } from './useCountries';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { usePostalSearch } from './usePostalSearch';

const SEARCH_MODES = [
  { value: 'postalCode', label: 'Postal code' },
  { value: 'town', label: 'Town' },
  { value: 'location', label: 'My location' },
] as const;

type SearchMode = (typeof SEARCH_MODES)[number]['value'];

const WORLD_CENTER = { lat: 0, lon: 0 };

interface AreaEditorProps {
  title: string;
  renderHeaderAction?(closeScreen: () => void): ReactNode;
  color?: string;
  initialSelection: Selection | null;
  initialRadiusKm: number;
  radiusLabel: string;
  radiusSteps: readonly number[];
  /** Adds a line under the map. */
  describeArea?(area: CircularArea): string;
  saveLabel: string;
  /** The screen closes afterwards. `label` names the centre. */
  onSave(area: CircularArea, label: string): void;
}

/** A whole screen that chooses a circle by postal code, town, current location or map pin. */
export function AreaEditor({
  title,
  renderHeaderAction,
  color = colors.accent,
  initialSelection,
  initialRadiusKm,
  radiusLabel,
  radiusSteps,
  describeArea,
  saveLabel,
  onSave,
}: AreaEditorProps): ReactElement {
  const geodata = useGeodata();
  const { countries, phoneCountry } = useCountries();
  const [chosenSelection, setChosenSelection] = useState<Selection>();
  const [radiusKm, setRadiusKm] = useState(initialRadiusKm);
  const [chosenMode, setChosenMode] = useState<SearchMode>();
  const [townQuery, setTownQuery] = useState('');
  const postalSearch = usePostalSearch(phoneCountry, setChosenSelection);

  const selection = chosenSelection ?? initialSelection;
  const area = selection && { center: selection.center, radiusKm };
  const mode = chosenMode ?? (phoneCountry?.postalCodeFormat === null ? 'town' : 'postalCode');
  const isListingTowns = townQuery.trim() !== '';
  const hasChanges = area !== null && (chosenSelection !== undefined || radiusKm !== initialRadiusKm);
  const { dialogProps, closeScreen } = useDiscardConfirmation(hasChanges);

  function clearSearch(): void {
    Keyboard.dismiss();
    postalSearch.setText('');
    setTownQuery('');
  }

  function changeMode(nextMode: SearchMode): void {
    clearSearch();
    setChosenMode(nextMode);
  }

  function changeSelection(nextSelection: Selection): void {
    clearSearch();
    setChosenSelection(nextSelection);
  }

  function saveArea(): void {
    // Saving would keep the previous point while the field shows another code.
    if (postalSearch.isUnresolved) {
      postalSearch.showError();
    } else if (area && selection) {
      onSave(area, getSelectionLabel(selection, geodata));
      closeScreen();
    }
  }

  return (
    <Screen
      header={<CompactHeader title={title} trailing={renderHeaderAction?.(closeScreen)} />}
      footer={!isListingTowns && <Button label={saveLabel} disabled={!area} onPress={saveArea} />}
    >
      <SegmentedControl label="Find a place by" options={SEARCH_MODES} value={mode} onChange={changeMode} />
      {mode !== 'location' && !geodata && <ProgressRow message="Loading towns and postal codes…" />}
      {mode === 'postalCode' && postalSearch.country && (
        <PostalCodeFields
          countries={countries}
          country={postalSearch.country}
          search={postalSearch}
          onSearchByTown={() => changeMode('town')}
        />
      )}
      {mode === 'town' && geodata && (
        <TextField
          label="Town or city"
          isLabelHidden
          icon={Search}
          placeholder="Town or city"
          value={townQuery}
          onChangeText={setTownQuery}
          onClear={() => setTownQuery('')}
          enterKeyHint="search"
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="addressCity"
        />
      )}
      {mode === 'location' && <LocationSearch onLocate={(center) => changeSelection({ center })} />}

      {isListingTowns ? (
        <TownResults query={townQuery} onSelect={(town) => changeSelection(createTownSelection(town))} />
      ) : (
        <>
          <Card isPadded={false} style={styles.mapCard}>
            <AreaPicker
              center={selection?.center ?? null}
              radiusKm={radiusKm}
              overviewCenter={postalSearch.country ?? WORLD_CENTER}
              color={color}
              onCenterChange={(center) => changeSelection({ center })}
            />
            <SelectionCaption selection={selection} note={area ? describeArea?.(area) : undefined} />
          </Card>
          <Card>
            <Slider
              label={radiusLabel}
              steps={radiusSteps}
              value={radiusKm}
              formatValue={formatRadius}
              onChange={setRadiusKm}
              color={color}
            />
          </Card>
        </>
      )}

      <ConfirmationDialog
        {...dialogProps}
        title="Discard your changes?"
        message="The area you chose has not been saved."
        confirmLabel="Discard"
        dismissLabel="Keep editing"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapCard: { flexGrow: 1 },
});
