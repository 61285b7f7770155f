import type { Connector } from '../../connector-schema';
import { amazonSes } from './amazon-ses';
import { brevo } from './brevo';
import { getResponse } from './get-response';
import { gmail } from './gmail';
import { mailchimp } from './mailchimp';
import { mailerLite } from './mailer-lite';
import { mailerSend } from './mailer-send';
import { mailgun } from './mailgun';
import { mailjet } from './mailjet';
import { outlookMail } from './outlook-mail';
import { postmark } from './postmark';
import { resend } from './resend';
import { sendGrid } from './send-grid';
import { sendPulse } from './send-pulse';
import { unisender } from './unisender';
import { zohoMail } from './zoho-mail';

export const mailConnectors: Connector[] = [
  amazonSes,
  brevo,
  getResponse,
  gmail,
  mailchimp,
  mailerLite,
  mailerSend,
  mailgun,
  mailjet,
  outlookMail,
  postmark,
  resend,
  sendGrid,
  sendPulse,
  unisender,
  zohoMail,
];
