import type { Page } from '@playwright/test';

const STEP_COUNT = 20;
const FINGER_RADIUS = 50;

interface TwoFingerMove {
  center: { x: number; y: number };
  scale?: number;
  /** Clockwise. */
  degrees?: number;
}

/** Spreads and twists two fingers about `center`, and returns the function that lifts them. */
export async function moveTwoFingers(page: Page, { center, scale = 1, degrees = 0 }: TwoFingerMove) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove', progress: number) => {
    const radius = FINGER_RADIUS * (1 + (scale - 1) * progress);
    const angle = (degrees * progress * Math.PI) / 180;
    const touchPoints = [-1, 1].map((side, id) => ({
      id,
      x: center.x + side * radius * Math.cos(angle),
      y: center.y + side * radius * Math.sin(angle),
    }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
  await sendTouches('touchStart', 0);
  for (let step = 1; step <= STEP_COUNT; step += 1) await sendTouches('touchMove', step / STEP_COUNT);
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
