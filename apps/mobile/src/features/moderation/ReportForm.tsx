import { useState, type ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { RadioList } from '../../ui/OptionList.tsx';

const REASON_OPTIONS = [
  'Harassment or hate',
  'Spam or scam',
  'Sexual or violent content',
  'Something else',
].map((reason) => ({ value: reason, label: reason }));

export function ReportForm({ onSubmit }: { onSubmit: (reason: string) => void }): ReactElement {
  const [reason, setReason] = useState('');
  return (
    <>
      <AppText color="muted">
        It goes to the community’s coach and to us. Your name isn’t shown with it.
      </AppText>
      <RadioList label="Reason" options={REASON_OPTIONS} value={reason} onChange={setReason} />
      <Button
        variant="filled"
        label="Send report"
        isDisabled={reason === ''}
        onPress={() => onSubmit(reason)}
      />
    </>
  );
}
