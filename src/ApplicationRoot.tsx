import { ExpoRoot } from 'expo-router';

import type { ApplicationServices } from '@/services/ServicesContext';

import { ApplicationProviders } from './ApplicationProviders';

const routes = require.context('../app');

export function ApplicationRoot({ services }: { services: ApplicationServices }) {
  return (
    <ApplicationProviders services={services}>
      <ExpoRoot context={routes} />
    </ApplicationProviders>
  );
}
