import {auth} from './auth';
import {common} from './common';
import {devices} from './devices';
import {files} from './files';
import {history} from './history';
import {measurements} from './measurements';
import {patients} from './patients';
import {prescriptions} from './prescriptions';
import {schedule} from './schedule';
import {settings} from './settings';
import {staff} from './staff';
import {sync} from './sync';
import {validation} from './validation';
import {visit} from './visit';

export const en = {
  auth,
  common,
  devices,
  files,
  history,
  measurements,
  patients,
  prescriptions,
  schedule,
  settings,
  staff,
  sync,
  validation,
  visit,
};
