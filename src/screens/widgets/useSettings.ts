import { useStore } from 'zustand';
import type { Settings } from '../../core/settings';
import { useServices } from '../servicesContext';

export function useSettings(): Settings {
  return useStore(useServices().settings.state);
}
