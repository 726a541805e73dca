import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { layout, radii, sizes, spacing } from '../../utils/theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Card } from './Card';

/** A line of a card. A pressable row shows a chevron unless `trailing` replaces it. */
export function Row({
  icon,
  title,
  titleLineCount,
  titleAccessory,
  subtitle,
  trailing,
  style,
  children,
  ...props
}) {
  const { isLargeText } = useWindowLayout();
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} />;

  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && !isLargeText && <IconDisc icon={icon} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={titleLineCount} style={styles.title}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

/** A card of Rows with dividers between them. */
export function RowGroup({ children, ...cardProps }) {
  return (
    <Card isFlush {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1, maxWidth: '100%' },
  divider: { marginHorizontal: spacing.lg },
});
