import { v5 as createUuidV5 } from 'uuid';

/** Returns the same UUID on every device for a record that the app derives from `name`, such as `reminder:<series>:<index>`. */
export function createDerivedId(homeId: string, name: string): string {
  return createUuidV5(name, homeId);
}
