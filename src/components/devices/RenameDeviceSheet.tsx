import {requiredTextSchema} from '@chartwren/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {Device} from '../../services/database/repositories/DeviceRepository';
import {useDeviceActions} from '../../shared/hooks/devices/useDeviceActions';
import {useAction} from '../../shared/hooks/useAction';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {FormTextField} from '../common/FormTextField';

const formSchema = z.object({name: requiredTextSchema});

type Props = {
  device: Device;
  onClose: () => void;
};

export function RenameDeviceSheet({device, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {renameDevice} = useDeviceActions(device);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {name: device.name},
  });
  const save = useAction(({name}: {name: string}) =>
    renameDevice(name).then(onClose),
  );
  return (
    <BottomSheet
      title={t('devices.paired.rename')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common.save')} onPress={handleSubmit(save.run)} />
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('devices.paired.name')}
        autoFocus
        selectTextOnFocus
      />
    </BottomSheet>
  );
}
