import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../utils/theme';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TITLE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/** The bar of a stack screen. With `onSubtitlePress`, the title block is a selector button. */
export function FlatBar({ title, subtitle, onSubtitlePress, subtitleLabel, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));

  const titles = (
    <>
      <AppText variant="heading" role="heading" {...TITLE_PROPS}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <View style={styles.subtitleRow}>
          <AppText variant="caption" color="textMuted" style={styles.subtitle} {...TITLE_PROPS}>
            {subtitle}
          </AppText>
          {onSubtitlePress && <Icon name="chevron-down" size={14} />}
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.bar, { paddingTop: top + spacing.xs }]}>
      <IconButton icon="chevron-back" label="Back" size={24} onPress={goBack} />
      {onSubtitlePress ? (
        <Touchable aria-label={subtitleLabel} onPress={onSubtitlePress} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
});
