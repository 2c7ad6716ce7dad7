import {FormikProvider, type FormikContextType} from 'formik';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Button, ConfirmSheet, Sheet} from '../../../components';

interface FormSheetProps<Values> {
  title: string;
  form: FormikContextType<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet that is open while mounted, and asks before discarding edits. */
export function FormSheet<Values>({
  title,
  form,
  submitLabel,
  isDestructive,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <FormikProvider value={form}>
      <Sheet
        isOpen
        title={title}
        onClose={form.dirty ? () => setIsDiscarding(true) : onClose}
        footer={
          <Button
            label={submitLabel}
            variant={isDestructive ? 'dangerSolid' : 'primary'}
            onPress={form.submitForm}
          />
        }>
        {children}
      </Sheet>
      <ConfirmSheet
        isOpen={isDiscarding}
        title="Discard what you entered?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    </FormikProvider>
  );
}
