import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

/** An IconButton, "…" by default, that opens an ActionSheet. Renders nothing if all `actions` are falsy. */
export function MenuButton({ title, subtitle, actions, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);

  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon={Ellipsis} onPress={() => setIsOpen(true)} {...buttonProps} />
      <ActionSheet
        isOpen={isOpen}
        title={title}
        subtitle={subtitle}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
