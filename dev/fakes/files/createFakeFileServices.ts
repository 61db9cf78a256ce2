import type {
  FileServices,
  NetworkAdapter,
} from '../../../src/services/interfaces';
import {FakeFilePicker} from './FakeFilePicker';
import {FakeFileSystem} from './FakeFileSystem';
import {FakeFileTransfer} from './FakeFileTransfer';
import {FakeFileViewer} from './FakeFileViewer';
import {FakePdf} from './FakePdf';
import {FakeSharing} from './FakeSharing';

export interface FakeFileServices extends FileServices {
  picker: FakeFilePicker;
  system: FakeFileSystem;
  transfer: FakeFileTransfer;
  viewer: FakeFileViewer;
  pdf: FakePdf;
  sharing: FakeSharing;
}

export function createFakeFileServices(
  network: NetworkAdapter,
): FakeFileServices {
  const system = new FakeFileSystem();
  return {
    picker: new FakeFilePicker(system),
    system,
    transfer: new FakeFileTransfer(system, network),
    viewer: new FakeFileViewer(system),
    pdf: new FakePdf(system),
    sharing: new FakeSharing(system),
  };
}
