import { router } from "expo-router";
import type { ReactNode } from "react";

import type { UserSummary } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { ListRow } from "../../../components/ListRow";

interface RiderRowProps {
  rider: UserSummary;
  trailing?: ReactNode;
}

export function RiderRow({ rider, trailing }: RiderRowProps): ReactNode {
  return (
    <ListRow
      leading={<Avatar rider={rider} size={44} />}
      title={rider.nickname}
      subtitle={rider.bikeModel}
      trailing={trailing}
      onPress={() => router.navigate(`/riders/${rider.id}`)}
    />
  );
}
