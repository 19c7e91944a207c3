import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { CATEGORY_LABELS, SEVERITY_LABELS } from '../../components/alert/alertAppearance';
import { BottomSheet, Button, IconButton, NavigationRow, RowGroup, Text } from '../../components/ui';
import { colors, severityColors, spacing } from '../../design-system';
import type { Draft } from '../../lib/issuer/draft';
import { ALERT_TEMPLATES } from './alertTemplates';
import type { AlertTemplate } from './alertTemplates';

// Above this scale the label leaves no room for the main button beside it.
const MAX_LABELLED_FONT_SCALE = 1.15;

interface TemplatePickerProps {
  draft: Draft;
  onSelect(fields: AlertTemplate['fields']): void;
}

function hasTypedText(draft: Draft): boolean {
  return (['title', 'body'] as const).some(
    (field) =>
      draft[field].trim() !== '' && !ALERT_TEMPLATES.some(({ fields }) => fields[field] === draft[field]),
  );
}

export function TemplatePicker({ draft, onSelect }: TemplatePickerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  // The question appears inside the sheet, because iOS cannot present a modal while it dismisses another.
  const [pendingTemplate, setPendingTemplate] = useState<AlertTemplate | null>(null);

  function openSheet(): void {
    Keyboard.dismiss();
    setPendingTemplate(null);
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
  }

  function applyTemplate(template: AlertTemplate): void {
    closeSheet();
    onSelect(template.fields);
  }

  return (
    <>
      {fontScale > MAX_LABELLED_FONT_SCALE ? (
        <IconButton label="Templates" icon={FileText} size="lg" isFilled onPress={openSheet} />
      ) : (
        <Button label="Templates" icon={FileText} variant="secondary" onPress={openSheet} />
      )}
      <BottomSheet
        title={pendingTemplate ? 'Replace your text?' : 'Start from a template'}
        isVisible={isOpen}
        onClose={closeSheet}
      >
        {pendingTemplate ? (
          <>
            <Text style={styles.question}>
              {`The “${pendingTemplate.name}” template replaces your title, message, severity and category. The area and the expiry stay.`}
            </Text>
            <Button
              label="Use template"
              color={colors.warning}
              onPress={() => applyTemplate(pendingTemplate)}
            />
            <Button label="Keep my text" variant="secondary" onPress={closeSheet} />
          </>
        ) : (
          <RowGroup>
            {ALERT_TEMPLATES.map((template) => (
              <NavigationRow
                key={template.name}
                icon={template.icon}
                iconColor={severityColors[template.fields.severity]}
                title={template.name}
                subtitle={describeClassification(template)}
                onPress={() => (hasTypedText(draft) ? setPendingTemplate(template) : applyTemplate(template))}
              />
            ))}
          </RowGroup>
        )}
      </BottomSheet>
    </>
  );
}

function describeClassification({ fields }: AlertTemplate): string {
  return `${SEVERITY_LABELS[fields.severity]} · ${CATEGORY_LABELS[fields.category]}`;
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
