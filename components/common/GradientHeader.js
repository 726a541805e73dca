import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { layout, radii, spacing } from '../../utils/theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from './AppText';
import { Gradient } from './Gradient';

const MAX_TITLE_SCALE = 1.5;

/** The header of a tab screen. `actions` stand beside the settings button, `children` below. */
export function GradientHeader({ title, subtitle, actions, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { isShort, isLargeText } = useWindowLayout();
  const hasSubtitle = Boolean(subtitle) && !isShort && !isLargeText;

  return (
    <Gradient name="header" style={[styles.header, { paddingTop: top }]}>
      <View style={[layout.content, styles.content, isShort && styles.shortContent]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
              {title}
            </AppText>
            {hasSubtitle && (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
          <IconButton
            variant="disc"
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        {children}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomLeftRadius: radii.header, borderBottomRightRadius: radii.header },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.lg },
  shortContent: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
