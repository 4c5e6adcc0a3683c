/** The dev entry: the real App with the services of a phone, a browser or a screenshot run. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import './browser/preview.css';

/** Each branch uses `require`, because the other branches' modules throw when they load here. */
function createServices() {
  if (Platform.OS !== 'web') return require('./createPhoneServices').createPhoneServices();
  if (window.screenshotOptions) {
    return require('./screenshots/createSceneServices').createSceneServices(
      window.screenshotOptions,
    );
  }
  return require('./browser/createBrowserServices').createBrowserServices();
}

const services = createServices();

registerRootComponent(() => <App services={services} />);
