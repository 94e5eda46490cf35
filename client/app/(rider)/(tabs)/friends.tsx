export { FriendsScreen as default } from "../../../src/features/friends/screens/FriendsScreen";
