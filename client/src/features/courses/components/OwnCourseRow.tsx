import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { OwnCourse } from "../core/course";
import { SyncBadge, VisibilityBadge } from "./CourseBadges";
import { CourseCard } from "./CourseCard";
import { RetryUploadButton } from "./RetryUploadButton";

interface OwnCourseRowProps {
  course: OwnCourse;
  onDelete: (course: OwnCourse) => void;
}

export function OwnCourseRow({ course, onDelete }: OwnCourseRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);

  function handleCardPress(): void {
    if (!isSwipedRef.current) router.navigate(`/courses/${course.id}`);
  }

  function renderDeleteButton(): ReactNode {
    return (
      <Touchable
        accessibilityLabel={`Delete ${course.name}`}
        className="mr-4 w-20 items-center justify-center gap-1 rounded-card bg-danger"
        onPress={() => {
          swipeableRef.current?.close();
          onDelete(course);
        }}
      >
        <Icon icon={Trash} color="on-dark" size={24} />
        <Text variant="secondary" weight="bold" color="on-dark">
          Delete
        </Text>
      </Touchable>
    );
  }

  const badges = (
    <>
      <SyncBadge syncState={course.syncState} />
      <VisibilityBadge isPublic={course.isPublic} />
    </>
  );

  return (
    <View className="mb-3">
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
        onSwipeableClose={() => (isSwipedRef.current = false)}
      >
        <View className="px-4">
          <CourseCard
            course={course}
            footer={badges}
            action={
              course.syncState === "failed" && (
                <RetryUploadButton courseId={course.id} size="small" />
              )
            }
            onPress={handleCardPress}
          />
        </View>
      </Swipeable>
    </View>
  );
}
