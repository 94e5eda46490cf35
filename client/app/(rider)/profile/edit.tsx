export { EditProfileScreen as default } from "../../../src/features/profile/screens/EditProfileScreen";
