import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { getErrorMessage, isTransientError } from "../../../api/errors";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton";
import { CODE_LENGTH } from "../core/signInInput";
import { useSignInMutation } from "../queries";
import { CodeInput } from "./CodeInput";
import { ResendCodeButton } from "./ResendCodeButton";

// Keeps the error and the submit button, which follow the cells, above the keyboard.
const KEYBOARD_CLEARANCE = 160;

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactNode {
  const [code, setCode] = useState("");
  const signInMutation = useSignInMutation();
  const signInError = signInMutation.error;
  useAndroidBackButton(onBack);

  function submitCode(completeCode: string): void {
    signInMutation.mutate(
      { email, code: completeCode },
      {
        // After a transient failure, the same code can be submitted again.
        onError: (error) => {
          if (!isTransientError(error)) setCode("");
        },
      },
    );
  }

  function handleCodeChange(nextCode: string): void {
    if (signInMutation.isPending || nextCode === code) return;
    setCode(nextCode);
    signInMutation.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function discardAttempt(): void {
    setCode("");
    signInMutation.reset();
  }

  return (
    <Screen>
      <View className="px-4 py-2">
        <IconButton icon={ChevronLeft} accessibilityLabel="Change email" onPress={onBack} />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-5 p-4">
          <View className="gap-2">
            <Text role="heading" variant="title">
              Check your email
            </Text>
            <Text color="muted">
              We sent a {CODE_LENGTH}-digit code to <Text weight="semibold">{email}</Text>. It works
              for 10 minutes.
            </Text>
          </View>
          <View className="gap-2">
            <CodeInput
              code={code}
              isRejected={signInError !== null && !isTransientError(signInError)}
              onChange={handleCodeChange}
            />
            {signInError && (
              <Text
                role="alert"
                aria-live="polite"
                variant="secondary"
                weight="medium"
                color="danger-text"
              >
                {getErrorMessage(signInError)}
              </Text>
            )}
          </View>
          <View>
            <Button
              label="Sign in"
              isBusy={signInMutation.isPending}
              isDisabled={code.length < CODE_LENGTH}
              onPress={() => submitCode(code)}
            />
            <ResendCodeButton email={email} onCodeSent={discardAttempt} />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
