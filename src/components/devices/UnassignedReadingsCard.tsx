import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReadingActions} from '../../shared/hooks/devices/useReadingActions';
import {useReadingCaption} from '../../shared/hooks/devices/useReadingCaption';
import {useUnassignedReadings} from '../../shared/hooks/devices/useReadings';
import type {ReadingTargets} from '../../shared/hooks/devices/useReadingTargets';
import {useSavedFeedback} from '../../shared/hooks/devices/useSavedFeedback';
import {useMeasurementFormatter} from '../../shared/hooks/measurements/useMeasurementFormatter';
import {useAction} from '../../shared/hooks/useAction';
import {AppText} from '../common/AppText';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {ReadingPatientPrompt} from './ReadingPatientPrompt';
import {ReadingValues} from './ReadingValues';

const PAGE_SIZE = 10;

type Props = {
  targets: ReadingTargets;
  /** The readings that the screen already shows. */
  excludedIds: string[];
};

export function UnassignedReadingsCard({
  targets,
  excludedIds,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatMeasurement} = useMeasurementFormatter();
  const formatCaption = useReadingCaption();
  const confirmSaved = useSavedFeedback();
  const dismiss = useAction(useReadingActions().dismissReadings);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const {data: unassignedReadings = []} = useUnassignedReadings();
  const readings = unassignedReadings.filter(
    ({id}) => !excludedIds.includes(id),
  );
  const selected = readings.find(({id}) => id === selectedId);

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
      {readings.slice(0, visibleCount).map(reading => (
        <ListRow
          key={reading.id}
          title={formatMeasurement(reading)}
          subtitle={formatCaption(reading.device_name, reading.measured_at)}
          trailing={
            <Icon icon={ChevronRight} color="textSecondary" isDirectional />
          }
          onPress={() => setSelectedId(reading.id)}
        />
      ))}
      {readings.length > visibleCount && (
        <Button
          variant="link"
          label={t('devices.unassigned.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {selected && (
        <BottomSheet
          title={selected.device_name}
          onClose={() => setSelectedId(null)}>
          <ReadingValues values={selected} measuredAt={selected.measured_at} />
          <ReadingPatientPrompt
            readingId={selected.id}
            targets={targets}
            onAssigned={confirmSaved}
          />
        </BottomSheet>
      )}
    </Card>
  );
}
