import { createContext } from 'react';

import { useRequiredContext } from '@/utilities/useRequiredContext';

import type { Services } from './index';
import type { UserInterfaceServices } from './userInterface/types';

export type ApplicationServices = Services & UserInterfaceServices;

export const ServicesContext = createContext<ApplicationServices | undefined>(undefined);

export function useServices(): ApplicationServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
