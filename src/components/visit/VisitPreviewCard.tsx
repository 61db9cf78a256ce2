import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppNavigation} from '../../routes/types';
import type {VisitPreview} from '../../services/database/repositories/visitQueries';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Touchable} from '../common/Touchable';

type Props = {visit: VisitPreview; caption: ReactNode};

/** The first lines of a visit. Pressing it opens the visit. */
export function VisitPreviewCard({visit, caption}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {isolateText} = useFormatter();
  const headline = visit.diagnosis.trim() || visit.complaint.trim();
  const notes = visit.notes.trim();

  return (
    <Touchable
      onPress={() => navigation.navigate('Visit', {visitId: visit.id})}>
      <Card style={styles.card}>
        {caption}
        {headline !== '' && (
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            isStruckThrough={visit.entered_in_error}>
            {isolateText(headline)}
          </AppText>
        )}
        {notes !== '' && (
          <AppText numberOfLines={3} isStruckThrough={visit.entered_in_error}>
            {isolateText(notes)}
          </AppText>
        )}
        {headline === '' && notes === '' && (
          <AppText color="textSecondary">{t('visit.noText')}</AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xxs},
});
