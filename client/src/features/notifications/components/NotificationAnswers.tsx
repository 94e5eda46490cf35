import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { NotificationResponse, UserSummary } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { type ActionMutation, useActionButtonProps } from "../../../hooks/useActionButtonProps";
import { useFriendshipMutation } from "../../friends/queries";
import { type TourAction, useMemberMutation, useTourMutation } from "../../tours/queries";

interface AnswerButtonsProps<Action> {
  /** Completes the accessible names: "Accept Jordi’s invitation". */
  subject: string;
  acceptLabel?: string;
  acceptAction: Action;
  declineAction: Action;
  mutation: ActionMutation<Action>;
}

function AnswerButtons<Action>({
  subject,
  acceptLabel = "Accept",
  acceptAction,
  declineAction,
  mutation,
}: AnswerButtonsProps<Action>): ReactNode {
  const getActionProps = useActionButtonProps(mutation);
  return (
    <View className="flex-row gap-2 pb-3 pl-[68px] pr-3">
      <Button
        {...getActionProps(declineAction)}
        label="Decline"
        accessibilityLabel={`Decline ${subject}`}
        variant="secondary"
        size="small"
        className="flex-1"
      />
      <Button
        {...getActionProps(acceptAction)}
        label={acceptLabel}
        accessibilityLabel={`${acceptLabel} ${subject}`}
        size="small"
        className="flex-1"
      />
    </View>
  );
}

interface TourAnswersProps {
  tourId: string;
  actor: UserSummary;
}

function FriendRequestAnswers({ actor }: { actor: UserSummary }): ReactNode {
  const mutation = useFriendshipMutation(actor);
  return (
    <AnswerButtons
      subject={`${actor.nickname}’s friend request`}
      acceptAction="accept"
      declineAction="decline"
      mutation={mutation}
    />
  );
}

function InvitationAnswers({ tourId, actor }: TourAnswersProps): ReactNode {
  const mutation = useTourMutation(tourId);

  function answerInvitation(action: TourAction): void {
    mutation.mutate(action, {
      onSuccess: () => {
        if (action === "join") router.navigate(`/tours/${tourId}`);
      },
    });
  }

  return (
    <AnswerButtons
      subject={`${actor.nickname}’s invitation`}
      acceptAction="join"
      declineAction="leave"
      mutation={{ ...mutation, mutate: answerInvitation }}
    />
  );
}

function JoinRequestAnswers({ tourId, actor }: TourAnswersProps): ReactNode {
  const mutation = useMemberMutation(tourId, actor.id);
  return (
    <AnswerButtons
      subject={`${actor.nickname}’s request to join`}
      acceptLabel="Approve"
      acceptAction="approve"
      declineAction="decline"
      mutation={mutation}
    />
  );
}

/** The server deletes an answered entry, so each request or invitation in the list is pending. */
export function NotificationAnswers({
  notification,
}: {
  notification: NotificationResponse;
}): ReactNode {
  const { type, targetId, actor } = notification;
  if (actor === null) return null;
  if (type === "friend_request") return <FriendRequestAnswers actor={actor} />;
  if (type === "invitation") return <InvitationAnswers tourId={targetId} actor={actor} />;
  if (type === "join_request") return <JoinRequestAnswers tourId={targetId} actor={actor} />;
  return null;
}
