import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';
import { startTestServer, type Session, type TestServer, type TestServerOptions } from './testServer';

/** Registers Jest hooks that run one server for the test file and close each test's devices. */
export function setUpTestEnvironment(getServerOptions: () => TestServerOptions = () => ({})) {
  let server: TestServer;
  const devices: TestDevice[] = [];

  beforeAll(async () => {
    server = await startTestServer(getServerOptions());
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));
  afterAll(() => server?.stop());

  /** Returns a device that has completed its first pull. Without `session`, it belongs to a new account. */
  async function addDevice(session?: Session, options?: TestDeviceOptions) {
    const device = await createTestDevice(server, session ?? (await server.signIn()), options);
    devices.push(device);
    await device.sync.syncNow();
    return device;
  }

  /** Returns two devices of one new account, each with its own session. */
  async function addDevicePair() {
    const phone = await addDevice();
    return { phone, tablet: await addDevice(await server.signIn(phone.session.user.email)) };
  }

  return { getServer: () => server, addDevice, addDevicePair };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync.syncNow();
}
