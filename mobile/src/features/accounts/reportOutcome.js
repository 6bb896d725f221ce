import { showToast } from '../../components/toast';
import { invalidateResources } from '../../services/queryClient';
import { getErrorMessage } from '../../utils/errors';

/** Shows `successMessage` in a toast when `requestPromise` resolves, and the error when it rejects. */
export async function reportOutcome(requestPromise, successMessage) {
  try {
    await requestPromise;
    showToast({ message: successMessage });
  } catch (error) {
    showToast({ message: getErrorMessage(error) });
    // A refusal means that the cached account is stale, for example activated in the meantime.
    if (!error.isTransient) invalidateResources(['accounts']);
  }
}
