import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { OFFLINE_MESSAGE } from '../../../core/sharing/offlineError';
import type { Place } from '../../../ports/geocoder';
import type { PlaceSearchResult } from '../../../services/places/createPlacesService';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useServices } from '../../servicesContext';

const DEBOUNCE_MS = 300;

/** Null while the search for `query` is pending. */
function usePlaceSearch(query: string): PlaceSearchResult | null {
  const { places } = useServices();
  const [response, setResponse] = useState<{ query: string; result: PlaceSearchResult }>();

  useEffect(() => {
    if (query === '') return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      void places.searchPlaces(query).then((result) => isCurrent && setResponse({ query, result }));
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [places, query]);

  return response?.query === query ? response.result : null;
}

export function PlaceSearch({ onSelect }: { onSelect: (place: Place) => void }) {
  const [text, setText] = useState('');
  const query = text.trim();
  const result = usePlaceSearch(query);

  function selectPlace(place: Place) {
    setText('');
    onSelect(place);
  }

  return (
    <Column gap="sm">
      <TextField
        isLabelHidden
        label="Search for a place"
        placeholder="Search for a place"
        icon={Search}
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
      />
      {query !== '' && <SearchResult result={result} onSelect={selectPlace} />}
    </Column>
  );
}

function SearchResult(props: {
  result: PlaceSearchResult | null;
  onSelect: (place: Place) => void;
}) {
  const { result, onSelect } = props;
  if (result && result.status !== 'found') {
    return (
      <Row wraps role="alert">
        <Text variant="captionStrong" tone="warning">
          Search unavailable
        </Text>
        {result.status === 'offline' && <Text variant="caption">{OFFLINE_MESSAGE}</Text>}
      </Row>
    );
  }
  if (!result?.places.length) {
    return (
      <Text variant="caption" tone="muted" role="status">
        {result ? 'No places found. Try a nearby town.' : 'Searching…'}
      </Text>
    );
  }
  return (
    <Card isList>
      {result.places.map((place, index) => (
        <ListRow
          key={index}
          icon={MapPin}
          label={place.name}
          description={[place.city, place.country].filter(Boolean).join(', ') || undefined}
          onPress={() => onSelect(place)}
        />
      ))}
    </Card>
  );
}
