import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {VisitMetadata} from '../../services/database/repositories/visitQueries';
import {useClinicians} from '../../shared/hooks/schedule/useClinicians';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {VisitStatusBadge} from './VisitStatusBadge';

type Props = {visit: VisitMetadata; hasStatus: boolean};

/** A visit's start time and clinician, and optionally its status. */
export function VisitCaption({visit, hasStatus}: Props): ReactElement {
  const {formatDateTime, formatDetails} = useFormatter();
  const {getMemberName} = useClinicians();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {formatDetails([
          formatDateTime(visit.started_at),
          getMemberName(visit.staff_id),
        ])}
      </AppText>
      {hasStatus && <VisitStatusBadge visit={visit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
