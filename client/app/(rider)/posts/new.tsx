export { NewPostScreen as default } from "../../../src/features/posts/screens/NewPostScreen";
