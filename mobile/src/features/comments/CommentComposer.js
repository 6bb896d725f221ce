import { MAX_COMMENT_LENGTH } from '@tamis/domain';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { Composer } from '../../components/Composer';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { IconLabel } from '../../components/IconLabel';
import { getErrorMessage } from '../../utils/errors';
import { useCreateComment } from './hooks';

/** The footer of a post's screen. It keeps the text until the server has it, then calls `onSent`. */
export function CommentComposer({ post: { id, group }, onSent }) {
  const { t } = useTranslation('comments');
  const { haptics } = useAdapters();
  const [text, setText] = useState('');
  const createComment = useCreateComment(id);
  useDiscardGuard(text.trim() !== '');

  function handleSent(_comment, sentText) {
    // Whatever was typed during the request is kept.
    setText((currentText) => currentText.replace(sentText, '').trim());
    haptics.playSelection();
    Keyboard.dismiss();
    onSent();
  }

  if (group?.is_archived) {
    return <IconLabel icon={Archive} label={t('closed')} />;
  }
  return (
    <>
      {createComment.isError && (
        <Banner
          tone="danger"
          message={t('files:upload.failed', { cause: getErrorMessage(createComment.error) })}
        />
      )}
      <IconLabel
        icon={Eye}
        label={group ? t('readers.group', { name: group.name }) : t('readers.general')}
        numberOfLines={2}
      />
      <Composer
        label={t('add')}
        value={text}
        maxLength={MAX_COMMENT_LENGTH}
        isSending={createComment.isPending}
        onChangeText={setText}
        onSend={() => createComment.mutate(text.trim(), { onSuccess: handleSent })}
      />
    </>
  );
}
