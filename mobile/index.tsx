import { registerRootComponent } from 'expo';
import { Root } from '@/app/Root';
import { createDevicePush } from '@/services/device-push';
import { connectToServer } from '@/services/server-services';

const services = { ...connectToServer(), push: createDevicePush() };

registerRootComponent(() => <Root services={services} />);
