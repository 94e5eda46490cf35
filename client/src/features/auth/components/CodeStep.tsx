import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { isTransientError } from "../../../api/errors";
import { Button } from "../../../components/Button";
import { FormLayout } from "../../../components/form/FormLayout";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { ErrorBanner } from "../../../components/states/ErrorBanner";
import { Text } from "../../../components/Text";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton";
import { CODE_LENGTH } from "../core/signInInput";
import { useSignInMutation } from "../queries";
import { CodeInput } from "./CodeInput";
import { ResendCodeButton } from "./ResendCodeButton";

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactNode {
  const [code, setCode] = useState("");
  const signInMutation = useSignInMutation();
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
      <FormLayout
        footer={
          <>
            <ErrorBanner error={signInMutation.error} />
            <Button
              label="Sign in"
              isBusy={signInMutation.isPending}
              isDisabled={code.length < CODE_LENGTH}
              onPress={() => submitCode(code)}
            />
          </>
        }
      >
        <View className="gap-2">
          <Text role="heading" variant="title">
            Check your email
          </Text>
          <Text color="muted">
            We sent a {CODE_LENGTH}-digit code to <Text weight="semibold">{email}</Text>. It works
            for 10 minutes.
          </Text>
        </View>
        <CodeInput code={code} onChange={handleCodeChange} />
        <ResendCodeButton email={email} onCodeSent={discardAttempt} />
      </FormLayout>
    </Screen>
  );
}
