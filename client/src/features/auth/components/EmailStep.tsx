import { zodResolver } from "@hookform/resolvers/zod";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "../../../components/Button";
import { FormTextField } from "../../../components/form/FormTextField";
import { ErrorBanner } from "../../../components/states/ErrorBanner";
import { Text } from "../../../components/Text";
import { CODE_LENGTH, emailFormSchema } from "../core/signInInput";
import { useRequestCodeMutation } from "../queries";
import { BrandMark } from "./BrandMark";
import { ExpiredSessionBanner } from "./ExpiredSessionBanner";
import { SignInArtwork } from "./SignInArtwork";

// Keeps the submit button, which follows the focused field, above the keyboard.
const KEYBOARD_CLEARANCE = 130;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const insets = useSafeAreaInsets();
  const codeMutation = useRequestCodeMutation();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = form.handleSubmit(({ email }) => {
    if (!codeMutation.isPending) codeMutation.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 24 }}
    >
      <View className="min-h-40 flex-1">
        <SignInArtwork />
      </View>
      <View className="gap-3 px-6">
        <View className="flex-row items-center gap-3">
          <BrandMark size={52} />
          <Text role="heading" variant="display">
            Byway
          </Text>
        </View>
        <Text variant="subheading" weight="regular" color="muted" className="mb-4">
          Take the good roads.{"\n"}Keep your group together.
        </Text>
        <ExpiredSessionBanner />
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          icon={Mail}
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner error={codeMutation.error} />
        <Button label="Email me a code" isBusy={codeMutation.isPending} onPress={submitForm} />
        <Text variant="secondary" color="muted" className="text-center">
          No password. We send a {CODE_LENGTH}-digit code.
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}
