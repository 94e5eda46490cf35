export { TourChatScreen as default } from "../../../../src/features/chat/screens/TourChatScreen";
