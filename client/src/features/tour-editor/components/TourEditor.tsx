import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";

import type { TourResponse } from "../../../api/generated";
import type { Coordinate } from "../../../core/geometry";
import { useUnsavedChangesGuard } from "../../../navigation/useUnsavedChangesGuard";
import {
  createDefaultDetails,
  createDefaultTitle,
  createDetailsSchema,
  type TourDetails,
} from "../core/tourDetails";
import type { ChosenPoint } from "../core/waypoints";
import { useDraftRoute } from "../hooks/useDraftRoute";
import { useItinerary } from "../hooks/useItinerary";
import { useSaveTourMutation } from "../queries";
import { DetailsStep } from "./DetailsStep";
import { RouteStep } from "./RouteStep";
import { RouteSummaryCard } from "./RouteSummaryCard";

export interface TourEditorProps {
  /** The tour that is edited. Without it, saving creates a tour. */
  tourId?: string;
  /** The course that the tour is planned from. Its track is drawn under the new route. */
  course?: { id: string; trackSegments: readonly Coordinate[][] };
  initialPoints?: readonly ChosenPoint[];
  initialDetails?: Partial<TourDetails>;
}

export function TourEditor({
  tourId,
  course,
  initialPoints = [],
  initialDetails,
}: TourEditorProps): ReactNode {
  const [defaults] = useState(() => ({ ...createDefaultDetails(new Date()), ...initialDetails }));
  const [step, setStep] = useState<"route" | "details">("route");
  const itinerary = useItinerary(initialPoints);
  const { waypoints } = itinerary;
  const draftRoute = useDraftRoute(waypoints);
  const saveMutation = useSaveTourMutation(tourId);
  const form = useForm({
    resolver: zodResolver(createDetailsSchema(defaults.startAt)),
    // The title follows the waypoints until the rider types one.
    values: { ...defaults, title: defaults.title || createDefaultTitle(waypoints) },
    resetOptions: { keepDirtyValues: true },
  });
  const hasChangedDetails = Object.keys(form.formState.dirtyFields).length > 0;
  const markSaved = useUnsavedChangesGuard({
    hasUnsavedChanges: itinerary.isChanged || hasChangedDetails,
    isSaving: saveMutation.isPending,
    title: "Discard your changes?",
    message: "Your unsaved route and details will be lost.",
  });

  function returnToRouteStep(): void {
    // A change made during the save would be lost when the saved tour opens.
    if (saveMutation.isPending) return;
    saveMutation.reset();
    setStep("route");
  }

  function showSavedTour(tour: TourResponse): void {
    markSaved();
    if (tourId === undefined) router.replace(`/tours/${tour.id}`);
    else router.dismissTo(`/tours/${tour.id}`);
  }

  const submitForm = form.handleSubmit((details) => {
    const tour = {
      ...details,
      startAt: details.startAt.toISOString(),
      waypoints: waypoints.map(({ name, lat, lon }) => ({ name, lat, lon })),
      courseId: course?.id,
    };
    saveMutation.mutate(tour, { onSuccess: showSavedTour });
  });

  if (step === "details" && draftRoute.status.type === "ready") {
    return (
      <DetailsStep
        control={form.control}
        routeSummary={<RouteSummaryCard route={draftRoute.status.route} waypoints={waypoints} />}
        isSaving={saveMutation.isPending || saveMutation.isSuccess}
        saveError={saveMutation.error}
        onBack={returnToRouteStep}
        onSubmit={submitForm}
      />
    );
  }
  return (
    <RouteStep
      itinerary={itinerary}
      draftRoute={draftRoute}
      trackSegments={course?.trackSegments}
      onContinue={() => setStep("details")}
    />
  );
}
