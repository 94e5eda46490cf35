import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";

import { navigateBack } from "../navigation/navigateBack";
import { IconButton } from "./IconButton";

export function BackButton(): ReactNode {
  return <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigateBack} />;
}
