import { FlashList } from '@shopify/flash-list';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardChatScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { ListCell } from '../../components/ListCell';
import { spacing } from '../../theme';
import { HeadingRow } from './HeadingRow';
import { useOlderMessages } from './hooks';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { useReadReceipt } from './useReadReceipt';

// Within this share of its height from the end, the list follows new messages.
const END_THRESHOLD = 0.3;

function getRowKey(row) {
  return row.key;
}

function getRowType({ type, message }) {
  return type === 'message' ? (message.file?.kind ?? type) : type;
}

// The composer covers the bottom inset, so the keyboard lifts it, and the messages, by that much less.
function ChatScrollView(scrollViewProps) {
  const insets = useSafeAreaInsets();
  return <KeyboardChatScrollView offset={insets.bottom} {...scrollViewProps} />;
}

function renderChatScrollView(scrollViewProps) {
  return <ChatScrollView {...scrollViewProps} />;
}

/** Shows the `rows` of `buildRows` from the bottom up, and marks the thread read while its end is in view. */
export function MessageList({ thread, historyQuery, rows, isVisible, onSelectMessage }) {
  const { t } = useTranslation('messages');
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const listRef = useRef(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const olderMessages = useOlderMessages(thread.id, historyQuery);
  useReadReceipt(thread, historyQuery.data, isVisible && isAtEnd);

  const lastUnsentId = rows.at(-1).message.entry?.id;
  useEffect(() => {
    if (lastUnsentId) listRef.current.scrollToEnd({ animated: isAnimated });
  }, [isAnimated, lastUnsentId]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtEnd(distanceToEnd <= END_THRESHOLD * layoutMeasurement.height);
  }

  const renderRow = useCallback(
    ({ item: row }) =>
      row.type === 'heading' ? (
        <HeadingRow thread={thread} row={row} />
      ) : (
        <MessageRow thread={thread} row={row} onSelect={onSelectMessage} />
      ),
    [onSelectMessage, thread],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        CellRendererComponent={ListCell}
        renderItem={renderRow}
        renderScrollComponent={renderChatScrollView}
        ListHeaderComponent={<OlderMessagesStatus {...olderMessages} />}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: END_THRESHOLD,
          animateAutoScrollToBottom: isAnimated,
        }}
        onScroll={handleScroll}
        onStartReached={olderMessages.loadPage}
        onStartReachedThreshold={1}
      />
      {!isAtEnd && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.endButton}>
          <IconButton
            icon={ChevronsDown}
            label={t('showLatest', { count: thread.unread_count })}
            badgeCount={thread.unread_count}
            badgeColorName="primary"
            onPress={() => listRef.current.scrollToEnd({ animated: isAnimated })}
          />
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  endButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
