import type {DatePicker} from '../../src/platform';

/** Shows the date dialog of phone.html. */
export const browserDatePicker: DatePicker = {
  pickDate({initialDate, minimumDate = '', maximumDate = ''}) {
    const template = document.querySelector<HTMLTemplateElement>('#date-picker')!;
    const dialog = document.importNode(template.content, true).querySelector('dialog')!;
    const input = dialog.querySelector('input')!;
    input.value = initialDate;
    input.min = minimumDate;
    input.max = maximumDate;
    document.body.append(dialog);
    dialog.showModal();
    return new Promise(resolve => {
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirm' ? input.value : null);
      };
    });
  },
};
