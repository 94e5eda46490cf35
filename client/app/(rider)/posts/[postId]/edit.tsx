export { EditPostScreen as default } from "../../../../src/features/posts/screens/EditPostScreen";
