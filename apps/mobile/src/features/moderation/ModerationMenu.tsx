import type { ReportTarget } from '@coached/domain/feed/report';
import type { PublicMember } from '@coached/domain/publicMember';
import { useSetAtom } from 'jotai';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { noticeAtom } from '../../navigation/noticeAtom.ts';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { BlockConfirmation } from './BlockConfirmation.tsx';
import { reportContentWrite } from './moderationWrites.ts';
import { ReportForm } from './ReportForm.tsx';

type Step = 'options' | 'report' | 'block';

type ModerationMenuProps = ReportTarget & {
  author: PublicMember;
  onReport?: () => void;
  onBlock?: () => void;
};

/** Report and Block for another member's content. The steps share a sheet, as iOS shows only one. */
export function ModerationMenu({
  targetType,
  targetId,
  author,
  onReport,
  onBlock,
}: ModerationMenuProps): ReactElement {
  const account = useAccount();
  const showNotice = useSetAtom(noticeAtom);
  const [step, setStep] = useState<Step | null>(null);
  const closeSheet = (): void => setStep(null);
  const titleByStep: Record<Step, string> = {
    options: `${author.displayName}’s ${targetType}`,
    report: `Report this ${targetType}`,
    block: `Block ${author.displayName}?`,
  };

  const reportContent = (reason: string): void => {
    closeSheet();
    enqueueWrite(account, reportContentWrite, { targetType, targetId, reason });
    showNotice({ message: `Thanks for your report. You won’t see this ${targetType} again.` });
    onReport?.();
  };

  const handleBlock = (): void => {
    closeSheet();
    onBlock?.();
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={`Options for ${titleByStep.options}`}
        onPress={() => setStep('options')}
      />
      {step && (
        <Sheet title={titleByStep[step]} onClose={closeSheet}>
          {step === 'options' && (
            <>
              <Button icon={Flag} label="Report" onPress={() => setStep('report')} />
              <Button variant="danger" icon={Ban} label="Block" onPress={() => setStep('block')} />
            </>
          )}
          {step === 'report' && <ReportForm onSubmit={reportContent} />}
          {step === 'block' && <BlockConfirmation member={author} onBlock={handleBlock} />}
          <Button variant="text" label="Cancel" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
