export { NewTourScreen as default } from "../../../src/features/tour-editor/screens/NewTourScreen";
