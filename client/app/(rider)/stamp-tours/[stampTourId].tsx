export { StampTourScreen as default } from "../../../src/features/stamps/screens/StampTourScreen";
