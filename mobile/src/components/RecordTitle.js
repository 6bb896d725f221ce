import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 30;

/** A title that holds a name which users typed, and so takes a smaller font when it is long. */
export function RecordTitle({ children, ...textProps }) {
  return (
    <Text variant={children?.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'subtitle'} {...textProps}>
      {children}
    </Text>
  );
}
