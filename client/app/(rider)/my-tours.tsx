export { MyToursScreen as default } from "../../src/features/tours/screens/MyToursScreen";
