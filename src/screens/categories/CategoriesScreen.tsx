import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { CATEGORY_ICONS, CATEGORY_LABELS } from '../../components/alert/alertAppearance';
import { Banner, CompactHeader, RowGroup, Screen, Section, SwitchRow } from '../../components/ui';
import { colors, severityColors } from '../../design-system';
import { CATEGORIES } from '../../lib/alerts/alert';
import type { Category } from '../../lib/alerts/alert';
import { useAppStore } from '../../store/hooks';

const CATEGORY_EXAMPLES: Record<Category, string> = {
  weather: 'Storms, floods, heat and cold',
  security: 'Lockdowns and police activity',
  public_safety: 'Evacuations and other hazards',
  health: 'Unsafe water, air and outbreaks',
  fire: 'Wildfires and building fires',
  other: 'Everything else',
};

export function CategoriesScreen(): ReactElement {
  const { settings } = useServices();
  const enabledCategories = useAppStore((state) => state.settings.categories);

  function setCategoryEnabled(changedCategory: Category, isEnabled: boolean): void {
    const categories = CATEGORIES.filter((category) =>
      category === changedCategory ? isEnabled : enabledCategories.includes(category),
    );
    settings.updateFields({ categories });
  }

  return (
    <Screen header={<CompactHeader title="Categories" />}>
      <Section
        label="Warn me about"
        hint="Alerts in a category that is off stay out of your Alerts list. You can still find them in History."
      >
        <RowGroup>
          {CATEGORIES.map((category) => {
            const isEnabled = enabledCategories.includes(category);
            return (
              <SwitchRow
                key={category}
                icon={CATEGORY_ICONS[category]}
                iconColor={isEnabled ? colors.accent : colors.textSecondary}
                title={CATEGORY_LABELS[category]}
                subtitle={CATEGORY_EXAMPLES[category]}
                value={isEnabled}
                onChange={(value) => setCategoryEnabled(category, value)}
              />
            );
          })}
        </RowGroup>
      </Section>
      <Banner
        icon={BellRing}
        color={severityColors.critical}
        title="Critical alerts always sound"
        message="That includes the categories you turn off."
      />
    </Screen>
  );
}
