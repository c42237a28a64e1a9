import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import common from './en/common.json';
import auth from './en/auth.json';
import home from './en/home.json';
import rooms from './en/rooms.json';
import fixtures from './en/fixtures.json';
import scene from './en/scene.json';
import scan from './en/scan.json';
import arrange from './en/arrange.json';
import furnish from './en/furnish.json';
import renovate from './en/renovate.json';
import chat from './en/chat.json';
import plan from './en/plan.json';
import homeFile from './en/homeFile.json';
import media from './en/media.json';
import timeline from './en/timeline.json';
import inbox from './en/inbox.json';
import fix from './en/fix.json';
import costs from './en/costs.json';
import schemes from './en/schemes.json';
import settings from './en/settings.json';
import sync from './en/sync.json';

const translation = {
  common,
  auth,
  home,
  rooms,
  fixtures,
  scene,
  scan,
  arrange,
  furnish,
  renovate,
  chat,
  plan,
  homeFile,
  media,
  timeline,
  inbox,
  fix,
  costs,
  schemes,
  settings,
  sync,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders values as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
