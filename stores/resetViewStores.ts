import { setPanelPosition } from './panelStore';
import { useSceneStore } from './sceneStore';
import { hideToast } from './toastStore';

/** Called when a session starts or ends, so that nothing of one home carries over to another. */
export function resetViewStores(): void {
  useSceneStore.getState().reset();
  setPanelPosition('lowered');
  hideToast();
}
