import { useMutation } from '@tanstack/react-query';
import { handlePlayerSaved } from '../players/hooks';
import { answerConsent, updateProfile } from './api';

export function useUpdateProfile(playerId) {
  return useMutation({
    mutationFn: (changes) => updateProfile(playerId, changes),
    onSuccess: handlePlayerSaved,
  });
}

export function useAnswerConsent(playerId) {
  return useMutation({
    mutationFn: (answer) => answerConsent(playerId, answer),
    onSuccess: handlePlayerSaved,
  });
}
