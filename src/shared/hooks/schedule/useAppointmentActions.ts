import type {TimeRange} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../account/useAccount';
import {useConfirm} from '../useConfirm';
import {useFormatter} from '../useFormatter';

interface AppointmentActions {
  rescheduleAppointment(range: TimeRange): Promise<unknown>;
  reassignAppointment(staffId: string): Promise<unknown>;
  updateReason(reason: string): Promise<unknown>;
  /** Asks for confirmation first. */
  changeStatus(
    status: 'cancelled' | 'no_show',
    patientName: string,
  ): Promise<void>;
}

export function useAppointmentActions(
  appointmentId: string,
): AppointmentActions {
  const {t} = useTranslation();
  const {appointments} = useAccount().repositories;
  const {isolateText} = useFormatter();
  const confirm = useConfirm();

  return {
    rescheduleAppointment: range =>
      appointments.reschedule(appointmentId, range),
    reassignAppointment: staffId =>
      appointments.reassign(appointmentId, staffId),
    updateReason: reason => appointments.updateReason(appointmentId, reason),
    async changeStatus(status, patientName) {
      const name = isolateText(patientName);
      const isConfirmed = await confirm({
        title: t(`schedule.confirmStatus.${status}.title`, {name}),
        message: t(`schedule.confirmStatus.${status}.message`),
        confirmLabel: t(`schedule.confirmStatus.${status}.confirm`),
        cancelLabel: t('schedule.confirmStatus.keepScheduled'),
        isDestructive: status === 'cancelled',
      });
      if (isConfirmed) {
        await appointments.changeStatus(appointmentId, status);
      }
    },
  };
}
