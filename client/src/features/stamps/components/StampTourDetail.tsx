import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import type { StampTourResponse } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { useScrollEndPadding } from "../../../components/Screen";
import { SectionTitle } from "../../../components/SectionTitle";
import { PermissionPrompt } from "../../../components/states/PermissionPrompt";
import { Text } from "../../../components/Text";
import { useCurrentFix } from "../../../hooks/useCurrentFix";
import { findNextSpot, isStamped, type SpotProgress } from "../core/spotProgress";
import { useCheckIn } from "../hooks/useCheckIn";
import { CheckInControl } from "./CheckInControl";
import { NewStampSheet } from "./NewStampSheet";
import { SpotDirection } from "./SpotDirection";
import { SpotMap } from "./SpotMap";
import { SpotRow } from "./SpotRow";

interface StampTourDetailProps {
  stampTour: StampTourResponse;
  spots: readonly SpotProgress[];
}

export function StampTourDetail({ stampTour, spots }: StampTourDetailProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const bottomPadding = useScrollEndPadding();
  const fix = useCurrentFix();
  const checkIn = useCheckIn();
  const [chosenSpotId, setChosenSpotId] = useState<string | null>(null);
  const [newStampSpotId, setNewStampSpotId] = useState<string | null>(null);

  const selectedSpot =
    spots.find(({ id }) => id === chosenSpotId) ?? findNextSpot(spots, fix) ?? spots[0];
  if (selectedSpot === undefined) return null;
  // If the server refuses the check-in, the sheet closes.
  const newStampSpot = spots.find((spot) => spot.id === newStampSpotId && isStamped(spot));

  function selectSpot(spotId: string): void {
    setChosenSpotId(spotId);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={{ paddingBottom: bottomPadding }}>
      <SpotMap
        spots={spots}
        selectedSpotId={selectedSpot.id}
        position={fix}
        onSelectSpot={selectSpot}
      />
      <Card className="mx-4 -mt-3 mb-2 gap-3 p-3">
        <SpotDirection spot={selectedSpot} fix={fix} />
        <CheckInControl
          spot={selectedSpot}
          fix={fix}
          onCheckIn={(eligibleFix) => {
            checkIn(selectedSpot, eligibleFix);
            setChosenSpotId(selectedSpot.id);
            setNewStampSpotId(selectedSpot.id);
          }}
        />
      </Card>
      <PermissionPrompt
        permission="location"
        icon={MapPinOff}
        message="Byway needs your location to point the way and check in."
        className="mx-4 mb-2"
      />
      <View role="radiogroup" accessibilityLabel="Check-in spots">
        {spots.map((spot) => (
          <SpotRow
            key={spot.id}
            spot={spot}
            position={fix}
            isSelected={spot.id === selectedSpot.id}
            onPress={() => selectSpot(spot.id)}
          />
        ))}
      </View>
      {stampTour.description !== "" && (
        <View className="gap-1 px-4 pt-4">
          {/* The header shortens a long title. */}
          <SectionTitle>{stampTour.title}</SectionTitle>
          <Text color="muted">{stampTour.description}</Text>
        </View>
      )}
      {newStampSpot && (
        <NewStampSheet
          stampTourTitle={stampTour.title}
          spot={newStampSpot}
          spots={spots}
          onSelectSpot={selectSpot}
          onClose={() => setNewStampSpotId(null)}
        />
      )}
    </ScrollView>
  );
}
