// Stands in for react-native-pdf, with the behaviour that its native source shows: a jump before
// the load is lost, and on iOS a new layout returns to the page of the last jump.
import { Component } from 'react';
import { Platform, View } from 'react-native';

import { files } from './fileSystem';

/** The mounted views, oldest first. */
export const pdfViews = [];

export default class Pdf extends Component {
  page = null;
  lastJumpPage = this.props.page;
  /** Android reloads the file for each update. */
  updateCount = 0;

  componentDidMount() {
    pdfViews.push(this);
    this.loadTimer = setTimeout(() => this.load());
  }

  componentDidUpdate() {
    this.updateCount += 1;
  }

  componentWillUnmount() {
    clearTimeout(this.loadTimer);
    pdfViews.splice(pdfViews.indexOf(this), 1);
  }

  load() {
    const { source, page, onLoadComplete, onError } = this.props;
    if (files.get(source.uri)?.subarray(0, 5).toString() !== '%PDF-') {
      onError(new Error(`Load pdf failed. path=${source.uri}`));
      return;
    }
    this.page = page;
    onLoadComplete();
    this.props.onPageChanged(page);
  }

  scrollTo(page) {
    if (page === this.page) return;
    this.page = page;
    this.props.onPageChanged(page);
  }

  setPage(page) {
    if (this.page === null) return;
    // Commands reach the native view asynchronously.
    setTimeout(() => {
      this.lastJumpPage = page;
      this.scrollTo(page);
    });
  }

  applyLayout() {
    if (Platform.OS === 'ios') this.scrollTo(this.lastJumpPage);
  }

  render() {
    return <View testID="pdf" />;
  }
}
