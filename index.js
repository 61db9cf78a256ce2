// Installs crypto.getRandomValues, which ids and the database key need.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {BuildErrorScreen} from './src/screens/Auth/BuildErrorScreen';
import {createNativeServices} from './src/services/native/createNativeServices';
import {splashScreen} from './src/services/native/splashScreen';

function createRootElement() {
  try {
    return <App services={createNativeServices()} />;
  } catch (error) {
    return (
      <BuildErrorScreen message={error.message} splashScreen={splashScreen} />
    );
  }
}

// Android can mount the root again in the same process. The services are created once.
const rootElement = createRootElement();

function Root() {
  return rootElement;
}

AppRegistry.registerComponent(appName, () => Root);
