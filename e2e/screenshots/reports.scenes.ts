import {openReports, openReportScreen} from '../reportSteps';
import {defineScenes} from '../support';
import type {Phone} from '../support/phone';
import type {Scene} from '../support/scenes';
import {createLargeSales} from './reportData';

const CONTENT_TOP = 130;

async function scrollToText(phone: Phone, text: string): Promise<void> {
  const box = await phone.getText(text).boundingBox();
  await phone.page.mouse.move(CONTENT_TOP, CONTENT_TOP);
  await phone.page.mouse.wheel(0, (box?.y ?? 0) - CONTENT_TOP);
}

function buildPeriodScene(name: string, period: string, sectionTitle?: string): Scene {
  return {
    name,
    role: 'admin',
    async steps({phone}) {
      await openReports(phone, period);
      await phone.waitForText(/^Sales by (day|hour)/);
      if (sectionTitle) {
        await scrollToText(phone, sectionTitle);
      }
    },
  };
}

function buildDayCloseScene(name: string, sectionTitle?: string): Scene {
  return {
    name,
    role: 'admin',
    async steps({phone}) {
      await openReportScreen(phone, 'Day close');
      await phone.waitForText('Net takings');
      if (sectionTitle) {
        await scrollToText(phone, sectionTitle);
      }
    },
  };
}

function buildReorderScene(name: string): Scene {
  return {
    name,
    role: 'admin',
    async steps({phone}) {
      await openReportScreen(phone, 'Reorder list');
      await phone.waitForText(/most urgent first|Nothing to reorder/);
    },
  };
}

function addLargeSales(scene: Scene): Scene {
  return {
    ...scene,
    data: 'empty',
    async steps(context) {
      await createLargeSales(context.business);
      await scene.steps(context);
    },
  };
}

defineScenes('reports', [
  buildPeriodScene('today', 'Today'),
  buildPeriodScene('7-days', '7 days'),
  buildPeriodScene('30-days', '30 days', 'Sales by day'),
  buildPeriodScene('range', 'Range'),
  buildPeriodScene('channels-and-products', '7 days', 'Sales by channel'),
  buildPeriodScene('times-and-drivers', '7 days', 'Drivers'),
  {...buildPeriodScene('no-data', '7 days'), data: 'empty'},
  addLargeSales(buildPeriodScene('large-amounts', '7 days')),
  addLargeSales(buildPeriodScene('large-breakdown', '7 days', 'Sales by channel')),
  {
    name: 'orders',
    role: 'admin',
    async steps({phone}) {
      await openReports(phone);
      await phone.pressButton(/^Phone/);
      await phone.waitForText(/^Phone · /);
    },
  },
  {
    name: 'offline',
    role: 'admin',
    data: 'empty',
    async steps({phone}) {
      await phone.setOnline(false);
      await openReports(phone);
      await phone.waitForText('Needs connection');
    },
  },
  {
    name: 'loading',
    role: 'admin',
    data: 'empty',
    async steps({phone}) {
      await phone.page.route('**/reports/sales?*', () => undefined);
      await openReports(phone);
    },
  },
  {
    name: 'error',
    role: 'admin',
    data: 'empty',
    async steps({phone, consoleMonitor}) {
      consoleMonitor.allowMessage(/500/);
      await phone.page.route('**/reports/sales?*', route => route.fulfill({status: 500}));
      await openReports(phone);
      await phone.waitForText("That didn't load");
    },
  },
  buildDayCloseScene('day-close'),
  buildDayCloseScene('day-close-outstanding', 'Cash still with drivers'),
  {...buildDayCloseScene('day-close-no-data'), data: 'empty'},
  addLargeSales(buildDayCloseScene('day-close-large-amounts')),
  {
    name: 'day-close-print',
    role: 'admin',
    async steps({phone}) {
      await openReportScreen(phone, 'Day close');
      await phone.pressButton('Print');
      await phone.waitForText('Print day close');
    },
  },
  buildReorderScene('reorder'),
  {...buildReorderScene('reorder-no-data'), data: 'empty'},
]);
