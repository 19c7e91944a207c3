import Replace from 'lucide-react-native/icons/replace';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Chip, ChipRow, ConfirmationDialog, Section } from '../../components/ui';
import { colors } from '../../design-system';
import type { Draft } from '../../lib/issuer/draft';
import { ALERT_TEMPLATES } from './alertTemplates';
import type { AlertTemplate } from './alertTemplates';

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
  const [pendingTemplate, setPendingTemplate] = useState<AlertTemplate | null>(null);

  function applyTemplate(template: AlertTemplate): void {
    setPendingTemplate(null);
    onSelect(template.fields);
  }

  return (
    <Section label="Start from a template">
      <ChipRow>
        {ALERT_TEMPLATES.map((template) => (
          <Chip
            key={template.name}
            label={template.name}
            aria-label={`${template.name} template`}
            icon={template.icon}
            onPress={() => (hasTypedText(draft) ? setPendingTemplate(template) : applyTemplate(template))}
          />
        ))}
      </ChipRow>
      {pendingTemplate && (
        <ConfirmationDialog
          isVisible
          icon={Replace}
          color={colors.warning}
          title="Replace your text?"
          message={`The “${pendingTemplate.name}” template replaces your title, message, severity and category. The area and the expiry stay.`}
          confirmLabel="Use template"
          dismissLabel="Keep my text"
          onConfirm={() => applyTemplate(pendingTemplate)}
          onDismiss={() => setPendingTemplate(null)}
        />
      )}
    </Section>
  );
}
