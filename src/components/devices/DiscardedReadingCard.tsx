import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReadingResult} from '../../services/bluetooth/batchResult';
import type {DiscardReason} from '../../services/bluetooth/packets/decodedMeasurement';
import {useReadingCaption} from '../../shared/hooks/devices/useReadingCaption';
import {useServices} from '../../shared/hooks/useServices';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Notice} from '../common/Notice';

/** What a glucose meter's own display shows, in every language. */
const METER_LABELS: Partial<Record<DiscardReason, string>> = {
  too_high: 'HI',
  too_low: 'LO',
};

type Props = {
  result: ReadingResult;
  reason: DiscardReason;
  onDismiss: () => void;
};

export function DiscardedReadingCard({
  result,
  reason,
  onDismiss,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const formatCaption = useReadingCaption();
  const meterLabel = METER_LABELS[reason];

  useEffect(() => haptics.triggerFeedback('warning'), [haptics]);

  return (
    <Card>
      <AppText variant="caption" color="textSecondary" isCentered>
        {formatCaption(result.device.name, result.measuredAt)}
      </AppText>
      {meterLabel && (
        <AppText
          variant="display"
          allowFontScaling={false}
          color="danger"
          isCentered>
          {meterLabel}
        </AppText>
      )}
      <Notice
        tone={meterLabel ? 'danger' : 'warning'}
        title={t('devices.discarded.title')}
        message={t(`devices.discarded.${reason}`)}
      />
      <Button variant="link" label={t('common.dismiss')} onPress={onDismiss} />
    </Card>
  );
}
