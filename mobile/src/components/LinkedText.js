import { Linking, Text as NativeText, StyleSheet } from 'react-native';
import { i18n } from '../i18n';
import { useTheme } from '../theme';
import { splitLinks } from '../utils/links';
import { Text } from './Text';
import { showToast } from './toast';

export function openLink(url) {
  // openURL rejects when no app handles the address, such as mailto: without a mail app.
  Linking.openURL(url).catch(() => showToast({ message: i18n.t('linkFailed') }));
}

/** A Text whose `children`, a string, has tappable web and e-mail addresses. `linkTone` names their colour. */
export function LinkedText({ children, linkTone = 'link', onLinkLongPress, ...textProps }) {
  const { colors } = useTheme();

  return (
    <Text {...textProps}>
      {splitLinks(children).map(({ text, url }, index) =>
        url ? (
          <NativeText
            key={index}
            role="link"
            style={[styles.link, { color: colors[linkTone] }]}
            onPress={() => openLink(url)}
            onLongPress={onLinkLongPress}
          >
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
