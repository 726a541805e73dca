// Jest lays out no native view, so these tests check the props and nesting that a phone depends on.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pressButton, renderSignedInApp, setTabletWindow } from '../support';
import { openReader } from '../support/reader';

const NAVIGATION_BAR_WIDTH = 48;

function listHostAncestors({ parent }) {
  // A modal is its own native window.
  if (!parent || parent.type === 'Modal') return [];
  return [...(typeof parent.type === 'string' ? [parent] : []), ...listHostAncestors(parent)];
}

const listAncestorTypes = (element) => listHostAncestors(element).map(({ type }) => type);

describe('the text view', () => {
  it('puts no touch responder around a table, where it would block sideways scrolling', async () => {
    await openReader({ viewMode: 'text', sectionRef: 'ORO.FTL.205', blockIndex: 6 });

    const ancestors = listHostAncestors(await screen.findByText('0600–1329'));

    expect(ancestors.filter(({ props }) => props.onClick)).toHaveLength(0);
  });

  it('ignores a tap on the status bar, since its top is not the top of the document', async () => {
    await openReader({ viewMode: 'text' });

    expect(screen.getByTestId('text-view')).toHaveProp('scrollsToTop', false);
  });

  it('is not throttled, since a throttle can drop the last scroll event', async () => {
    await openReader({ viewMode: 'text' });

    expect(screen.getByTestId('text-view').props.scrollEventThrottle).toBeLessThanOrEqual(16);
  });
});

describe('the keyboard', () => {
  it('does not cover a toast', async () => {
    await openReader({ sectionRef: 'ORO.XYZ.999' });

    const toast = await screen.findByText(/^ORO.XYZ.999 is not in/);

    expect(listAncestorTypes(toast)).toContain('KeyboardStickyView');
  });

  it('does not cover the notes panel of a tablet', async () => {
    setTabletWindow();
    await openReader();

    await pressButton('Notes');

    expect(listAncestorTypes(await screen.findByLabelText('Note'))).toContain(
      'KeyboardAvoidingView',
    );
  });

  it('can open for the note form while the list is scrolled past it', async () => {
    await openReader();

    await pressButton('Notes');

    const ancestors = listHostAncestors(await screen.findByLabelText('Note'));
    expect(ancestors.filter(({ props }) => props.removeClippedSubviews)).toHaveLength(0);
  });
});

describe('a navigation bar at the side', () => {
  const getDefaultInsets = useSafeAreaInsets.getMockImplementation();
  const listRightPaddings = (element) =>
    listHostAncestors(element).map(({ props }) => StyleSheet.flatten(props.style)?.paddingRight);

  beforeEach(() => {
    useSafeAreaInsets.mockReturnValue({ top: 0, bottom: 0, left: 0, right: NAVIGATION_BAR_WIDTH });
  });

  afterEach(() => useSafeAreaInsets.mockImplementation(getDefaultInsets));

  it('covers no tab', async () => {
    await renderSignedInApp();

    const tab = await screen.findByRole('tab', { name: 'Updates' });

    expect(listRightPaddings(tab)).toContain(NAVIGATION_BAR_WIDTH);
  });

  it('covers no part of a sheet', async () => {
    await openReader();
    await pressButton('Contents');

    const closeButton = await screen.findByRole('button', { name: 'Close' });

    expect(listRightPaddings(closeButton)).toContain(NAVIGATION_BAR_WIDTH);
  });
});
