import { createTransport } from 'nodemailer';
import type { MailConfig } from '../config.ts';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpMailer(config: MailConfig): Mailer {
  const transport = createTransport(config.SMTP_URL);
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from: config.MAIL_FROM });
    },
  };
}
