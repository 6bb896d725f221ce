import { showErrorToast, showToast } from '../../components/toast';
import { invalidateResources } from '../../services/queryClient';

/** Shows `successMessage` in a toast when `requestPromise` resolves, and the error when it rejects. */
export async function reportOutcome(requestPromise, successMessage) {
  try {
    await requestPromise;
    showToast({ message: successMessage });
  } catch (error) {
    showErrorToast(error);
    // A refusal means that the cached account is stale, for example activated in the meantime.
    if (!error.isTransient) invalidateResources(['accounts']);
  }
}
