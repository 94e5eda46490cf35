import type { ReactNode } from "react";

import type { Coordinate } from "../../core/geometry";
import { useAdapters } from "../../services/useServices";
import { useThemeColors } from "../../theme/useThemeColors";

interface RouteLineProps {
  path: readonly Coordinate[];
  /** "dimmed" is an outdated route or an original track; "failed" is a leg without a route. */
  variant?: "route" | "dimmed" | "failed";
}

export function RouteLine({ path, variant = "route" }: RouteLineProps): ReactNode {
  const { Polyline } = useAdapters().map;
  const colors = useThemeColors();

  // Apple's map stacks lines in the order of mounting, so the keys remount a changed variant.
  switch (variant) {
    case "dimmed":
      return (
        <Polyline key="dimmed" path={path} color={colors["route-dimmed"]} width={5} zIndex={1} />
      );
    case "failed":
      return (
        <Polyline key="failed" path={path} color={colors.danger} width={4} zIndex={4} isDashed />
      );
    case "route":
      return (
        <>
          <Polyline key="casing" path={path} color={colors["route-casing"]} width={8} zIndex={2} />
          <Polyline key="line" path={path} color={colors.route} width={5} zIndex={3} />
        </>
      );
  }
}
