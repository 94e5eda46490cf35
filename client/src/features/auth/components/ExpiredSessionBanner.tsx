import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Banner } from "../../../components/Banner";
import { useServices } from "../../../services/useServices";

export function ExpiredSessionBanner(): ReactNode {
  const hasExpired = useStore(
    useServices().session.store,
    (state) => state.status === "signedOut" && state.reason === "expired",
  );
  if (!hasExpired) return null;
  return <Banner tone="warning" message="You were signed out. Please sign in again." />;
}
