import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReplacedText} from '../../services/database/repositories/TypedTextRepository';
import {useAction} from '../../shared/hooks/useAction';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useReplacedTextActions} from '../../shared/hooks/visit/useReplacedTextActions';
import {Button} from '../common/Button';
import {Notice} from '../common/Notice';

type Props = {
  replacedText: ReplacedText;
  onAppend: () => Promise<unknown>;
};

export function ReplacedTextNotice({
  replacedText,
  onAppend,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {isolateText} = useFormatter();
  const {dismissReplacedText} = useReplacedTextActions();
  const append = useAction(onAppend);
  const dismiss = useAction(() => dismissReplacedText(replacedText.id));

  return (
    <Notice
      tone="warning"
      title={t('visit.replacedText.title', {
        field: t(`visit.fields.${replacedText.field}`),
      })}
      message={isolateText(replacedText.text)}>
      <Button
        variant="link"
        label={t('visit.replacedText.append')}
        onPress={append.run}
      />
      <Button
        variant="link"
        label={t('common.dismiss')}
        onPress={dismiss.run}
      />
    </Notice>
  );
}
