import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState, Services } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** What screens need that cannot be Redux state. */
export type ViewServices = Pick<
  Services,
  'clock' | 'cloud' | 'codec' | 'files' | 'fonts' | 'presentation' | 'slots' | 'system'
>;

export const ViewServicesContext = createContext<ViewServices | null>(null);

export function useViewServices(): ViewServices {
  const services = useContext(ViewServicesContext);
  if (!services) {
    throw new Error('ViewServicesContext is missing.');
  }
  return services;
}
