import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';

type Props = ComponentProps<typeof Button> & {itemTitle: string};

/** A button that tells a screen reader which item it acts on. */
export function ItemActionButton({
  itemTitle,
  ...buttonProps
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Button
      variant="secondary"
      accessibilityLabel={t('sync.itemAction', {
        action: buttonProps.label,
        item: itemTitle,
      })}
      {...buttonProps}
    />
  );
}
