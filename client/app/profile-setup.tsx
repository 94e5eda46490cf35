export { ProfileSetupScreen as default } from "../src/features/profile/screens/ProfileSetupScreen";
