import type { ReactNode } from "react";

import { Text } from "./Text";

interface SectionTitleProps {
  children: string;
  className?: string;
}

export function SectionTitle({ children, className }: SectionTitleProps): ReactNode {
  return (
    <Text role="heading" variant="cardTitle" className={className}>
      {children}
    </Text>
  );
}
