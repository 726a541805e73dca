import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../buttons';
import { Row } from '../cards';
import { AppText, Divider } from '../common';
import { Sheet } from '../modals';

/**
 * A chip that opens a sheet of options. Once one is chosen, the chip shows it and a tap clears it.
 * @param {{options: {value: string, title: string, subtitle?: string, count?: number}[]}} props
 */
export function FilterChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const sheetTitle = `Filter by ${label.toLowerCase()}`;
  const selectedTitle = options.find((option) => option.value === value)?.title ?? label;

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Chip
        label={selectedTitle}
        aria-label={value ? `Remove filter: ${selectedTitle}` : sheetTitle}
        isSelected={Boolean(value)}
        trailingIcon={value ? 'close' : 'chevron-down'}
        onPress={() => (value ? onChange(undefined) : setIsOpen(true))}
      />
      <Sheet isVisible={isOpen} title={sheetTitle} onClose={() => setIsOpen(false)}>
        <View>
          {options.map((option, index) => (
            <Fragment key={option.value}>
              {index > 0 && <Divider />}
              <Row
                icon={option.icon}
                title={option.title}
                subtitle={option.subtitle}
                trailing={
                  <AppText variant="captionStrong" color="textMuted">
                    {option.count}
                  </AppText>
                }
                onPress={() => selectOption(option)}
                style={styles.option}
              />
            </Fragment>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: 0 },
});
