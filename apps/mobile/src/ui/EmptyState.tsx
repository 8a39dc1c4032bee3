import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { AppText } from './AppText.tsx';
import { Button, type Action } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Column } from './layout.tsx';
import { SPACING } from './tokens.ts';

type EmptyStateProps = { icon: LucideIcon; title: string; message: string; action?: Action };

/** Explains why there is no content, and what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column style={{ alignItems: 'center', padding: SPACING.section }}>
      <Icon icon={icon} color="muted" size={36} />
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" isCentered>
        {message}
      </AppText>
      {action && (
        <Button
          {...action}
          style={{ marginTop: SPACING.small, paddingHorizontal: SPACING.section }}
        />
      )}
    </Column>
  );
}
