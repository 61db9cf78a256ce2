import type {AppServices} from '../interfaces';
import {appState} from './appState';
import {NativeBluetoothAdapter} from './bluetooth/NativeBluetoothAdapter';
import {clock} from './clock';
import {readConfiguration} from './configuration';
import {createDatabaseAdapter} from './database';
import {deviceAuthentication} from './deviceAuthentication';
import {createFilePicker} from './files/filePicker';
import {fileSystem} from './files/fileSystem';
import {fileTransfer} from './files/fileTransfer';
import {fileViewer} from './files/fileViewer';
import {createPdfAdapter} from './files/pdf';
import {sharing} from './files/sharing';
import {haptics} from './haptics';
import {locale} from './locale';
import {NativeDatePicker} from './NativeDatePicker';
import {createNetworkAdapter} from './network';
import {permissions} from './permissions';
import {secureStorage} from './secureStorage';
import {splashScreen} from './splashScreen';

/** Throws if the build has an invalid API_URL or lacks SQLCipher. */
export function createNativeServices(): AppServices {
  return {
    configuration: readConfiguration(__DEV__),
    clock,
    database: createDatabaseAdapter(),
    secureStorage,
    bluetooth: new NativeBluetoothAdapter(),
    permissions,
    network: createNetworkAdapter(appState),
    appState,
    deviceAuthentication,
    files: {
      picker: createFilePicker(),
      system: fileSystem,
      transfer: fileTransfer,
      viewer: fileViewer,
      pdf: createPdfAdapter(clock),
      sharing,
    },
    haptics,
    DatePicker: NativeDatePicker,
    locale,
    splashScreen,
  };
}
