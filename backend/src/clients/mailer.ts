import { createTransport } from 'nodemailer';
import type { MailConfig } from '../config.ts';

/** Shutdown waits for deliveries, and nodemailer's default is ten minutes. */
const SMTP_TIMEOUT_MS = 30_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpMailer(config: MailConfig): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from: config.MAIL_FROM });
    },
  };
}
