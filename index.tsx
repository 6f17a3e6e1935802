import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ApplicationRoot } from '@/ApplicationRoot';
import { deviceServices } from '@/services/deviceServices';
import { deviceUserInterface } from '@/services/userInterface/deviceUserInterface';

const services = { ...deviceServices, ...deviceUserInterface };

void preventAutoHideAsync();
registerRootComponent(() => <ApplicationRoot services={services} />);
