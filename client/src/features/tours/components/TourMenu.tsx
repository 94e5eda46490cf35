import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileDown from "lucide-react-native/icons/file-down";
import Flag from "lucide-react-native/icons/flag";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";

import type { TourResponse } from "../../../api/generated";
import { IconButton } from "../../../components/IconButton";
import { ActionSheet, type SheetAction } from "../../../components/overlays/ActionSheet";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { useAccount } from "../../../services/useAccount";
import { useIsOnline } from "../../../services/useServices";
import { useGpxExport } from "../../courses/hooks/useGpxExport";
import { CONFIRMATION_BY_ACTION } from "../core/confirmations";
import { listMenuItems, type MenuItem } from "../core/menuItems";
import { useTourMutation } from "../queries";

export function TourMenu({ tour }: { tour: TourResponse }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { userId: viewerId } = useAccount();
  const disabledReason = useIsOnline() ? undefined : "Needs a connection";
  const requestConfirmation = useConfirmation();
  const mutation = useTourMutation(tour.id);
  const { exportGpx, isExporting } = useGpxExport("tour", tour.id, tour.title);

  function buildDestructiveProps(
    action: keyof typeof CONFIRMATION_BY_ACTION,
  ): Pick<SheetAction, "isDestructive" | "onPress"> {
    const confirmation = CONFIRMATION_BY_ACTION[action];
    return {
      isDestructive: true,
      onPress: () =>
        requestConfirmation({ ...confirmation, onConfirm: () => mutation.mutate(action) }),
    };
  }

  const actionByItem: Record<MenuItem, SheetAction> = {
    edit: {
      title: "Edit tour",
      icon: Pencil,
      onPress: () => router.navigate(`/tours/${tour.id}/edit`),
    },
    copy: {
      title: "Copy to a new tour",
      icon: Copy,
      onPress: () => router.navigate(`/tours/new?copyTourId=${tour.id}`),
    },
    exportGpx: { title: "Export GPX", icon: FileDown, onPress: exportGpx },
    leave: { title: "Leave tour", icon: LogOut, ...buildDestructiveProps("leave") },
    cancel: { title: "Cancel tour", icon: CalendarX, ...buildDestructiveProps("cancel") },
    finish: { title: "End ride", icon: Flag, ...buildDestructiveProps("finish") },
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="More actions"
        isBusy={mutation.isPending || isExporting}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={tour.title}
          actions={listMenuItems(tour, viewerId).map((item) => ({
            ...actionByItem[item],
            disabledReason,
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
