import { useRef } from 'react';
import type { ReactElement, RefCallback } from 'react';
import { View } from 'react-native';
import type { TextInput } from 'react-native';
import { CATEGORY_ICONS, CATEGORY_LABELS, SEVERITY_LABELS } from '../../components/alert/alertAppearance';
import { RowGroup, Section, SegmentedControl, TextField } from '../../components/ui';
import { severityColors } from '../../design-system';
import { CATEGORIES, SEVERITIES } from '../../lib/alerts/alert';
import type { Draft } from '../../lib/issuer/draft';
import {
  normalizeBody,
  normalizeTitle,
  countCodePoints,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../lib/issuer/draftValidation';
import type { DraftErrors } from '../../lib/issuer/draftValidation';
import { AreaField } from './AreaField';
import { ChipGrid } from './ChipGrid';
import { ExpiryField } from './ExpiryField';

export const FIELD_ORDER = ['title', 'body', 'severity', 'category', 'area', 'expiry'] as const;

const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({
  value,
  label: SEVERITY_LABELS[value],
  color: severityColors[value],
}));

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value],
}));

// The third column holds “Public safety”.
const CATEGORY_COLUMN_WIDTHS = [106, 104, 135];

interface DraftFieldsProps {
  draft: Draft;
  errors: DraftErrors;
  registerField(field: keyof Draft): RefCallback<View>;
  onChange(fields: Partial<Draft>): void;
}

export function DraftFields({ draft, errors, registerField, onChange }: DraftFieldsProps): ReactElement {
  const bodyInputRef = useRef<TextInput>(null);
  return (
    <>
      <View ref={registerField('title')}>
        <TextField
          label="Title"
          placeholder="What is happening"
          value={draft.title}
          error={errors.title}
          counter={{ count: countCodePoints(normalizeTitle(draft.title)), limit: MAX_TITLE_LENGTH }}
          // A long title wraps, so that all of it can be checked.
          multiline
          minLineCount={1}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={(title) => onChange({ title })}
          onSubmitEditing={() => bodyInputRef.current?.focus()}
        />
      </View>
      <View ref={registerField('body')}>
        <TextField
          ref={bodyInputRef}
          label="Message"
          placeholder="What people must do"
          value={draft.body}
          error={errors.body}
          counter={{ count: countCodePoints(normalizeBody(draft.body)), limit: MAX_BODY_LENGTH }}
          multiline
          autoComplete="off"
          onChangeText={(body) => onChange({ body })}
        />
      </View>
      <View ref={registerField('severity')}>
        <Section label="Severity" error={errors.severity}>
          <SegmentedControl
            label="Severity"
            options={SEVERITY_OPTIONS}
            value={draft.severity}
            onChange={(severity) => onChange({ severity })}
          />
        </Section>
      </View>
      <View ref={registerField('category')}>
        <Section label="Category" error={errors.category}>
          <ChipGrid
            label="Category"
            options={CATEGORY_OPTIONS}
            columnWidths={CATEGORY_COLUMN_WIDTHS}
            value={draft.category}
            onChange={(category) => onChange({ category })}
          />
        </Section>
      </View>
      <RowGroup>
        <View ref={registerField('area')}>
          <AreaField area={draft.area} error={errors.area} />
        </View>
        <View ref={registerField('expiry')}>
          <ExpiryField
            expiry={draft.expiry}
            error={errors.expiry}
            onChange={(expiry) => onChange({ expiry })}
          />
        </View>
      </RowGroup>
    </>
  );
}
