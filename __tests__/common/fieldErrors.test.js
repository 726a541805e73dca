import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openSheet } from '../notes/notesSheet';
import { pressButton, renderApp, typeInto } from '../support';
import { openReader } from '../support/reader';

const expectAnnouncement = (pattern) =>
  waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(pattern),
    ),
  );

it('announces the error of a field', async () => {
  await renderApp();

  await typeInto('E-mail address', 'pilot@example');
  await pressButton('Send code');

  await expectAnnouncement(/^Enter an e-mail address/);
});

it('announces the error of a note’s page, which stands outside its field', async () => {
  await openReader();
  await openSheet();

  await typeInto('Page', '0');
  await pressButton('Add note');

  await expectAnnouncement(/^Enter a page from 1 to/);
});
