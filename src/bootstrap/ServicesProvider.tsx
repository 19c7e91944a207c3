import { createContext, use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { Services } from './createServices';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside ServicesProvider');
  }
  return services;
}
