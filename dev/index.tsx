import { registerRootComponent } from 'expo';
import { App } from '../App';
import { connectToHost } from './standIns/connection';
import { createPlatform } from './standIns/platform';

void connectToHost().then((connection) => {
  const platform = createPlatform(connection);
  registerRootComponent(() => <App platform={platform} />);
});
