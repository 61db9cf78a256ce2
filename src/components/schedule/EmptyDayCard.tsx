import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {FontScaleLimit} from '../common/FontScaleLimit';
import {GUTTER_WIDTH} from './timeline/metrics';

/** Floats over an empty timeline without blocking its scrolling. */
export function EmptyDayCard(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Card>
        <FontScaleLimit>
          <EmptyState
            icon={CalendarPlus}
            title={t('schedule.today.emptyTitle')}
            message={t('schedule.today.emptyMessage')}
          />
        </FontScaleLimit>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'center',
    paddingStart: GUTTER_WIDTH,
    paddingEnd: spacing.md,
    pointerEvents: 'none',
  },
});
