import { create } from 'zustand';

export type PanelPosition = 'lowered' | 'half' | 'raised';

/** The position of the tabs' panel over the 3D view. */
export const usePanelStore = create<{ position: PanelPosition }>(() => ({ position: 'lowered' }));

export function setPanelPosition(position: PanelPosition): void {
  usePanelStore.setState({ position });
}
