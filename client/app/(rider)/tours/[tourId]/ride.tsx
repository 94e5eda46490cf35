export { LiveRideScreen as default } from "../../../../src/features/live-ride/screens/LiveRideScreen";
