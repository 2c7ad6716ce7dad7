import {FormikProvider} from 'formik';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Button} from '../../../components';
import {getDefaultName} from '../../../domain';
import {useGetAccountQuery} from '../../../features/account/accountApi';
import {useNameForm} from '../../../features/account/useNameForm';
import {NameFormFields} from '../../components/account/NameFormFields';

/** Renders a name form instead of `children` while an account from a sign-in link has no name. */
export function RequireName({children}: {children: ReactNode}): ReactElement {
  const user = useGetAccountQuery().data?.user;
  // The submitted name can equal the default one, so the account alone cannot end this step.
  const [isSaved, setIsSaved] = useState(false);
  const form = useNameForm('', () => setIsSaved(true));
  const hasDefaultName = user && !user.has_password && user.name === getDefaultName(user.email);

  if (isSaved || !hasDefaultName) {
    return <>{children}</>;
  }
  return (
    <FormikProvider value={form}>
      <NameFormFields />
      <Button label="Continue" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  );
}
