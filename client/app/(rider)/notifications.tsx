export { NotificationListScreen as default } from "../../src/features/notifications/screens/NotificationListScreen";
