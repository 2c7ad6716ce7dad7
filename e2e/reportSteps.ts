import type {Phone} from './support/phone';

/** Starts on a tab. */
export async function openReports(phone: Phone, period = '7 days'): Promise<void> {
  await phone.openDrawerItem('Reports');
  await phone.selectOption(period);
}

/** Starts on a tab. */
export async function openReportScreen(
  phone: Phone,
  name: 'Day close' | 'Reorder list',
): Promise<void> {
  await phone.openDrawerItem('Reports');
  await phone.pressButton(name);
}
