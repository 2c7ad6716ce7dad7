import {defineScenes} from '../support';

defineScenes('home', [
  {name: 'admin', role: 'admin', steps: ({phone}) => phone.waitForText('Low stock')},
  {name: 'sales', role: 'sales', steps: ({phone}) => phone.waitForText('Low stock')},
  {name: 'warehouse', role: 'warehouse', steps: ({phone}) => phone.waitForText('Low stock')},
  {
    name: 'first-steps',
    role: 'admin',
    data: 'empty',
    steps: ({phone}) => phone.waitForText(/First steps/),
  },
  {
    name: 'nothing-to-pack',
    role: 'warehouse',
    data: 'empty',
    steps: ({phone}) => phone.waitForText('Nothing to pack'),
  },
  {name: 'drawer', role: 'admin', steps: ({phone}) => phone.pressButton('Open menu')},
]);
