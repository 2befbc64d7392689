import { registerRootComponent } from 'expo';
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './app/app';
import { createDeviceServices } from './lib/device/create-device-services';

const services = createDeviceServices();

function PhoneRoot() {
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <App services={services} />
        </SafeAreaProvider>
    );
}

registerRootComponent(PhoneRoot);
