import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, spacing } from '../../utils/theme';
import { AppText, Gradient, Logo } from '../common';

const HEIGHT_RATIO = 0.36;

export function SignInHeader() {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowLayout();
  return (
    <Gradient
      name="header"
      style={[styles.header, { minHeight: height * HEIGHT_RATIO, paddingTop: top + spacing.xxl }]}
    >
      <Logo size={76} />
      <AppText variant="display" role="heading" maxFontSizeMultiplier={1.4}>
        Readback
      </AppText>
      <AppText color="textSecondary" style={styles.tagline}>
        European aviation rules,{'\n'}quoted to the page.
      </AppText>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  tagline: { textAlign: 'center' },
});
