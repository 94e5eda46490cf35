import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { isNotFoundError } from "../../../api/errors";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { QueryState } from "../../../components/states/QueryState";
import { Skeleton } from "../../../components/states/Skeleton";
import { StateMessage } from "../../../components/states/StateMessage";
import { UnavailableState } from "../../../components/states/UnavailableState";
import { useMarkChatRead } from "../../notifications/hooks/useMarkChatRead";
import { useTimeline } from "../hooks/useTimeline";
import { useMessageHistoryQuery } from "../queries";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import type { MessageActions } from "./MessageRow";
import { SignalChips } from "./SignalChips";

interface ConversationProps extends MessageActions {
  tourId: string;
  isLive: boolean;
}

function ConversationSkeleton(): ReactNode {
  return (
    <View className="flex-1 justify-end gap-3 p-4">
      <Skeleton className="ml-10 h-[72px] w-3/5 rounded-[18px]" />
      <Skeleton className="ml-10 h-14 w-1/2 rounded-[18px]" />
      <Skeleton className="h-10 w-2/5 self-end rounded-[18px]" />
      <Skeleton className="ml-10 h-14 w-3/5 rounded-[18px]" />
    </View>
  );
}

/** What Tour Chat and the drawer of Live Ride have in common. */
export function Conversation({ tourId, isLive, ...actions }: ConversationProps): ReactNode {
  const historyQuery = useMessageHistoryQuery(tourId);
  const entries = useTimeline(tourId, historyQuery.data);
  useMarkChatRead(tourId, entries.find((entry) => !entry.isOwn)?.clientId);

  if (isNotFoundError(historyQuery.error)) return <UnavailableState subject="chat" />;

  return (
    <View className="flex-1 border-t border-border">
      <OfflineBanner detail="messages send when you’re back" className="rounded-none" />
      {entries.length > 0 ? (
        <MessageList tourId={tourId} entries={entries} historyQuery={historyQuery} {...actions} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <QueryState query={historyQuery} skeleton={<ConversationSkeleton />}>
            {() => (
              <StateMessage
                icon={MessageCircle}
                title="No messages yet"
                message="Say hello. Everyone who joins this tour can read the chat."
              />
            )}
          </QueryState>
        </ScrollView>
      )}
      {isLive && <SignalChips tourId={tourId} />}
      <MessageComposer tourId={tourId} />
    </View>
  );
}
