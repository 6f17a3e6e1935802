import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ApplicationProviders } from '@/ApplicationProviders';
import { deviceUserInterface } from '@/services/userInterface/deviceUserInterface';

import { buildCard } from './factories';
import { createFakeServices } from './fakes/createFakeServices';
import { installNativeMocks } from './nativeMocks';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes with the phone's user interface and the given fake services. */
export async function renderApplication(fakeServices = createFakeServices(), initialUrl = '/') {
  jest.clearAllMocks();
  installNativeMocks();
  const services = { ...fakeServices, ...deviceUserInterface };
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ApplicationProviders services={services}>{children}</ApplicationProviders>
    ),
  });
  await advanceTime(0);
  await advanceTime(50);
  return fakeServices;
}

export async function renderWithCards(cards) {
  return renderApplication(createFakeServices(cards));
}

/** Opens the editor on a stored card. */
export async function renderEditor(cardOverrides = {}) {
  const card = buildCard(cardOverrides);
  const services = await renderApplication(createFakeServices([card]), `/card/${card.id}`);
  return { card, services };
}

/** Force-closes the app and starts it again: only what was already in storage survives. */
export async function restartApplication(services) {
  const restartedServices = createFakeServices();
  restartedServices.storage.records = new Map(services.storage.records);
  await act(async () => screen.unmount());
  return renderApplication(restartedServices);
}
