import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import { Button, Chip, LargeHeader, Screen } from '../../components/ui';
import { playHaptic, spacing } from '../../design-system';
import { EMPTY_DRAFT } from '../../lib/issuer/draft';
import type { Draft } from '../../lib/issuer/draft';
import { validateDraft } from '../../lib/issuer/draftValidation';
import { useAppStore } from '../../store/hooks';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftFields, FIELD_ORDER } from './DraftFields';
import { SessionBanner } from './SessionBanner';
import { TemplatePicker } from './TemplatePicker';
import { useDraftErrors } from './useDraftErrors';
import { useFieldScrolling } from './useFieldScrolling';

export function ComposeScreen(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const draft = useAppStore((state) => state.draft);
  const profile = useAppStore((state) => state.issuerProfile);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = useDraftErrors(draft, isSubmitted);
  const { scrollRef, formRef, registerField, scrollToField } = useFieldScrolling<keyof Draft>();
  const hasContent = FIELD_ORDER.some((field) => field !== 'expiry' && draft[field] !== EMPTY_DRAFT[field]);

  function updateDraft(fields: Partial<Draft>): void {
    services.draft.updateFields(fields);
  }

  function applyTemplate(fields: Partial<Draft>): void {
    updateDraft(fields);
    scrollToField('title');
  }

  function discardDraft(): void {
    setIsSubmitted(false);
    updateDraft(EMPTY_DRAFT);
  }

  function openPreview(): void {
    Keyboard.dismiss();
    const validation = validateDraft(draft, services.serverClock.getTimeMs());
    // Reset on success, so that the form is not covered in errors once sending has emptied it.
    setIsSubmitted(validation.errors !== null);
    if (validation.errors === null) {
      navigation.navigate('Preview', { draft: validation.validDraft });
      return;
    }
    playHaptic('error');
    scrollToField(FIELD_ORDER.find((field) => field in validation.errors) ?? 'title');
  }

  const footer =
    profile?.status === 'keyRevoked' ? (
      <Button label="Sign in again" icon={KeyRound} onPress={() => navigation.navigate('IssuerSignIn')} />
    ) : (
      <View style={styles.buttons}>
        <TemplatePicker draft={draft} onSelect={applyTemplate} />
        <Button label="Preview" icon={Eye} onPress={openPreview} style={styles.previewButton} />
      </View>
    );

  return (
    <Screen scrollRef={scrollRef} footer={footer}>
      <View ref={formRef} style={styles.form}>
        <LargeHeader
          title="Compose"
          subtitle={profile?.displayName}
          trailing={
            <Chip label="My alerts" icon={Send} onPress={() => navigation.navigate('IssuedAlerts')} />
          }
        />
        {profile && <SessionBanner status={profile.status} />}
        <DraftFields draft={draft} errors={errors} registerField={registerField} onChange={updateDraft} />
        {hasContent && <DiscardDraftButton onDiscard={discardDraft} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  previewButton: { flex: 1 },
});
