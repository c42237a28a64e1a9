/** Runs the features' background work for as long as a home is open. */
export function BackgroundTasks(): null {
  return null;
}
