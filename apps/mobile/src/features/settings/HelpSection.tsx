import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { noticeAtom } from '../../navigation/noticeAtom.ts';
import { usePlatform } from '../../platform/platform.ts';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';

function LinkRow({ title, url }: { title: string; url: string }): ReactElement {
  const setNotice = useSetAtom(noticeAtom);
  const openLink = (): void => {
    Linking.openURL(url).catch(() => setNotice({ message: `Can’t open ${url}` }));
  };
  return <ListRow title={title} onPress={openLink} />;
}

export function HelpSection(): ReactElement {
  const { supportUrl, termsUrl, privacyUrl } = usePlatform().config;
  return (
    <Section title="Help and legal">
      <Card>
        <LinkRow title="Support" url={supportUrl} />
        <LinkRow title="Terms of use" url={termsUrl} />
        <LinkRow title="Privacy policy" url={privacyUrl} />
      </Card>
    </Section>
  );
}
