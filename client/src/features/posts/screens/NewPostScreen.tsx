import type { ReactNode } from "react";

import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { PostForm } from "../components/PostForm";

export function NewPostScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="New post" subtitle="Every rider on Byway can see it" />
      <PostForm post={null} />
    </Screen>
  );
}
