import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Root } from '@/app/Root';
import { connectToServer } from '@/services/server-services';
import { createLocalPush } from './local-push';

const push = createLocalPush(Constants.expoConfig?.extra?.devServicesUrl);
const services = { ...connectToServer(), push };

registerRootComponent(() => <Root services={services} />);
