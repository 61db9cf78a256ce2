import type {ReactElement} from 'react';
import type {ReadingResult} from '../../services/bluetooth/batchResult';
import type {ReadingTargets} from '../../shared/hooks/devices/useReadingTargets';
import {DiscardedReadingCard} from './DiscardedReadingCard';
import {ReadingCard} from './ReadingCard';

type Props = {
  results: ReadingResult[];
  targets: ReadingTargets;
  onRemove: (readingId: string) => void;
};

export function ReadingResults({
  results,
  targets,
  onRemove,
}: Props): ReactElement[] {
  return results.map(result => {
    const {readingId, measurement} = result;
    return measurement.outcome === 'reading' ? (
      <ReadingCard
        key={readingId}
        result={result}
        values={measurement}
        targets={targets}
        onUndone={() => onRemove(readingId)}
      />
    ) : (
      <DiscardedReadingCard
        key={readingId}
        result={result}
        reason={measurement.reason}
        onDismiss={() => onRemove(readingId)}
      />
    );
  });
}
