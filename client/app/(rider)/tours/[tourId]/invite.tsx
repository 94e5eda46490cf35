export { InviteFriendsScreen as default } from "../../../../src/features/tours/screens/InviteFriendsScreen";
