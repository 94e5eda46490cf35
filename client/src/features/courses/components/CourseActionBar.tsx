import { router } from "expo-router";
import Route from "lucide-react-native/icons/route";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { useIsOnline } from "../../../services/useServices";
import type { SyncState } from "../core/course";
import { RetryUploadButton } from "./RetryUploadButton";

interface CourseActionBarProps {
  courseId: string;
  syncState: SyncState;
}

function CourseAction({ courseId, syncState }: CourseActionBarProps): ReactNode {
  const isOnline = useIsOnline();
  const isSynced = syncState === "synced";

  if (syncState === "failed") {
    return (
      <>
        <Banner tone="danger" message="Not uploaded, but safe on this phone." />
        <RetryUploadButton courseId={courseId} />
      </>
    );
  }
  const isUploading = isOnline && !isSynced;
  return (
    <>
      <OfflineBanner
        detail={isSynced ? "connect to share, export or plan" : "uploads when you’re back"}
        className="rounded-control"
      />
      <Button
        label={isUploading ? "Uploading your ride…" : "Plan tour from this course"}
        icon={Route}
        isBusy={isUploading}
        isDisabled={!isSynced || !isOnline}
        onPress={() => router.navigate(`/tours/new?courseId=${courseId}`)}
      />
    </>
  );
}

export function CourseActionBar(props: CourseActionBarProps): ReactNode {
  return (
    <View className="gap-2 border-t border-border bg-background px-4 py-3">
      <CourseAction {...props} />
    </View>
  );
}
