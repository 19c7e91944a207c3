import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NavigationRow, Section } from '../../components/ui';
import { colors, spacing } from '../../design-system';

interface FieldRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  error: string | undefined;
  onPress(): void;
}

/** A row that opens the editor of a field, with the field's error below it. */
export function FieldRow({ error, ...row }: FieldRowProps): ReactElement {
  return (
    <View>
      <NavigationRow {...row} iconColor={error === undefined ? colors.accent : colors.danger} />
      {error !== undefined && (
        <View style={styles.error}>
          <Section error={error}>{null}</Section>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
