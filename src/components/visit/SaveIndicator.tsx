import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VisitTextEditor} from '../../services/visits/VisitTextEditor';
import {useIsLargeText} from '../../shared/hooks/useIsLargeText';
import {useSaveStatus} from '../../shared/hooks/visit/useSaveStatus';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

type Props = {editor: VisitTextEditor};

export function SaveIndicator({editor}: Props): ReactElement {
  const {t} = useTranslation();
  const status = useSaveStatus(editor);
  const color = status === 'failed' ? 'danger' : 'textSecondary';
  const isLargeText = useIsLargeText();
  const labelKey = status === 'saved' && isLargeText ? 'savedShort' : status;
  return (
    <View style={styles.indicator}>
      {status === 'saved' && <Icon icon={Check} size="sm" color={color} />}
      {status === 'failed' && (
        <Icon icon={CircleAlert} size="sm" color={color} />
      )}
      <AppText variant="caption" color={color}>
        {t(`visit.saveStatus.${labelKey}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
});
