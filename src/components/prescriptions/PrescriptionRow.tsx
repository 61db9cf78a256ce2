import {isPrescriptionActive, type Prescription} from '@chartwren/domain';
import Pill from 'lucide-react-native/icons/pill';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePrescriptionFormatter} from '../../shared/hooks/prescriptions/usePrescriptionFormatter';
import {useToday} from '../../shared/hooks/useToday';
import {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {PrescriptionActionSheet} from './PrescriptionActionSheet';

type Props = {
  prescription: Prescription;
  /** True on the screen of the prescription's own visit. */
  isInVisit?: boolean;
};

export function PrescriptionRow({
  prescription,
  isInVisit = false,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatName, formatRegimen, formatCourse} = usePrescriptionFormatter();
  const isActive = isPrescriptionActive(prescription, useToday());
  const isInError = prescription.entered_in_error;
  // Outside its visit, an ended prescription is listed under an Ended heading.
  const hasBadge = isInError || (isInVisit && !isActive);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={formatName(prescription)}
        subtitle={
          isInVisit ? formatRegimen(prescription) : formatCourse(prescription)
        }
        leading={
          <Icon icon={Pill} color={isActive ? 'accent' : 'textSecondary'} />
        }
        trailing={
          hasBadge && (
            <Badge
              tone={isInError ? 'danger' : 'neutral'}
              label={t(
                isInError ? 'common.enteredInError' : 'prescriptions.ended',
              )}
            />
          )
        }
        isStruckThrough={isInError}
        onPress={isInError ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PrescriptionActionSheet
          prescription={prescription}
          canStop={isActive}
          canOpenVisit={!isInVisit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
