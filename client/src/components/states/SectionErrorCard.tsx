import type { ReactNode } from "react";

import { useIsOnline } from "../../services/useServices";
import { Button } from "../Button";
import { Card } from "../Card";
import { Text } from "../Text";

interface SectionErrorCardProps {
  /** Starts the sentence and is plural, such as "Your stamps". */
  subject: string;
  onRetry: () => Promise<unknown>;
  className?: string;
}

/** The error and offline states of one section, on a screen whose other sections remain usable. */
export function SectionErrorCard({
  subject,
  onRetry,
  className = "",
}: SectionErrorCardProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Card className={`min-h-[74px] flex-row items-center gap-2 px-4 py-3 ${className}`}>
      <Text color="muted" className="flex-1">
        {isOnline ? `${subject} didn’t load.` : `${subject} load when you’re back online.`}
      </Text>
      {isOnline && (
        <Button label="Retry" variant="secondary" size="small" onPress={() => void onRetry()} />
      )}
    </Card>
  );
}
