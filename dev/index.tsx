import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { ApplicationRoot } from '@/ApplicationRoot';

import { BareTextInput } from './BareTextInput';
import { loadFonts } from './loadFonts';
import { previewServices } from './services/previewServices';
import { browserUserInterface } from './userInterface/browserUserInterface';
import { suppressRetargetedClicks } from './userInterface/suppressRetargetedClicks';
import { withSampleCards } from './withSampleCards';

const options = new URLSearchParams(window.location.search);
const { cardStore } = previewServices;

const services = {
  ...previewServices,
  ...browserUserInterface,
  cardStore: options.has('samples') ? withSampleCards(cardStore) : cardStore,
};

loadFonts();
suppressRetargetedClicks();
registerRootComponent(() =>
  options.has('baseline') ? <BareTextInput /> : <ApplicationRoot services={services} />,
);
