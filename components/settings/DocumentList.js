import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../utils/theme';
import { Row } from '../cards';
import { Divider } from '../common';

/** Documents on a sheet. `getRowProps(document)` gives each row's subtitle and trailing control. */
export function DocumentList({ documents, getRowProps }) {
  return (
    <View>
      {documents.map((document, index) => (
        <Fragment key={document.id}>
          {index > 0 && <Divider />}
          <Row title={document.code} style={styles.row} {...getRowProps(document)} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the trailing icon with the sheet's close button.
  row: { paddingHorizontal: 0, paddingVertical: spacing.sm, marginRight: -spacing.md },
});
