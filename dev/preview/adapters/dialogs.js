import { i18n } from '@tamis/mobile/src/i18n';
import { typography } from '@tamis/mobile/src/theme';
import { DARK_COLORS, LIGHT_COLORS } from '@tamis/mobile/src/theme/colors';
import { Appearance } from 'react-native';

function createElement(tagName, cssText, ...children) {
  const element = document.createElement(tagName);
  element.style.cssText = cssText;
  element.append(...children);
  return element;
}

export const dialogs = {
  confirm({ title, message = '', confirmLabel, cancelLabel = i18n.t('cancel'), isDestructive = false }) {
    const colors = Appearance.getColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
    const dialog = createElement(
      'dialog',
      `width: 272px; padding: 0; border: 0; border-radius: 16px; text-align: center; color: ${colors.text};
       background: ${colors.surface}; box-shadow: 0 0 0 100vmax ${colors.backdrop}73`,
      createElement(
        'h2',
        `margin: 20px 16px 4px; font: 17px/22px ${typography.bodyStrong.fontFamily}`,
        title,
      ),
      createElement(
        'p',
        `margin: 0 16px 20px; white-space: pre-line; font: 13px/18px ${typography.body.fontFamily}`,
        message,
      ),
    );

    function appendButton(label, color, returnValue) {
      const button = createElement(
        'button',
        `display: block; width: 100%; min-height: 46px; border: 0; border-top: 1px solid ${colors.border};
         outline: 0; background: none; color: ${color}; font: 16px ${typography.bodyStrong.fontFamily}`,
        label,
      );
      button.addEventListener('click', () => dialog.close(returnValue));
      dialog.append(button);
    }

    appendButton(confirmLabel, isDestructive ? colors.danger : colors.link, 'confirm');
    appendButton(cancelLabel, colors.link, 'cancel');
    dialog.setAttribute('role', 'alertdialog');
    dialog.setAttribute('aria-label', title);
    document.body.append(dialog);
    dialog.showModal();

    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirm');
      });
    });
  },
};
