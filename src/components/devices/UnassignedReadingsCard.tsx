import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReadingActions} from '../../shared/hooks/devices/useReadingActions';
import {useReadingCaption} from '../../shared/hooks/devices/useReadingCaption';
import {useUnassignedReadings} from '../../shared/hooks/devices/useReadings';
import {useMeasurementFormatter} from '../../shared/hooks/measurements/useMeasurementFormatter';
import {useAction} from '../../shared/hooks/useAction';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {DividedList} from '../common/DividedList';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';

const PAGE_SIZE = 10;

type Props = {
  /** The readings that the screen already shows. */
  excludedIds: string[];
  onSelect: (readingId: string) => void;
};

export function UnassignedReadingsCard({
  excludedIds,
  onSelect,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatMeasurement} = useMeasurementFormatter();
  const formatCaption = useReadingCaption();
  const dismiss = useAction(useReadingActions().dismissReadings);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const {data: unassignedReadings = []} = useUnassignedReadings();
  const readings = unassignedReadings.filter(
    ({id}) => !excludedIds.includes(id),
  );

  if (readings.length === 0) {
    return null;
  }
  return (
    <Card
      title={t('devices.unassigned.title')}
      action={
        <Button
          variant="link"
          label={t('devices.unassigned.dismissAll')}
          onPress={() => dismiss.run(readings.map(({id}) => id))}
        />
      }>
      <AppText variant="caption" color="textSecondary">
        {t('devices.unassigned.hint')}
      </AppText>
      <DividedList>
        {readings.slice(0, visibleCount).map(reading => (
          <ListRow
            key={reading.id}
            title={formatMeasurement(reading)}
            subtitle={formatCaption(reading.device_name, reading.measured_at)}
            trailing={
              <Icon icon={ChevronRight} color="textSecondary" isDirectional />
            }
            onPress={() => onSelect(reading.id)}
          />
        ))}
      </DividedList>
      {readings.length > visibleCount && (
        <Button
          variant="link"
          label={t('devices.unassigned.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
