import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TextField } from "../../../components/form/TextField";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { countCharacters, normalizeText } from "../../../core/text";
import { useMessageDraft } from "../hooks/useMessageDraft";
import { useSendMessage } from "../hooks/useSendMessage";

const MAX_MESSAGE_LENGTH = 500;

export function MessageComposer({ tourId }: { tourId: string }): ReactNode {
  const [draft, setDraft] = useMessageDraft(tourId);
  const sendMessage = useSendMessage(tourId);
  const characterCount = countCharacters(draft);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  function submitDraft(): void {
    sendMessage({ kind: "text", text: normalizeText(draft), position: null });
    setDraft("");
  }

  return (
    <View className="gap-1.5 px-4 py-2">
      <View className="flex-row items-end gap-2">
        <TextField
          isPill
          multiline
          isInvalid={isTooLong}
          className="flex-1"
          accessibilityLabel="Message"
          placeholder="Message"
          value={draft}
          onChangeText={setDraft}
        />
        <IconButton
          icon={SendHorizontal}
          variant="accent"
          accessibilityLabel="Send"
          isDisabled={characterCount === 0 || isTooLong}
          onPress={submitDraft}
        />
      </View>
      {isTooLong && (
        <Text role="alert" variant="secondary" color="danger-text">
          Use up to {MAX_MESSAGE_LENGTH} characters. This message has {characterCount}.
        </Text>
      )}
    </View>
  );
}
