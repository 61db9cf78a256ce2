import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {RequestErrorNotice} from '../common/RequestErrorNotice';
import {Screen} from '../common/Screen';
import {CodeSentNotice} from './CodeSentNotice';
import {EmailStep} from './EmailStep';

type Props = PropsWithChildren<{
  purpose: 'createAccount' | 'resetPassword';
  email: string;
  onEmailChange: (email: string) => void;
  request: {isRunning: boolean; error: unknown};
  onSubmit: () => void;
}>;

/** A screen that first e-mails a verification code, then shows the fields in `children`. */
export function VerifiedForm({
  purpose,
  email,
  onEmailChange,
  request,
  onSubmit,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const title = t(`auth.${purpose}.title`);

  function handleCodeSent(recipient: string): void {
    onEmailChange(recipient);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <EmailStep
        title={title}
        intro={t(`auth.${purpose}.intro`)}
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
            label={t(`auth.${purpose}.submit`)}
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
