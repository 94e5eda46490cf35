import type { ReactNode } from "react";
import { View } from "react-native";

import type { CourseSummary } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { QueryList, type QueryListProps } from "../../../components/states/QueryList";
import { CardListSkeleton } from "../../../components/states/Skeleton";
import { Text } from "../../../components/Text";
import { describePopularity } from "../core/popularity";
import { usePopularCoursesQuery } from "../queries";
import { CourseCard } from "./CourseCard";

function PopularCourseCard({ course }: { course: CourseSummary }): ReactNode {
  const footer = (
    <>
      <Avatar rider={course.owner} size={26} />
      <Text variant="secondary" weight="semibold" numberOfLines={1} className="flex-1">
        {course.owner.nickname}
      </Text>
      <Text variant="secondary" color="muted">
        {describePopularity(course)}
      </Text>
    </>
  );
  return (
    <View className="mx-4 mb-3">
      <CourseCard course={course} footer={footer} />
    </View>
  );
}

type PopularCourseListProps = Pick<
  QueryListProps<CourseSummary>,
  "emptyState" | "bottomPadding" | "onRefresh"
>;

export function PopularCourseList(listProps: PopularCourseListProps): ReactNode {
  return (
    <QueryList
      {...listProps}
      query={usePopularCoursesQuery()}
      skeleton={<CardListSkeleton />}
      getItemKey={(course) => course.id}
      renderItem={(course) => <PopularCourseCard course={course} />}
    />
  );
}
