/** The buttons that move a selection one step, each with its direction on the screen. */
export const MOVE_BUTTONS = [
  { name: 'left', icon: 'arrow-back', direction: { x: -1, y: 0 } },
  { name: 'up', icon: 'arrow-up', direction: { x: 0, y: -1 } },
  { name: 'down', icon: 'arrow-down', direction: { x: 0, y: 1 } },
  { name: 'right', icon: 'arrow-forward', direction: { x: 1, y: 0 } },
] as const;
