import { zodResolver } from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useServices } from '../../bootstrap/ServicesProvider';
import { describeIssuerFailure } from '../../components/alert/describeIssuerFailure';
import { Banner, Button, CompactHeader, IconTile, Screen, Text, TextField } from '../../components/ui';
import { colors, playHaptic, spacing } from '../../design-system';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { signInSchema } from './signInSchema';
import type { SignInValues } from './signInSchema';

/** In a shorter window the icon would push the fields' errors below the footer. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 640;

export function IssuerSignInScreen({ navigation }: RootScreenProps<'IssuerSignIn'>): ReactElement {
  const { errors, issuerAccount } = useServices();
  const { fontScale, height } = useWindowDimensions();
  const previousEmail = useAppStore((state) => state.issuerProfile?.email);
  const { control, formState, handleSubmit, setError, setFocus } = useForm<SignInValues>({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: previousEmail ?? '', password: '' },
  });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { isSubmitting } = formState;
  const failureMessage = formState.errors.root?.message;

  async function signIn({ email, password }: SignInValues): Promise<void> {
    Keyboard.dismiss();
    try {
      await issuerAccount.signIn(email, password);
    } catch (error) {
      playHaptic('error');
      setError('root', { message: describeIssuerFailure('sign in', error, errors) });
      return;
    }
    playHaptic('success');
    // The user can leave while the request is pending.
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Compose' });
    }
  }

  function submitForm(): void {
    // Each request registers a new key, and the return key stays enabled while one is pending.
    if (!isSubmitting) {
      void handleSubmit(signIn)();
    }
  }

  return (
    <Screen
      header={<CompactHeader />}
      scrollRef={scrollRef}
      footer={
        <Button
          label={isSubmitting ? 'Signing in…' : 'Sign in'}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <View style={styles.introduction}>
        {height >= MIN_WINDOW_HEIGHT_FOR_ICON * fontScale && <IconTile icon={Megaphone} size="xl" />}
        <Text variant="title" role="heading" style={styles.title}>
          Issuer sign-in
        </Text>
        <Text color={colors.textSecondary}>
          {"For staff who send alerts. You don't need an account to receive them."}
        </Text>
      </View>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Email"
            icon={Mail}
            value={field.value}
            error={fieldState.error?.message}
            inputMode="email"
            // Password managers pair a password with a username, not with a contact's email.
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={() => setFocus('password')}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Password"
            icon={Lock}
            value={field.value}
            error={fieldState.error?.message}
            hint="Forgot it? Ask your Beaconline administrator."
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={submitForm}
          />
        )}
      />
      {failureMessage !== undefined && (
        // On a small phone the banner appears below the visible part of the form.
        <View onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}>
          <Banner icon={CircleAlert} color={colors.danger} message={failureMessage} isAnnounced />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
