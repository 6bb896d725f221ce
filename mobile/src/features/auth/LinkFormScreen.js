import { useState } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { CloseLinkButton } from './CloseLinkButton';
import { CurrentAccountBanner } from './CurrentAccountBanner';
import { ExpiredLinkState } from './ExpiredLinkState';
import { useSignIn } from './hooks';
import { isLinkError } from './linkErrors';

/** The form behind a mailed link. `redeemToken({ token, ...values })` resolves to `{ token, account }`. */
export function LinkFormScreen({
  token,
  redeemToken,
  title,
  expiredMessage,
  successMessage,
  children,
  ...formProps
}) {
  const completeSignIn = useSignIn();
  // A token, not a flag: a newer link replaces the params of the screen that is open.
  const [refusedToken, setRefusedToken] = useState(null);

  async function submitValues(values) {
    try {
      await completeSignIn(await redeemToken({ ...values, token }));
    } catch (error) {
      if (isLinkError(error)) {
        setRefusedToken(token);
      }
      throw error;
    }
    showToast({ message: successMessage });
  }

  if (!token || token === refusedToken) {
    return (
      <Screen isScrollable title={title}>
        <ExpiredLinkState message={expiredMessage} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      actions={<CloseLinkButton />}
      onSubmit={submitValues}
      // Signing in replaces every route, so there is nothing to navigate to.
      onSuccess={() => {}}
      {...formProps}
    >
      <CurrentAccountBanner />
      {children}
    </FormScreen>
  );
}
