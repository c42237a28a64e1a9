import type { Mailer } from '../src/adapters/mailer.js';

export const consoleMailer: Mailer = {
  async sendMail({ to, subject }) {
    console.log(`Mail to ${to}: ${subject}`);
  },
};
