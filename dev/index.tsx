import '@expo/metro-runtime';
import '@fontsource/roboto/latin-400.css';
import '@fontsource/roboto/latin-600.css';
import '@fontsource/roboto/latin-700.css';
import '@fontsource/roboto/latin-800.css';
import './preview.css';

import { registerRootComponent } from 'expo';

import { ApplicationRoot } from '@/ApplicationRoot';

import { previewServices } from './services/previewServices';
import { browserUserInterface } from './userInterface/browserUserInterface';
import { withSampleCards } from './withSampleCards';

const shouldLoadSamples = new URLSearchParams(window.location.search).has('samples');
const { cardStore } = previewServices;

const services = {
  ...previewServices,
  ...browserUserInterface,
  cardStore: shouldLoadSamples ? withSampleCards(cardStore) : cardStore,
};

registerRootComponent(() => <ApplicationRoot services={services} />);
