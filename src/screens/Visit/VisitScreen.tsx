import {VISIT_TEXT_FIELDS} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/common/Card';
import {PatientBannerScreen} from '../../components/patients/PatientBannerScreen';
import {ChartDownloadNotice} from '../../components/sync/ChartDownloadNotice';
import {SaveIndicator} from '../../components/visit/SaveIndicator';
import {UnsavedTextGuard} from '../../components/visit/UnsavedTextGuard';
import {VisitActionTiles} from '../../components/visit/VisitActionTiles';
import {VisitCaption} from '../../components/visit/VisitCaption';
import {VisitFooter} from '../../components/visit/VisitFooter';
import {VisitLoader} from '../../components/visit/VisitLoader';
import {VisitMenu} from '../../components/visit/VisitMenu';
import {VisitRecords} from '../../components/visit/VisitRecords';
import {VisitTextInput} from '../../components/visit/VisitTextInput';
import type {AppScreenProps} from '../../routes/types';
import {useVisitTextEditor} from '../../shared/hooks/visit/useVisitTextEditor';

export function VisitScreen({route}: AppScreenProps<'Visit'>): ReactElement {
  const {visitId} = route.params;
  const {t} = useTranslation();
  const editor = useVisitTextEditor(visitId);

  return (
    <VisitLoader visitId={visitId} title={t('visit.title')}>
      {(visit, patient) => (
        <PatientBannerScreen
          title={t('visit.title')}
          actions={
            <>
              <SaveIndicator editor={editor} />
              <VisitMenu visit={visit} patient={patient} />
            </>
          }
          patient={patient}
          footer={
            <VisitFooter visit={visit} patient={patient} editor={editor} />
          }>
          <UnsavedTextGuard editor={editor} />
          <ChartDownloadNotice patientId={patient.id} />
          <VisitCaption visit={visit} hasStatus />
          {!visit.entered_in_error && (
            <VisitActionTiles visitId={visitId} patientId={patient.id} />
          )}
          <Card>
            {VISIT_TEXT_FIELDS.map(field => (
              <VisitTextInput
                key={field}
                editor={editor}
                field={field}
                isEnteredInError={visit.entered_in_error}
              />
            ))}
          </Card>
          <VisitRecords visitId={visitId} patient={patient} />
        </PatientBannerScreen>
      )}
    </VisitLoader>
  );
}
