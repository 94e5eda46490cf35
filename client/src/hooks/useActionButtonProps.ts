import { useIsOnline } from "../services/useServices";

/** A mutation whose variable names one of several actions, such as "accept" and "decline". */
export interface ActionMutation<Action> {
  mutate: (action: Action) => void;
  isPending: boolean;
  variables: Action | undefined;
}

interface ActionButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** The button of the pending action is busy and the others are disabled. Offline, all are disabled. */
export function useActionButtonProps<Action>({
  mutate,
  isPending,
  variables,
}: ActionMutation<Action>): (action: Action) => ActionButtonProps {
  const isOnline = useIsOnline();
  return (action) => {
    const isBusy = isPending && variables === action;
    return {
      isBusy,
      isDisabled: !isOnline || (isPending && !isBusy),
      onPress: () => mutate(action),
    };
  };
}
