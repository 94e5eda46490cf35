import Route from "lucide-react-native/icons/route";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Chip } from "../../../components/Chip";
import { Sheet } from "../../../components/overlays/Sheet";
import { QueryList, type QueryListProps } from "../../../components/states/QueryList";
import { RowListSkeleton } from "../../../components/states/Skeleton";
import { StateMessage } from "../../../components/states/StateMessage";
import { Touchable } from "../../../components/Touchable";
import { useOwnCoursesQuery } from "../../courses/queries";
import { usePastToursQuery, useUpcomingToursQuery } from "../../tours/queries";
import { buildCourseLink, buildTourLink, type PostLink } from "../core/postLinks";
import { PostLinkSummary } from "./PostLinkSummary";

interface LinkListProps<Item> {
  query: QueryListProps<Item>["query"];
  buildLink: (item: Item) => PostLink;
  emptyTitle: string;
  emptyMessage: string;
  onSelect: (link: PostLink) => void;
}

function LinkList<Item extends { id: string }>({
  query,
  buildLink,
  emptyTitle,
  emptyMessage,
  onSelect,
}: LinkListProps<Item>): ReactNode {
  return (
    <QueryList
      query={query}
      skeleton={<RowListSkeleton />}
      emptyState={<StateMessage icon={Route} title={emptyTitle} message={emptyMessage} />}
      getItemKey={(item) => item.id}
      renderItem={(item) => (
        <Touchable onPress={() => onSelect(buildLink(item))} className="flex-row px-4 py-1.5">
          <PostLinkSummary link={buildLink(item)} />
        </Touchable>
      )}
    />
  );
}

const TABS = ["Upcoming", "Past tours", "Courses"] as const;

interface LinkPickerSheetProps {
  onSelect: (link: PostLink) => void;
  onClose: () => void;
}

export function LinkPickerSheet({ onSelect, onClose }: LinkPickerSheetProps): ReactNode {
  const [pressedTab, setPressedTab] = useState<(typeof TABS)[number] | null>(null);
  const upcomingToursQuery = useUpcomingToursQuery();
  const pastToursQuery = usePastToursQuery();
  const coursesQuery = useOwnCoursesQuery();
  const queryByTab = {
    Upcoming: upcomingToursQuery,
    "Past tours": pastToursQuery,
    Courses: coursesQuery,
  };
  const firstNonEmptyTab = TABS.find((tab) => queryByTab[tab].data?.length !== 0);
  const selectedTab = pressedTab ?? firstNonEmptyTab ?? "Upcoming";

  function selectLink(link: PostLink): void {
    onClose();
    onSelect(link);
  }

  return (
    <Sheet title="Link a tour or course" isTall onClose={onClose}>
      <View role="tablist" className="flex-row flex-wrap gap-2 px-4 pb-3">
        {TABS.map((tab) => (
          <Chip
            key={tab}
            label={tab}
            isSelected={tab === selectedTab}
            onPress={() => setPressedTab(tab)}
          />
        ))}
      </View>
      {selectedTab === "Upcoming" && (
        <LinkList
          query={upcomingToursQuery}
          buildLink={buildTourLink}
          emptyTitle="No upcoming tours"
          emptyMessage="Tours you plan or join show up here."
          onSelect={selectLink}
        />
      )}
      {selectedTab === "Past tours" && (
        <LinkList
          query={pastToursQuery}
          buildLink={buildTourLink}
          emptyTitle="No past tours"
          emptyMessage="Tours you’ve ridden show up here."
          onSelect={selectLink}
        />
      )}
      {selectedTab === "Courses" && (
        <LinkList
          query={coursesQuery}
          buildLink={buildCourseLink}
          emptyTitle="No courses"
          emptyMessage="Rides you record show up here once they’re synced."
          onSelect={selectLink}
        />
      )}
    </Sheet>
  );
}
