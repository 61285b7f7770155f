import { round } from 'es-toolkit';
import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import type { Place } from '../../platform/triggers';
import { LocationControl } from '../step-form/controls/LocationControl';
import type { ParamControlProps } from '../step-form/controls/param-control';

function AddressSheet({
  onSelect,
  onClose,
}: {
  onSelect(place: Place): void;
  onClose(): void;
}): JSX.Element {
  const translate = useTranslate();
  const { geocoder } = useRuntime().platform;
  const [query, setQuery] = useState('');
  const [result, setResult] = useState<{ places: Place[]; error?: string }>({ places: [] });
  const [isSearching, setIsSearching] = useState(false);

  async function searchPlaces(): Promise<void> {
    if (isSearching || query.trim() === '') {
      return;
    }
    setIsSearching(true);
    try {
      const places = await geocoder.findPlaces(query.trim());
      setResult({
        places,
        error: places.length === 0 ? translate('triggers.address.noMatches') : undefined,
      });
    } catch (error) {
      setResult({ places: [], error: getErrorMessage(error) });
    } finally {
      setIsSearching(false);
    }
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={translate('triggers.address.title')}
      footer={
        <Button
          icon="search"
          label={translate('triggers.address.search')}
          isBusy={isSearching}
          isDisabled={query.trim() === ''}
          onPress={searchPlaces}
          className="flex-1"
        />
      }
    >
      <TextField
        label={translate('triggers.address.label')}
        hint={translate('triggers.address.privacy')}
        error={result.error}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={searchPlaces}
        returnKeyType="search"
        autoFocus
      />
      {result.places.length > 0 && (
        <RowGroup>
          {result.places.map((place, index) => (
            <ListRow
              key={index}
              icon="map-pin"
              title={place.address}
              onPress={() => onSelect(place)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

/** Coordinates, the current position or an address. */
export function PlaceControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectPlace({ latitude, longitude, address }: Place): void {
    setIsSheetOpen(false);
    control.onChangeParams({
      [control.name]: { latitude: round(latitude, 6), longitude: round(longitude, 6) },
      placeName: control.params.placeName || address.split(',')[0],
    });
  }

  return (
    <>
      <LocationControl {...control} />
      <View className="-mt-1 px-3.5 pb-3">
        <Button
          variant="soft"
          icon="search"
          label={translate('triggers.address.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && <AddressSheet onSelect={selectPlace} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
