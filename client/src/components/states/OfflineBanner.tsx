import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { useIsOnline } from "../../services/useServices";
import { Banner } from "../Banner";

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  detail?: string;
  className?: string;
}

export function OfflineBanner({
  detail = "showing what’s saved on this phone",
  className = "mx-4 mb-3 rounded-control",
}: OfflineBannerProps): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Banner tone="warning" icon={WifiOff} message={`Offline · ${detail}`} className={className} />
  );
}
