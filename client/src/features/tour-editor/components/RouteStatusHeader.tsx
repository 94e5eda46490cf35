import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { Skeleton } from "../../../components/states/Skeleton";
import { Text } from "../../../components/Text";
import type { RouteStatus } from "../core/routeStatus";
import { RouteFigures } from "./RouteFigures";

interface StatusTextProps {
  title: string;
  message: string;
  isError?: boolean;
}

function StatusText({ title, message, isError = false }: StatusTextProps): ReactNode {
  return (
    <View className="flex-1">
      <Text role="heading" variant="subheading" color={isError ? "danger-text" : "foreground"}>
        {title}
      </Text>
      <Text variant="secondary" color="muted">
        {message}
      </Text>
    </View>
  );
}

function FiguresSkeleton(): ReactNode {
  return (
    <View className="flex-row gap-5">
      {[0, 1].map((index) => (
        <View key={index} className="gap-2">
          <Skeleton className="h-6 w-[68px] rounded-lg" />
          <Skeleton className="h-2.5 w-12 rounded-full" />
        </View>
      ))}
    </View>
  );
}

interface RouteStatusHeaderProps {
  status: RouteStatus;
  hasStart: boolean;
  onRetry: () => void;
}

function StatusContent({ status, hasStart, onRetry }: RouteStatusHeaderProps): ReactNode {
  switch (status.type) {
    case "incomplete":
      return hasStart ? (
        <StatusText title="Where to next?" message="Add places in the order you’ll ride them." />
      ) : (
        <StatusText title="Where do you start?" message="Search for a place, or hold the map." />
      );
    case "loading":
      return (
        <>
          <FiguresSkeleton />
          <Badge tone="neutral" label="Finding a route…" />
        </>
      );
    case "ready":
      return (
        <>
          <RouteFigures route={status.route} />
          <Badge icon={Check} label="No highways" />
        </>
      );
    case "offline":
      return <OfflineBanner detail="routes need a connection" className="flex-1 rounded-control" />;
    case "legFailed":
      return (
        <StatusText isError title="No route" message="Tap the red row to change or remove it." />
      );
    case "requestFailed":
      return (
        <>
          <StatusText isError title="The route didn’t load" message={status.message} />
          <Button label="Retry" variant="secondary" size="small" onPress={onRetry} />
        </>
      );
  }
}

export function RouteStatusHeader(props: RouteStatusHeaderProps): ReactNode {
  return (
    <View
      aria-live="polite"
      className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 pb-2"
    >
      <StatusContent {...props} />
    </View>
  );
}
