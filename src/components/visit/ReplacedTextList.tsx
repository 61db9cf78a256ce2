import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import type {AppNavigation} from '../../routes/types';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useReplacedTextActions} from '../../shared/hooks/visit/useReplacedTextActions';
import {useReplacedTexts} from '../../shared/hooks/visit/useReplacedTexts';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {ReplacedTextNotice} from './ReplacedTextNotice';

/** One card for each replaced text of any visit. */
export function ReplacedTextList(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const {formatDateTime} = useFormatter();
  const {appendReplacedText} = useReplacedTextActions();

  return useReplacedTexts().data?.map(replacedText => (
    <Card key={replacedText.id}>
      <ListRow
        title={replacedText.patient_name}
        subtitle={formatDateTime(replacedText.started_at)}
        trailing={
          <Icon icon={ChevronRight} color="textSecondary" isDirectional />
        }
        onPress={() =>
          navigation.navigate('Visit', {visitId: replacedText.visit_id})
        }
      />
      <ReplacedTextNotice
        replacedText={replacedText}
        onAppend={() => appendReplacedText(replacedText.id)}
      />
    </Card>
  ));
}
