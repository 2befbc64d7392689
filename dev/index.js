import { registerRootComponent } from 'expo';
import { Preview } from './preview/preview';

registerRootComponent(Preview);
