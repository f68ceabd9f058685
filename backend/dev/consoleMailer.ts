import type { Mailer } from '../src/clients/mailer.ts';

export const consoleMailer: Mailer = {
  async sendEmail({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};
