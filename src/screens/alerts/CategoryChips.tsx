import type { ReactElement } from 'react';
import { useServices } from '../../bootstrap/ServicesProvider';
import { CATEGORY_ICONS, CATEGORY_LABELS } from '../../components/alert/alertAppearance';
import { Chip, ChipRow } from '../../components/ui';
import { CATEGORIES } from '../../lib/alerts/alert';
import type { Category } from '../../lib/alerts/alert';
import { useAppStore } from '../../store/hooks';

export function CategoryChips(): ReactElement {
  const { settings } = useServices();
  const categories = useAppStore((state) => state.settings.categories);

  function toggleCategory(category: Category): void {
    settings.updateFields({
      categories: categories.includes(category)
        ? categories.filter((other) => other !== category)
        : [...categories, category],
    });
  }

  return (
    <ChipRow>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="checkbox"
          label={CATEGORY_LABELS[category]}
          icon={CATEGORY_ICONS[category]}
          isSelected={categories.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ChipRow>
  );
}
