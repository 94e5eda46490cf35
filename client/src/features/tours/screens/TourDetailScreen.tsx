import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { isNotFoundError } from "../../../api/errors";
import { MapDetailSkeleton } from "../../../components/map/MapDetailLayout";
import { MapStateScreen } from "../../../components/map/MapStateScreen";
import { TourDetail } from "../components/TourDetail";
import { TourPreview } from "../components/TourPreview";
import { useTourQuery } from "../queries";

export function TourDetailScreen(): ReactNode {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const query = useTourQuery(tourId);

  // The cache still holds the tour after the rider has lost access to it.
  if (query.data?.access === "full" && !isNotFoundError(query.error)) {
    return <TourDetail tour={query.data} />;
  }
  return (
    <MapStateScreen title="Tour" query={query} skeleton={<MapDetailSkeleton />} subject="tour">
      {(tour) => <TourPreview tour={tour} />}
    </MapStateScreen>
  );
}
