import { create } from 'zustand';

export interface CameraTarget {
  roomId: string;
  fixtureId: string | null;
}

interface SceneState {
  selectedFloor: number;
  /** Null frames the whole floor. */
  cameraTarget: CameraTarget | null;
  /** Increments on every camera request, so that a repeated request also discards the resident's pan and zoom. */
  flightCount: number;
  selectFloor: (floor: number) => void;
  flyToRoom: (destination: { roomId: string; floor: number; fixtureId?: string | null }) => void;
  showWholeFloor: () => void;
  reset: () => void;
}

export const useSceneStore = create<SceneState>((set) => ({
  selectedFloor: 0,
  cameraTarget: null,
  flightCount: 0,
  selectFloor: (floor) =>
    set(({ flightCount }) => ({ selectedFloor: floor, cameraTarget: null, flightCount: flightCount + 1 })),
  flyToRoom: ({ roomId, floor, fixtureId = null }) =>
    set(({ flightCount }) => ({
      selectedFloor: floor,
      cameraTarget: { roomId, fixtureId },
      flightCount: flightCount + 1,
    })),
  showWholeFloor: () => set(({ flightCount }) => ({ cameraTarget: null, flightCount: flightCount + 1 })),
  reset: () => set({ selectedFloor: 0, cameraTarget: null, flightCount: 0 }),
}));
