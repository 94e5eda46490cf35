import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import type { PlaceResponse } from "../../../api/generated";
import { OfflineSearchState } from "../../../components/states/OfflineSearchState";
import { QueryState } from "../../../components/states/QueryState";
import { RowListSkeleton } from "../../../components/states/Skeleton";
import { StateMessage } from "../../../components/states/StateMessage";
import { Text } from "../../../components/Text";
import { calculateDistanceMeters, type Coordinate } from "../../../core/geometry";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import { usePlaceSearchQuery } from "../queries";
import { APPEARANCE_BY_PLACE_KIND } from "./placeKinds";
import { PlaceRow } from "./PlaceRow";

interface PlaceResultsProps {
  text: string;
  origin: Coordinate | null;
  onChoose: (place: PlaceResponse) => void;
}

export function PlaceResults({ text, origin, onChoose }: PlaceResultsProps): ReactNode {
  const unitSystem = useUnitSystem();
  const query = usePlaceSearchQuery(text, origin);

  function describePlace(place: PlaceResponse): string {
    const distance =
      origin && joinQuantity(formatDistance(calculateDistanceMeters(origin, place), unitSystem));
    const { label } = APPEARANCE_BY_PLACE_KIND[place.kind];
    return [label, place.locality, distance].filter(Boolean).join(" · ");
  }

  function renderPlaces(places: PlaceResponse[]): ReactNode {
    if (places.length === 0) {
      return (
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title="No places found"
          message="Try a town, a pass or a café, or go back and hold the map."
        />
      );
    }
    return (
      <>
        {places.map((place, index) => (
          <PlaceRow
            key={index}
            icon={APPEARANCE_BY_PLACE_KIND[place.kind].icon}
            title={place.name}
            subtitle={describePlace(place)}
            onPress={() => onChoose(place)}
          />
        ))}
        <Text variant="caption" color="muted" className="p-4 text-center">
          Places © OpenStreetMap contributors
        </Text>
      </>
    );
  }

  if (query.isPaused) return <OfflineSearchState />;
  return (
    <QueryState query={query} skeleton={<RowListSkeleton />}>
      {renderPlaces}
    </QueryState>
  );
}
