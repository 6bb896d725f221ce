import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { showErrorToast, showToast } from '../../components/toast';
import { queryClient } from '../../services/queryClient';
import { createSubscription, deleteSubscription, fetchSubscriptions } from './api';

const QUERY_KEY = ['calendars'];

async function setCachedSubscription(audience, subscription) {
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  queryClient.setQueryData(QUERY_KEY, (subscriptions = []) =>
    [...subscriptions.filter((other) => other.audience !== audience), subscription].filter(Boolean),
  );
}

/**
 * Returns the `subscription` of `audience`, if any, and its actions. `url` is defined only for an address that
 * the calling screen created: the server keeps a hash, and the persisted cache must hold no credential.
 */
export function useCalendarSubscription(audience) {
  const { t } = useTranslation('calendar');
  const { dialogs } = useAdapters();
  const [urlsByCreationTime, setUrlsByCreationTime] = useState({});
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: fetchSubscriptions, staleTime: 0 });
  const subscription = query.data?.find((record) => record.audience === audience);

  const creation = useMutation({
    mutationFn: createSubscription,
    onSuccess: ({ url, ...record }) => {
      setUrlsByCreationTime((urls) => ({ ...urls, [record.created_at]: url }));
      return setCachedSubscription(record.audience, record);
    },
    onError: showErrorToast,
  });
  const revocation = useMutation({
    mutationFn: deleteSubscription,
    onSuccess: (_data, revokedAudience) => setCachedSubscription(revokedAudience, null),
    onError: showErrorToast,
  });

  async function confirmMutation(mutation, textKey) {
    const isConfirmed = await dialogs.confirm({
      title: t(`${textKey}.question`),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(audience, { onSuccess: () => showToast({ message: t(`${textKey}.success`) }) });
    }
  }

  return {
    query,
    subscription,
    url: urlsByCreationTime[subscription?.created_at],
    isSaving: creation.isPending || revocation.isPending,
    createAddress: () => creation.mutate(audience),
    replaceAddress: () => confirmMutation(creation, 'replace'),
    revokeAddress: () => confirmMutation(revocation, 'revoke'),
  };
}
