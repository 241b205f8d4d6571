import createApi from '@porchlight/mobile/src/api';
import startApp from '@porchlight/mobile/startApp';
import { connectEmulators } from '../connectEmulators';
import createBillingStandIn from './billing';
import DrawnMap from './DrawnMap';
import createLocalNotifier from './localNotifier';
import chooseMediaStore from './mediaStore';
import stack from './stack';

const api = createApi(stack.firebase, connectEmulators(stack));

startApp({
  api,
  mediaStore: chooseMediaStore(api),
  notifier: createLocalNotifier(api),
  billing: createBillingStandIn(api),
  MapView: DrawnMap,
  settings: { webUrl: stack.urls.web, operatorContact: 'help@porchlight.example' },
});
