import { Fragment, type ReactNode } from "react";

import type { Coordinate } from "../../core/geometry";
import { useAdapters } from "../../services/useServices";
import { useThemeColors } from "../../theme/useThemeColors";

const CASED_VARIANTS = {
  dimmed: { color: "route-dimmed", casingColor: "route-dimmed-casing", zIndex: 0 },
  route: { color: "route", casingColor: "route-casing", zIndex: 2 },
} as const;

interface RouteLineProps {
  path: readonly Coordinate[];
  /** "dimmed" is an outdated or ridden route, or an original track; "failed" has no route. */
  variant?: "route" | "dimmed" | "failed";
}

export function RouteLine({ path, variant = "route" }: RouteLineProps): ReactNode {
  const { Polyline } = useAdapters().map;
  const colors = useThemeColors();

  // Apple's map stacks lines in the order of mounting, so the keys remount a changed variant.
  if (variant === "failed") {
    return (
      <Polyline key={variant} path={path} color={colors.danger} width={4} zIndex={4} isDashed />
    );
  }
  const { color, casingColor, zIndex } = CASED_VARIANTS[variant];
  return (
    <Fragment key={variant}>
      <Polyline path={path} color={colors[casingColor]} width={8} zIndex={zIndex} />
      <Polyline path={path} color={colors[color]} width={5} zIndex={zIndex + 1} />
    </Fragment>
  );
}
