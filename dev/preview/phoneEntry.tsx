import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {AppRegistry, StyleSheet, View} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {BluetoothControls} from './controls/BluetoothControls';
import {PhoneControls} from './controls/PhoneControls';
import {getElement} from './getElement';
import {
  createPreviewServices,
  type PreviewServices,
} from './services/createPreviewServices';
import {PhoneStorage} from './services/PhoneStorage';

function PreviewApp({services}: {services: PreviewServices}): ReactElement {
  // react-native-web resolves start and end styles from the nearest `dir` prop.
  const webProps = {dir: document.dir};
  return (
    <View {...webProps} style={StyleSheet.absoluteFill}>
      <App services={services} />
    </View>
  );
}

function renderControls(
  services: PreviewServices,
  storage: PhoneStorage,
): void {
  const shellDocument = window.parent.document;
  // A new container, because the root from before an app restart owns the old one.
  const container = shellDocument.createElement('div');
  getElement(shellDocument, `controls-${storage.phoneId}`).replaceChildren(
    container,
  );
  createRoot(container).render(
    <>
      <PhoneControls services={services} storage={storage} />
      <BluetoothControls
        bluetooth={services.bluetooth}
        permissions={services.permissions}
        appState={services.appState}
      />
    </>,
  );
}

async function startPhone(): Promise<void> {
  const {phoneId, language} = Object.fromEntries(
    new URLSearchParams(window.location.search),
  );
  const storage = new PhoneStorage(phoneId);
  const services = await createPreviewServices(storage, language);
  document.dir = services.locale.isRightToLeft() ? 'rtl' : 'ltr';
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  AppRegistry.registerComponent(appName, () => PreviewApp);
  AppRegistry.runApplication(appName, {
    rootTag: getElement(document, 'root'),
    initialProps: {services},
  });
  renderControls(services, storage);
}

startPhone();
