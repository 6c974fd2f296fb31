import { AppRegistry } from 'react-native';
import { createNativeServices } from 'src/adapters/createNativeServices';
import { createAppContext } from 'src/operations/appContext';
import App from './App';
import { name as appName } from './app.json';

const context = createAppContext(createNativeServices());

function Root() {
  return <App context={context} />;
}

AppRegistry.registerComponent(appName, () => Root);
