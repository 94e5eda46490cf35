export const CONFIRMATION_BY_ACTION = {
  leave: {
    title: "Leave this tour?",
    message: "It disappears from My Tours, and you lose its chat and live ride.",
    confirmLabel: "Leave tour",
    cancelLabel: "Stay",
  },
  cancel: {
    title: "Cancel this tour?",
    message: "Everyone who joined is told, and open invitations expire. This can’t be undone.",
    confirmLabel: "Cancel tour",
    cancelLabel: "Keep tour",
  },
  finish: {
    title: "End the ride for everyone?",
    message: "Live positions and voice stop for the whole group. A ride can’t be started again.",
    confirmLabel: "End for everyone",
    cancelLabel: "Keep riding",
  },
};
