import { router } from "expo-router";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Route from "lucide-react-native/icons/route";
import type { ReactNode } from "react";

import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Screen, useScrollEndPadding } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { QueryList } from "../../../components/states/QueryList";
import { SectionErrorCard } from "../../../components/states/SectionErrorCard";
import { CardListSkeleton } from "../../../components/states/Skeleton";
import { StateMessage } from "../../../components/states/StateMessage";
import { Text } from "../../../components/Text";
import { useIsOnline } from "../../../services/useServices";
import { OwnCourseRow } from "../components/OwnCourseRow";
import { mergeOwnCourses } from "../core/course";
import { useCourseDeletion } from "../hooks/useCourseDeletion";
import { useGpxImport } from "../hooks/useGpxImport";
import { useLocalCourses } from "../hooks/useLocalCourses";
import { useOwnCoursesQuery } from "../queries";

const EMPTY_STATE = (
  <StateMessage
    icon={Route}
    title="No rides recorded yet"
    message="Record your next ride, or import a GPX file from another app."
    action={{ label: "Record a ride", icon: CircleDot, onPress: () => router.dismissTo("/record") }}
  />
);

const SWIPE_HINT = (
  <Text variant="secondary" color="muted" className="px-4 pb-3">
    Swipe a course to the left to delete it.
  </Text>
);

export function MyRecordsScreen(): ReactNode {
  const bottomPadding = useScrollEndPadding();
  const isOnline = useIsOnline();
  const query = useOwnCoursesQuery();
  const localCourses = useLocalCourses();
  const { requestDeletion, dialog } = useCourseDeletion();
  const { importGpx, isImporting, errorMessage, dismissError } = useGpxImport();
  const hasData = query.data !== undefined || localCourses.length > 0;
  const courses = hasData ? mergeOwnCourses(localCourses, query.data ?? []) : undefined;
  const isServerListMissing = hasData && query.data === undefined && !query.isFetching;

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader
        title="My Records"
        trailing={
          <Button
            label="Import GPX"
            variant="secondary"
            size="small"
            isBusy={isImporting}
            isDisabled={!isOnline}
            onPress={importGpx}
          />
        }
      />
      <OfflineBanner detail="connect to upload or import" />
      {errorMessage !== null && (
        <Banner
          tone="danger"
          message={errorMessage}
          className="mx-4 mb-3 rounded-control"
          onDismiss={dismissError}
        />
      )}
      {isServerListMissing && (
        <SectionErrorCard
          subject="Your synced courses"
          onRetry={query.refetch}
          className="mx-4 mb-3"
        />
      )}
      <QueryList
        query={{ ...query, data: courses }}
        skeleton={<CardListSkeleton />}
        bottomPadding={bottomPadding}
        emptyState={EMPTY_STATE}
        header={courses?.length ? SWIPE_HINT : undefined}
        getItemKey={(course) => course.id}
        // The list recycles rows. The key keeps a swiped row from staying open for another course.
        renderItem={(course) => (
          <OwnCourseRow key={course.id} course={course} onDelete={requestDeletion} />
        )}
      />
      {dialog}
    </Screen>
  );
}
