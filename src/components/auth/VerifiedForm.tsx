import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Screen} from '../common/Screen';
import {CodeSentNotice} from './CodeSentNotice';
import {EmailStep} from './EmailStep';
import {RequestErrorNotice} from './RequestErrorNotice';

type Props = PropsWithChildren<{
  title: string;
  intro: string;
  email: string;
  onEmailChange: (email: string) => void;
  submitLabel: string;
  request: {isRunning: boolean; error: unknown};
  onSubmit: () => void;
}>;

/** A screen that first e-mails a verification code, then shows the fields in `children`. */
export function VerifiedForm({
  title,
  intro,
  email,
  onEmailChange,
  submitLabel,
  request,
  onSubmit,
  children,
}: Props): ReactElement {
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string): void {
    onEmailChange(recipient);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <EmailStep
        title={title}
        intro={intro}
        initialEmail={email}
        onCodeSent={handleCodeSent}
      />
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <RequestErrorNotice error={request.error} />
          <Button
            label={submitLabel}
            isLoading={request.isRunning}
            onPress={onSubmit}
          />
        </>
      }>
      <CodeSentNotice
        email={email}
        onChangeEmail={() => setIsCodeSent(false)}
      />
      <Card>{children}</Card>
    </Screen>
  );
}
