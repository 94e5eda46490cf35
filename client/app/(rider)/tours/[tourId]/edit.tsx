export { EditTourScreen as default } from "../../../../src/features/tour-editor/screens/EditTourScreen";
