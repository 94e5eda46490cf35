import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";

import { ListRow } from "../../../components/ListRow";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { RowGroup } from "../../../components/RowGroup";
import { runDetached } from "../../../core/logging";
import { useServices } from "../../../services/useServices";
import { DeleteAccountSheet } from "./DeleteAccountSheet";

export function AccountRows(): ReactNode {
  const { session } = useServices();
  const requestConfirmation = useConfirmation();
  const [isDeletionSheetOpen, setIsDeletionSheetOpen] = useState(false);

  function confirmSignOut(): void {
    requestConfirmation({
      title: "Sign out?",
      message:
        "Location sharing and voice stop. Rides that haven’t synced stay on this phone until you sign in again.",
      confirmLabel: "Sign out",
      isDestructive: false,
      onConfirm: () => runDetached("endSession", session.endSession("signedOut")),
    });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Ban}
          title="Blocked riders"
          onPress={() => router.navigate("/settings/blocked")}
        />
        <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={confirmSignOut} />
        <ListRow
          icon={Trash}
          title="Delete my account and data"
          trailing={null}
          isDestructive
          onPress={() => setIsDeletionSheetOpen(true)}
        />
      </RowGroup>
      {isDeletionSheetOpen && <DeleteAccountSheet onClose={() => setIsDeletionSheetOpen(false)} />}
    </>
  );
}
