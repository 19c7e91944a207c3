import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Icon, NavigationRow, RowGroup, Section, showErrorToast } from '../../components/ui';
import { DATA_CREDITS } from '../../lib/geo/dataCredits';

function openWebPage(url: string): void {
  openURL(url).catch(() => showErrorToast(`Couldn't open ${url}`));
}

export function CreditsSection(): ReactElement {
  return (
    <Section
      label="Data credits"
      hint="Set in Inter and JetBrains Mono (SIL Open Font License 1.1), with icons by Lucide (ISC License)."
    >
      <RowGroup>
        {DATA_CREDITS.map(({ name, usage, license, url }) => (
          <NavigationRow
            key={url}
            title={name}
            subtitle={`${usage} · ${license}`}
            trailing={<Icon icon={ExternalLink} size="sm" />}
            onPress={() => openWebPage(url)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
