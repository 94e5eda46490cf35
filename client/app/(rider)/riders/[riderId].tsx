export { RiderScreen as default } from "../../../src/features/friends/screens/RiderScreen";
