import type { LucideIcon } from "lucide-react-native";
import MapIcon from "lucide-react-native/icons/map";
import Route from "lucide-react-native/icons/route";
import Stamp from "lucide-react-native/icons/stamp";
import Users from "lucide-react-native/icons/users";
import type { ComponentType, ReactNode } from "react";

import { PopularCourseList } from "../../courses/components/PopularCourseList";
import { StampTourList } from "../../stamps/components/StampTourList";
import { TourList } from "../../tours/components/TourList";
import { useFriendsToursQuery, usePopularToursQuery } from "../../tours/queries";

interface ListProps {
  emptyState: ReactNode;
  bottomPadding: number;
  onRefresh: () => Promise<void>;
}

export interface HomeTab {
  /** The value of Home's `tabId` route parameter. */
  id: string;
  label: string;
  List: ComponentType<ListProps>;
  emptyIcon: LucideIcon;
  emptyMessage: string;
}

function PopularTourList(listProps: ListProps): ReactNode {
  return <TourList {...listProps} query={usePopularToursQuery()} />;
}

function FriendsTourList(listProps: ListProps): ReactNode {
  return <TourList {...listProps} query={useFriendsToursQuery()} />;
}

export const HOME_TABS = [
  {
    id: "popular-tours",
    label: "Popular Tours",
    List: PopularTourList,
    emptyIcon: Route,
    emptyMessage: "Public tours appear here, this week’s most popular first.",
  },
  {
    id: "popular-courses",
    label: "Popular Courses",
    List: PopularCourseList,
    emptyIcon: MapIcon,
    emptyMessage: "Rides that other people record and share appear here, ready to plan from.",
  },
  {
    id: "friends-tours",
    label: "Friends’ Tours",
    List: FriendsTourList,
    emptyIcon: Users,
    emptyMessage: "Add your friends, and the tours they are planning appear here.",
  },
  {
    id: "stamp-tours",
    label: "Stamp Tours",
    List: StampTourList,
    emptyIcon: Stamp,
    emptyMessage: "Stamp tours appear here: ride to each spot and collect its stamp.",
  },
] as const satisfies HomeTab[];
