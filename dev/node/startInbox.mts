import {MailDev} from 'maildev';
import {LOOPBACK_HOST, type ServicePorts} from './addresses';

export async function startInbox({smtp, inbox}: ServicePorts): Promise<MailDev> {
  const mailDev = new MailDev({
    ip: LOOPBACK_HOST,
    smtp,
    webIp: LOOPBACK_HOST,
    web: inbox,
    silent: true,
  });
  await mailDev.start();
  return mailDev;
}
