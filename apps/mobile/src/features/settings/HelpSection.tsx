import type { ReactElement } from 'react';
import { useOpenUrl } from '../../navigation/useOpenUrl.ts';
import { usePlatform } from '../../platform/platform.ts';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';

export function HelpSection(): ReactElement {
  const { supportUrl, termsUrl, privacyUrl } = usePlatform().config;
  const openUrl = useOpenUrl();
  return (
    <Section title="Help and legal">
      <Card>
        <ListRow title="Support" onPress={() => openUrl(supportUrl)} />
        <ListRow title="Terms of use" onPress={() => openUrl(termsUrl)} />
        <ListRow title="Privacy policy" onPress={() => openUrl(privacyUrl)} />
      </Card>
    </Section>
  );
}
